import { createTestDatabase } from '@tests/support/testDatabase';

import { readCatalog } from '../repositories/catalogRepository';
import type { Catalog } from './catalog';
import { generateSequences } from './generatedCombinations';
import { getStepsCode } from './stepNames';

let catalog: Catalog;

function generateCodes(techniqueIds: string[], stepCount: number): string[] {
  return generateSequences(catalog, techniqueIds, stepCount)
    .map((sequence) =>
      getStepsCode(
        catalog,
        sequence.map((techniqueId) => ({ techniqueId })),
      ),
    )
    .sort();
}

beforeAll(async () => {
  catalog = readCatalog(await createTestDatabase());
});

test.each([
  ['1', '1 2 3 CK LK LT RE RK RLK RN RT'],
  ['2', '1 3 CK LK LT RK RLK RN'],
  ['3', '2 CK RE RK RLK RN RT'],
  ['LT', 'CK RK RLK RT'],
  ['RT', 'CK LK LT'],
  ['LK', '2 CK LK RK RLK'],
  ['RK', '1 2 3 CK LK'],
  ['CK', '2 LK LT RK RLK'],
  ['RN', 'CK'],
  ['RE', 'CK'],
  ['RLK', ''],
])('%s is followed by "%s"', (firstCode, expected) => {
  const nextCodes = generateCodes([...catalog.techniques.keys()], 2)
    .map((code) => code.split('-'))
    .filter(([code]) => code === firstCode)
    .map(([, nextCode]) => nextCode);

  expect(nextCodes.join(' ')).toBe(expected);
});

test('the jab alone gives the double jab', () => {
  expect(generateCodes(['jab'], 2)).toEqual(['1-1']);
});

test('no technique occurs three times', () => {
  expect(generateCodes(['jab', 'cross'], 3)).toEqual(['1-1-2', '1-2-1', '2-1-1', '2-1-2']);
});

test('no sequence has three kicks', () => {
  expect(generateCodes(['lead_teep', 'lead_body_kick', 'rear_body_kick'], 3)).toEqual([]);
});
