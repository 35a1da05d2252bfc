const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**'];
const UI_KIT = ['src/components/ui/**', 'src/theme/**'];

const PUSH_SERVICE = 'Kkachi uses no push service: alerts come from the relay’s inbox.';
const PUSH_FUNCTIONS = [
  'addPushTokenListener',
  'getDevicePushTokenAsync',
  'getExpoPushTokenAsync',
  'setAutoServerRegistrationEnabledAsync',
  'subscribeToTopicAsync',
  'unregisterForNotificationsAsync',
  'unsubscribeFromTopicAsync',
];
const INTL_THAT_HERMES_LACKS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const APP_IMPORTS = [
  { name: 'expo-constants', message: 'It is installed only because expo-router needs it.' },
  { name: 'expo-notifications', importNames: PUSH_FUNCTIONS, message: PUSH_SERVICE },
  { name: 'react-native', importNames: ['Alert'], message: 'Alert.alert does nothing on web. Use Dialog.' },
  { name: '@expo/vector-icons', message: 'This ships every icon font. Use Icon.' },
];
const APP_SYNTAX = [
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes has no compact numbers on iOS.',
  },
  {
    selector: String.raw`JSXElement:not([openingElement.name.name=/^(AppText|TextSpan)$/]) > :matches(JSXText[value=/\S/], JSXExpressionContainer[expression.type="Literal"])`,
    message: 'A browser draws loose text, even a space, but on a phone it is an error. Use AppText.',
  },
];

const COLOUR = String.raw`/^(#[\da-f]{3,8}$|(rgb|hsl|hwb)a?\()/i`;
const LITERAL_COLOURS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$/i]) > Literal[value=/^(white|black|gr[ae]y|silver|red|orange|yellow|green|blue|purple|pink)$/]',
].map((selector) => ({ selector, message: 'Take colours from the theme, so that dark mode follows.' }));

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '.data',
    '.expo',
    'android',
    'ios',
    '**/dist',
    '**/*.generated.ts',
    'expo-env.d.ts',
  ]),
  expo,
  {
    // tsc and dependency-cruiser already check imports, and these rules would parse every package again.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: [String.raw`\.(otf|png)$`] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty': 'error',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  // Playwright reads a fixture's needs from its first parameter, which is `{}` when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  {
    files: ['index.ts', 'src/**', 'contract/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', ...APP_IMPORTS],
      'no-restricted-syntax': ['error', ...APP_SYNTAX],
      'no-restricted-properties': [
        'error',
        ...INTL_THAT_HERMES_LACKS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it, so it would crash on a phone.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, ...UI_KIT],
    rules: {
      'no-restricted-imports': [
        'error',
        ...APP_IMPORTS,
        ...['react-native', 'react-native-gesture-handler'].map((name) => ({
          name,
          importNames: ['Text', 'TextInput'],
          message: 'Use AppText or Input, which follow the text size.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...APP_SYNTAX,
        ...LITERAL_COLOURS,
        { selector: 'JSXMemberExpression[property.name="Text"]', message: 'Animate a view around AppText.' },
      ],
    },
  },
]);
