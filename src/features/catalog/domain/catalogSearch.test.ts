import { insertCombination, insertGroup } from '@tests/support/customRecords';
import { createTestDatabase } from '@tests/support/testDatabase';

import { readCatalog } from '../repositories/catalogRepository';
import type { Catalog } from './catalog';
import { searchCatalog, type CatalogSearch } from './catalogSearch';

let catalog: Catalog;

function findIds(search: Partial<CatalogSearch>): string[] {
  return searchCatalog(catalog, {
    refType: 'technique',
    query: '',
    category: null,
    ...search,
  }).map(({ refId }) => refId);
}

beforeAll(async () => {
  const database = await createTestDatabase();
  insertGroup(database);
  insertCombination(database, { name: 'Fouetté final' });
  catalog = readCatalog(database);
});

test.each([
  ['1-2', 'one_two'],
  ['1 2', 'one_two'],
  ['1–2', 'one_two'],
  ['jab cross', 'one_two'],
  ['JAB, Cross', 'one_two'],
  ['one two', 'one_two'],
  ['2-3-2', 'cross_hook_cross'],
  ['lt-rk', 'teep_rear_kick'],
  ['fouette', 'finisher'],
])('"%s" finds the combination %s first', (query, expected) => {
  expect(findIds({ refType: 'combination', query })[0]).toBe(expected);
});

test.each([
  ['LEAD HOOK', 'lead_hook'],
  ['3', 'lead_hook'],
  ['3b', 'lead_body_hook'],
  ['sok klap', 'spinning_elbow'],
  ['sòk-klàp', 'spinning_elbow'],
])('"%s" finds the technique %s first', (query, expected) => {
  expect(findIds({ query })[0]).toBe(expected);
});

test('a match at the start of a name ranks above one inside a name', () => {
  expect(findIds({ query: 'sl' })).toEqual(['slip', 'rear_diagonal_elbow']);
});

test.each(['', ' - '])('the query "%s" lists all 35 techniques', (query) => {
  expect(findIds({ query })).toHaveLength(35);
});

test.each(['cartwheel', 'null', '.*'])('"%s" finds nothing', (query) => {
  expect(findIds({ query })).toEqual([]);
});

test('a combination matches the category of any of its steps', () => {
  expect(findIds({ refType: 'combination', category: 'clinch' })).toEqual([
    'one_two_clinch_knees',
    'clinch_knees_turn_knee',
    'clinch_knee_elbow',
  ]);
});

test("a group's names match only when that group is given", () => {
  expect(findIds({ query: 'sting' })).toEqual([]);
  expect(findIds({ query: 'sting', group: catalog.groups.get('gym-group') })).toEqual(['jab']);
});
