const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const {
  DEVELOPMENT_CODE_ZONE,
  FEATURE_NAMES,
  LAYER_ZONES,
} = require('./scripts/lint/importZones.ts');
const { noImportCycleRule } = require('./scripts/lint/noImportCycleRule.ts');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**', 'e2e/**'];

const NODE_GLOBALS = ['__dirname', '__filename', 'Buffer'];
const JEST_GLOBALS = [
  'afterAll',
  'afterEach',
  'beforeAll',
  'beforeEach',
  'describe',
  'expect',
  'it',
  'jest',
  'test',
];

const PACKAGE_ROOT_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The package root bundles every icon. Import lucide-react-native/icons/<name>.',
  },
  {
    name: '@expo-google-fonts/roboto',
    message: 'The package root bundles every weight. Import @expo-google-fonts/roboto/<weight>.',
  },
];
const TEST_SUPPORT_IMPORTS = { regex: '^@tests/', message: 'Only tests import from tests/.' };
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo)($|[-/])',
  message: 'domain/ is pure TypeScript and imports no React, React Native or Expo module.',
};

function declareGlobals(names) {
  return { globals: Object.fromEntries(names.map((name) => [name, 'readonly'])) };
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: PACKAGE_ROOT_IMPORTS, patterns }] };
}

function restrictPaths(...zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/expo-env.d.ts',
    '{,dev/}{android,ios}/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/infrastructure/database/migrations/',
  ]),

  // Expo's TypeScript settings do not match .mts files.
  expoConfig.map((config) =>
    config.files?.includes('**/*.ts') ? { ...config, files: TYPESCRIPT_FILES } : config,
  ),

  {
    plugins: { local: { rules: { 'no-import-cycle': noImportCycleRule } } },
    rules: {
      ...restrictImports(),
      'local/no-import-cycle': 'error',
      // These parse every imported package, which is slow, to report what tsc reports.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-unresolved': 'off',
    },
  },

  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      ...restrictImports(TEST_SUPPORT_IMPORTS),
      ...restrictPaths(...LAYER_ZONES, DEVELOPMENT_CODE_ZONE),
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from the dev entry point.' },
      ],
    },
  },
  {
    files: ['src/**/domain/**/*.{ts,tsx}'],
    rules: restrictImports(TEST_SUPPORT_IMPORTS, FRAMEWORK_IMPORTS),
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    ignores: FEATURE_NAMES.map((feature) => `src/features/${feature}/**`),
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program',
          message: 'Add this feature to FEATURE_LAYERS in scripts/lint/importZones.ts.',
        },
      ],
    },
  },

  {
    files: TEST_FILES,
    languageOptions: declareGlobals(JEST_GLOBALS),
    rules: {
      ...restrictImports(),
      ...restrictPaths(...LAYER_ZONES),
      '@typescript-eslint/no-non-null-assertion': 'off',
      // A jest.mock factory is hoisted above the imports, so it loads modules with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.config.{js,ts}', 'e2e/**', 'scripts/**'],
    languageOptions: declareGlobals(NODE_GLOBALS),
  },
]);
