import { findImportCycle } from './importCycle.ts';

function createImportGraph(importsByFile: Record<string, string[]>) {
  return (file: string) => importsByFile[file] ?? [];
}

test('returns the chain that leads back to the importing file', () => {
  const graph = createImportGraph({ b: ['c'], c: ['a'] });

  expect(findImportCycle('a', 'b', graph)).toEqual(['b', 'c', 'a']);
});

test('finds no cycle when two files share a dependency', () => {
  const graph = createImportGraph({ b: ['c', 'd'], c: ['d'] });

  expect(findImportCycle('a', 'b', graph)).toBeUndefined();
});

test('terminates on a cycle that does not include the importing file', () => {
  const graph = createImportGraph({ b: ['c'], c: ['b'] });

  expect(findImportCycle('a', 'b', graph)).toBeUndefined();
});
