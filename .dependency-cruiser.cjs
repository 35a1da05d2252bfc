const TESTS = '/__tests__/';
const SHIPPED = '^(index\\.ts|src/|contract/|page-script/|relay/src/)';
const PACKAGES = 'node_modules/';

/** Code under `from` may import, of the project's own code, only what is under `allowed`. */
function layer(name, from, allowed) {
  return {
    name,
    severity: 'error',
    from: { path: from, pathNot: TESTS },
    to: { pathNot: [from, ...allowed, PACKAGES], dependencyTypesNot: ['core'], couldNotResolve: false },
  };
}

function forbid(name, from, to) {
  return { name, severity: 'error', from: { pathNot: TESTS, ...from }, to };
}

const BELOW_LIB = ['^contract/', '^page-script/(?!src/)', '^package\\.json$'];
const BELOW_COMPONENTS = ['^src/(lib|theme)/', '^assets/', ...BELOW_LIB];

module.exports = {
  forbidden: [
    layer('routes-import-downwards', '^src/app/', ['^src/components/', ...BELOW_COMPONENTS]),
    layer('components-import-downwards', '^src/components/', BELOW_COMPONENTS),
    layer('ui-kit-knows-only-the-theme', '^src/components/ui/', ['^src/theme/']),
    layer('lib-imports-downwards', '^src/lib/', BELOW_LIB),
    layer('theme-stands-alone', '^src/theme/', ['^assets/']),
    layer('contract-stands-alone', '^contract/', []),
    layer('page-script-knows-only-the-contract', '^page-script/', ['^contract/']),
    layer('relay-knows-only-the-contract', '^relay/', ['^contract/']),
    forbid('shipped-code-holds-no-stand-ins', { path: SHIPPED }, { path: ['^(dev|test|e2e|bench)/', TESTS] }),
    forbid('phones-have-no-node', { path: '^(index\\.ts|src/|contract/)' }, { dependencyTypes: ['core'] }),
    layer('site-readers-are-pure', '^relay/src/sites/(?!read-page\\.ts)', ['^contract/']),
    forbid(
      'site-readers-do-no-io',
      { path: '^relay/src/sites/(?!read-page\\.ts)' },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'no-reader-imports-another',
      { path: '^relay/src/sites/readers/' },
      { path: '^relay/src/sites/readers/' },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    { name: 'every-import-resolves', severity: 'error', from: {}, to: { couldNotResolve: true } },
    forbid(
      'shipped-code-declares-its-packages',
      { path: SHIPPED },
      { dependencyTypes: ['npm-no-pkg', 'npm-unknown'] },
    ),
  ],
  options: {
    doNotFollow: { path: PACKAGES },
    exclude: { path: '^relay/dist/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
