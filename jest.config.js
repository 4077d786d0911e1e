const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  'lucide-react-native',
  'fast-check',
  'pure-rand',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject({ displayName, platform, testMatch }) {
  const [babelJest, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[
    SOURCE_PATTERN
  ];
  // The app ships with React Compiler, whose memoisation can change behaviour, so the tests use it.
  const babelTransform = [
    babelJest,
    { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
  ];
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@tests/(.*)$': '<rootDir>/tests/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    // Global lookups through the sandbox make numeric loops several times slower.
    sandboxInjectedGlobals: ['Math'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupTests.ts'],
  };
}

const PLATFORM_TESTS = [
  '<rootDir>/tests/**/*.test.ts?(x)',
  '<rootDir>/src/infrastructure/{audio,speech}/**/*.test.ts',
  '<rootDir>/src/features/live-session/services/**/*.test.ts',
];

module.exports = {
  // The first render on a cold transform cache compiles every route.
  testTimeout: 180_000,
  projects: [
    createProject({
      displayName: 'ios',
      platform: 'ios',
      testMatch: ['<rootDir>/{src,dev,plugins,scripts}/**/*.test.ts?(x)', ...PLATFORM_TESTS],
    }),
    // Only the tests that depend on the platform run a second time.
    createProject({ displayName: 'android', platform: 'android', testMatch: PLATFORM_TESTS }),
  ],
};
