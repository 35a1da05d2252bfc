import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

import { fromRoot } from '../dev/tools/project';

const eslint = new ESLint({ cwd: fromRoot() });

async function isBanned(code: string, filePath: string) {
  const [result] = await eslint.lintText(code, { filePath });
  return result!.messages.some(({ ruleId }) => ruleId?.startsWith('no-restricted-'));
}

const SCREEN = 'src/components/feed/Planted.tsx';
const UI_KIT = 'src/components/ui/Planted.tsx';

it.each([
  "import { Text } from 'react-native';",
  "import { TextInput as Field } from 'react-native';",
  '<Animated.Text />;',
  "const style = { color: '#FFF' };",
  "const style = { backgroundColor: 'white' };",
  'const shade = `rgba(0, 0, 0, ${alpha})`;',
])('only the UI kit may write %s', async (code) => {
  expect([await isBanned(code, SCREEN), await isBanned(code, UI_KIT)]).toEqual([true, false]);
});

it.each([
  "import { Alert } from 'react-native';",
  "import Constants from 'expo-constants';",
  "import { getExpoPushTokenAsync } from 'expo-notifications';",
  "import * as Notifications from 'expo-notifications';",
  "import { Ionicons } from '@expo/vector-icons';",
  "<View>{' '}</View>;",
  '<Card>Deals</Card>;',
  "new Intl.RelativeTimeFormat('ko');",
  "count.toLocaleString('ko', { notation: 'compact' });",
])('no part of the app may write %s', async (code) => {
  expect([await isBanned(code, SCREEN), await isBanned(code, UI_KIT)]).toEqual([true, true]);
});
