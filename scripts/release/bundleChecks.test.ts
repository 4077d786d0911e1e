import { checkBundle, type Bundle } from './bundleChecks.ts';

const VALID_BUNDLE: Bundle = {
  platform: 'ios',
  bytecodeBytes: 6_000_000,
  sourcePaths: ['/index.ts', '/src/app/_layout.tsx'],
};

test('accepts a 6 MB bundle of release sources', () => {
  expect(checkBundle(VALID_BUNDLE)).toEqual([]);
});

test.each(['/dev/fakeBilling.ts', '/tests/support/renderApp.tsx', '/src/app/index.test.tsx'])(
  'rejects a bundle that contains %s',
  (sourcePath) => {
    expect(checkBundle({ ...VALID_BUNDLE, sourcePaths: ['/index.ts', sourcePath] })).toEqual([
      `The ios bundle contains the development file ${sourcePath}`,
    ]);
  },
);

test('accepts a dev directory inside a package', () => {
  const sourcePaths = ['/index.ts', '/node_modules/expo/dev/index.js'];

  expect(checkBundle({ ...VALID_BUNDLE, sourcePaths })).toEqual([]);
});

test('rejects a source map without the release entry point', () => {
  expect(checkBundle({ ...VALID_BUNDLE, sourcePaths: [] })).toEqual([
    'The ios source map does not list the entry point /index.ts',
  ]);
});

test('rejects bytecode above 6 MB', () => {
  expect(checkBundle({ ...VALID_BUNDLE, bytecodeBytes: 6_000_001 })).toEqual([
    'The ios bytecode must be at most 6000000 bytes, received 6000001',
  ]);
});
