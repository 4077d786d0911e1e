import { createHash } from 'node:crypto';

import { readSetting, writeSetting } from '@/infrastructure/database/settingsTable';
import {
  insertCombination,
  insertGroup,
  insertStyle,
  readCustomRecords,
} from '@tests/support/customRecords';
import { createTestDatabase, setDiskFull } from '@tests/support/testDatabase';

import combinations from '../content/combinations.json';
import fightingStyles from '../content/fightingStyles.json';
import techniqueGroups from '../content/techniqueGroups.json';
import techniques from '../content/techniques.json';
import { readCatalog } from './catalogRepository';
import { CONTENT_VERSION, seedCatalog } from './seedCatalog';

test('CONTENT_VERSION matches the content; after an edit, set it to the expected value', () => {
  const hash = createHash('sha256');
  for (const content of [combinations, fightingStyles, techniqueGroups, techniques])
    hash.update(JSON.stringify(content));

  expect(CONTENT_VERSION).toBe(hash.digest('hex').slice(0, 12));
});

test('the first launch stores 35 techniques, 48 combinations, 18 styles and 2 groups', async () => {
  const catalog = readCatalog(await createTestDatabase());

  expect([
    catalog.techniques.size,
    catalog.combinations.size,
    catalog.styles.size,
    catalog.groups.size,
  ]).toEqual([35, 48, 18, 2]);
});

test('"Number codes" renames the punches and keeps the other names', async () => {
  const { groups } = readCatalog(await createTestDatabase());

  expect(groups.get('number_codes')?.techniqueNames).toMatchObject({
    jab: '1',
    lead_body_hook: '3 body',
    lead_teep: 'Lead teep',
  });
});

test('the next launch writes nothing', async () => {
  const database = await createTestDatabase();
  setDiskFull(database, true);

  expect(() => seedCatalog(database)).not.toThrow();
});

test('a changed version updates the built-in rows and the stored version', async () => {
  const database = await createTestDatabase();
  database.connection.run("UPDATE combinations SET name = 'Outdated' WHERE id = 'one_two'");
  writeSetting(database, 'contentVersion', 'outdated');

  seedCatalog(database);

  expect(readCatalog(database).combinations.get('one_two')?.name).toBe('One-two');
  expect(readSetting(database, 'contentVersion')).toBe(CONTENT_VERSION);
});

test("a changed version keeps the user's rows", async () => {
  const database = await createTestDatabase();
  insertGroup(database);
  insertCombination(database);
  insertStyle(database);
  const expected = readCustomRecords(database);
  writeSetting(database, 'contentVersion', 'outdated');

  seedCatalog(database);

  expect(readCustomRecords(database)).toEqual(expected);
});
