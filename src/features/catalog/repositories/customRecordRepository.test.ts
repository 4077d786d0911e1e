import {
  FINISHER_ENTRY,
  GROUP_CROSS_ENTRY,
  insertCombination,
  insertGroup,
  insertStyle,
  LIBRARY_JAB_ENTRY,
  readCustomRecords,
} from '@tests/support/customRecords';
import { createTestDatabase, type TestDatabase } from '@tests/support/testDatabase';

import { readCatalog } from './catalogRepository';
import {
  deleteCustomCombination,
  deleteCustomGroup,
  deleteCustomStyle,
} from './customRecordRepository';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('names', () => {
  test.each([
    ['trimmed', '  Sting ', 'Sting'],
    ['normalised to NFC', 'Fouette\u0301', 'Fouett\u00e9'],
    ['accepted at 1 character', '1', '1'],
    ['accepted at 40 characters', '🥊'.repeat(40), '🥊'.repeat(40)],
  ])("a technique's name is %s", (_title, name, expected) => {
    insertGroup(database, { techniqueNames: { jab: name } });

    expect(readCustomRecords(database).groups[0]?.techniqueNames.jab).toBe(expected);
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
    [' CROSS', 'Another technique in this group has that name.'],
  ])('the technique name "%s" is refused', (name, message) => {
    expect(() => insertGroup(database, { techniqueNames: { jab: name } })).toThrow(message);
  });

  test('a rename leaves the standard name unchanged', () => {
    insertGroup(database);

    expect(readCatalog(database).techniques.get('jab')?.name).toBe('Jab');
  });
});

describe('limits', () => {
  const createSteps = (stepCount: number) => Array(stepCount).fill({ techniqueId: 'jab' });

  test.each([2, 6])('a combination of %d steps is stored', (stepCount) => {
    insertCombination(database, { steps: createSteps(stepCount) });

    expect(readCustomRecords(database).combinations[0]?.steps).toHaveLength(stepCount);
  });

  test.each([1, 7])('a combination of %d steps is refused', (stepCount) => {
    expect(() => insertCombination(database, { steps: createSteps(stepCount) })).toThrow('steps');
  });

  test.each([0, 2.5, 6])('a weight of %d is refused', (weight) => {
    const entries = [{ ...LIBRARY_JAB_ENTRY, weight }];

    expect(() => insertStyle(database, { entries })).toThrow('weight');
  });

  test('an entry listed twice is refused', () => {
    const entries = [LIBRARY_JAB_ENTRY, LIBRARY_JAB_ENTRY];

    expect(() => insertStyle(database, { entries })).toThrow('once');
  });
});

test.each([
  ['saving a group', () => insertGroup(database, { id: 'number_codes' })],
  ['saving a combination', () => insertCombination(database, { id: 'one_two' })],
  ['saving a style', () => insertStyle(database, { id: 'beginner' })],
  ['deleting a group', () => deleteCustomGroup(database, 'number_codes')],
  ['deleting a combination', () => deleteCustomCombination(database, 'one_two')],
  ['deleting a style', () => deleteCustomStyle(database, 'beginner')],
])('%s that is built in is refused', (_title, write) => {
  expect(write).toThrow('is a built-in record, which is read-only');
});

describe('deleting', () => {
  beforeEach(() => {
    insertGroup(database);
    insertCombination(database);
    insertStyle(database, { entries: [LIBRARY_JAB_ENTRY, GROUP_CROSS_ENTRY, FINISHER_ENTRY] });
  });

  test('a group removes only the entries picked from it', () => {
    deleteCustomGroup(database, 'gym-group');

    expect(readCustomRecords(database)).toMatchObject({
      groups: [],
      styles: [{ entries: [{ refId: 'jab' }, { refId: 'finisher' }] }],
    });
  });

  test('a group keeps its copies', () => {
    insertGroup(database, { id: 'copy', name: 'Copy', sourceGroupId: 'gym-group' });

    deleteCustomGroup(database, 'gym-group');

    expect(readCustomRecords(database).groups).toMatchObject([
      { id: 'copy', techniqueNames: { jab: 'Sting' } },
    ]);
  });

  test('a combination removes only its entries', () => {
    deleteCustomCombination(database, 'finisher');

    expect(readCustomRecords(database)).toMatchObject({
      combinations: [],
      styles: [{ entries: [{ refId: 'jab' }, { refId: 'cross' }] }],
    });
  });

  test('the source of every entry leaves the style stored and empty', () => {
    insertStyle(database, { entries: [GROUP_CROSS_ENTRY] });

    deleteCustomGroup(database, 'gym-group');

    expect(readCustomRecords(database).styles).toMatchObject([{ name: 'Fight camp', entries: [] }]);
  });
});
