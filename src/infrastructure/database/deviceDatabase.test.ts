import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteStandIn } from '@tests/support/sqliteStandIn';

import { openDeviceDatabase } from './deviceDatabase';
import migrations from './migrations/migrations';
import { techniqueNames } from './schema';
import { readSetting, writeSetting } from './settingsTable';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let directory: string;
let connection: ReturnType<typeof openSqliteStandIn>;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'kru-corner-'));
  jest.mocked(openDatabaseAsync).mockImplementation(async (fileName) => {
    connection = openSqliteStandIn(join(directory, fileName));
    return connection;
  });
});

let restoreMigrations = () => undefined;

afterEach(() => {
  restoreMigrations();
  rmSync(directory, { recursive: true });
});

/** Appends a migration to the real ones, as a later version of the app would. */
function addMigration(...statements: string[]) {
  const { entries } = migrations.journal;
  const replacedProperties = [
    jest.replaceProperty(migrations.journal, 'entries', [
      ...entries,
      { idx: 9999, when: Number.MAX_SAFE_INTEGER, tag: '9999_test', breakpoints: true },
    ]),
    jest.replaceProperty(migrations, 'migrations', {
      ...migrations.migrations,
      m9999: statements.join('--> statement-breakpoint'),
    }),
  ];
  restoreMigrations = () => replacedProperties.forEach((property) => property.restore());
}

function readValue(sql: string) {
  return Object.values(connection.sqlite.prepare(sql).get())[0];
}

/** SQLite reports a full disk when the file would have to grow. */
function limitFileSize() {
  connection.sqlite.exec(`PRAGMA max_page_count = ${readValue('PRAGMA page_count')}`);
}

test('the database opens in WAL mode', async () => {
  await openDeviceDatabase();

  expect(readValue('PRAGMA journal_mode')).toBe('wal');
});

test('foreign keys are enforced', async () => {
  const database = await openDeviceDatabase();

  const row = { groupId: 'missing', techniqueId: 'missing', name: 'Jab' };

  expect(() => database.insert(techniqueNames).values(row).run()).toThrow('FOREIGN KEY');
});

test('a repeated query is prepared once and binds its new parameters', async () => {
  const database = await openDeviceDatabase();
  writeSetting(database, 'preferences', 'first');
  writeSetting(database, 'lastConfig', 'second');
  connection.prepareSync.mockClear();

  const values = [readSetting(database, 'preferences'), readSetting(database, 'lastConfig')];

  expect(values).toEqual(['first', 'second']);
  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});

test('a transaction that throws is rolled back', async () => {
  const database = await openDeviceDatabase();

  expect(() =>
    database.transaction((transaction) => {
      writeSetting(transaction, 'preferences', 'uncommitted');
      throw new Error('simulated failure');
    }),
  ).toThrow('simulated failure');
  expect(readSetting(database, 'preferences')).toBeUndefined();
});

describe('on a full disk', () => {
  const LARGE_VALUE = 'a'.repeat(100_000);

  async function openFullDatabase() {
    const database = await openDeviceDatabase();
    limitFileSize();
    const writeLargeValue = () =>
      database.transaction((transaction) => writeSetting(transaction, 'preferences', LARGE_VALUE));
    return { database, writeLargeValue };
  }

  test('a transaction throws the cause', async () => {
    const { writeLargeValue } = await openFullDatabase();

    expect(writeLargeValue).toThrow('database or disk is full');
  });

  test('the failed statement succeeds once there is space', async () => {
    const { database, writeLargeValue } = await openFullDatabase();
    expect(writeLargeValue).toThrow();
    connection.sqlite.exec('PRAGMA max_page_count = 100000');

    writeLargeValue();

    expect(readSetting(database, 'preferences')).toBe(LARGE_VALUE);
  });
});

test('a migration that rebuilds a table keeps the rows that refer to it', async () => {
  await openDeviceDatabase();
  connection.sqlite.exec(`
    INSERT INTO techniques VALUES ('jab', 0, '1', 'punch', 'lead', NULL, '', '[]', '[]', '', 0);
    INSERT INTO technique_groups VALUES ('group-1', NULL, 'Gym names', 0, NULL, '');
    INSERT INTO technique_names VALUES ('group-1', 'jab', 'One');`);
  // drizzle-kit generates this sequence when a column changes.
  addMigration(
    'PRAGMA foreign_keys=OFF;',
    'CREATE TABLE __new_groups (id text PRIMARY KEY);',
    'INSERT INTO __new_groups SELECT id FROM technique_groups;',
    'DROP TABLE technique_groups;',
    'ALTER TABLE __new_groups RENAME TO technique_groups;',
    'PRAGMA foreign_keys=ON;',
  );

  await openDeviceDatabase();

  expect(readValue('SELECT name FROM technique_names')).toBe('One');
});

describe('after a failed migration', () => {
  beforeEach(async () => {
    writeSetting(await openDeviceDatabase(), 'preferences', 'stored');
    addMigration('DELETE FROM settings;', 'DROP TABLE missing_table;');
    await expect(openDeviceDatabase()).rejects.toThrow('missing_table');
  });

  test('the connection is closed', () => {
    expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  });

  test('a retry finds the data unchanged', async () => {
    restoreMigrations();

    expect(readSetting(await openDeviceDatabase(), 'preferences')).toBe('stored');
  });
});
