import { readLevels } from '@/features/level-path';
import { createBackup } from '@tests/support/backupFixture';
import { createSession } from '@tests/support/storedSessions';
import { createTestDatabase, type TestDatabase } from '@tests/support/testDatabase';

import type { Backup } from '../domain/backupFormat';
import { exportBackup } from './exportBackup';
import { importBackup } from './importBackup';

const LATER = '2027-01-10T10:00:00.000Z';

let database: TestDatabase;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(createBackup().exportedAt) });
  database = await createTestDatabase();
});

/** Imports the fixture, then an edited copy of it, and returns the resulting data. */
function mergeEditedBackup(editBackup: (backup: Backup) => unknown): Backup {
  importBackup(database, createBackup());
  importBackup(database, createBackup(editBackup));
  return exportBackup(database);
}

test('for the same id the local record takes precedence', () => {
  const merged = mergeEditedBackup((backup) => {
    backup.sessions[0].note = 'Edited';
    backup.groups[0].techniqueNames.jab = 'Edited';
    backup.combinations[0].name = 'Edited';
    backup.styles[0].entries = [];
    backup.presets[0].config.rounds = 12;
  });

  expect(merged).toEqual(createBackup());
});

test('local records that the file lacks stay', () => {
  const merged = mergeEditedBackup((backup) =>
    Object.assign(backup, {
      sessions: [],
      groups: [],
      combinations: [],
      styles: [],
      presets: [],
      levels: [],
      achievements: [],
    }),
  );

  expect(merged).toEqual(createBackup());
});

test('a session with a new id is added', () => {
  const { sessions } = mergeEditedBackup((backup) => {
    backup.sessions = [createSession('2026-12-05', { id: 'session-5' })];
  });

  expect(sessions.map(({ id }) => id)).toEqual(['session-1', 'session-2', 'session-5']);
});

test('levels take the union and keep the local date', () => {
  const { levels } = mergeEditedBackup((backup) => {
    backup.levels = [1, 2].map((level) => ({ level, completedAt: LATER, bestSessionId: null }));
  });

  expect(levels).toEqual([
    { level: 1, completedAt: '2026-12-01T07:04:00.000Z', bestSessionId: 'session-1' },
    { level: 2, completedAt: LATER, bestSessionId: null },
  ]);
});

test('an imported level makes the next one available', () => {
  importBackup(database, createBackup());

  expect(readLevels(database)[1].state).toBe('available');
});

test('a level whose best session is missing is imported without it', () => {
  importBackup(
    database,
    createBackup((backup) => (backup.sessions = [])),
  );

  expect(exportBackup(database).levels).toMatchObject([{ level: 1, bestSessionId: null }]);
});

test('achievements take the union and keep the local date', () => {
  const { achievements } = mergeEditedBackup((backup) => {
    backup.achievements = [
      { id: 'first_session', unlockedAt: LATER },
      { id: 'streak_7', unlockedAt: LATER },
    ];
  });

  expect(achievements).toEqual([
    { id: 'first_level', unlockedAt: '2026-12-01T07:04:00.000Z' },
    { id: 'first_session', unlockedAt: '2026-12-01T07:04:00.000Z' },
    { id: 'streak_7', unlockedAt: LATER },
  ]);
});

test('preferences and the last setup apply on an install with no sessions', () => {
  importBackup(database, createBackup());

  expect(exportBackup(database)).toMatchObject({
    preferences: { bell: 'gong' },
    lastConfig: { mode: 'bag' },
  });
});

test('preferences and the last setup stay on an install with a session', () => {
  const merged = mergeEditedBackup(({ preferences, lastConfig }) => {
    preferences.bell = 'triple';
    lastConfig.mode = 'pads';
  });

  expect(merged).toMatchObject({ preferences: { bell: 'gong' }, lastConfig: { mode: 'bag' } });
});

test.each([
  ['groups', ['Gym names', 'Gym names 2']],
  ['combinations', ['Check and fire', 'Check and fire 2']],
  ['styles', ['Sparring prep', 'Sparring prep 2']],
  ['presets', ['Morning bag', 'Morning bag 2']],
] as const)('a conflicting name in %s gets a number', (kind, expectedNames) => {
  const merged = mergeEditedBackup((backup) =>
    Object.assign(backup[kind][0], { id: 'new', createdAt: LATER }),
  );

  expect(merged[kind].map(({ name }) => name)).toEqual(expectedNames);
});

test('the name of a built-in style gets a number', () => {
  importBackup(
    database,
    createBackup(({ styles }) => (styles[0].name = 'Beginner')),
  );

  expect(exportBackup(database).styles[0].name).toBe('Beginner 2');
});

test('a deleted session is restored', () => {
  importBackup(database, createBackup());
  database.connection.run("DELETE FROM sessions WHERE id = 'session-2'");

  importBackup(database, createBackup());

  expect(exportBackup(database)).toEqual(createBackup());
});

test('a failure in the last write rolls back the earlier writes', () => {
  const dataBefore = exportBackup(database);
  database.connection.run(
    `CREATE TRIGGER fail_last_config BEFORE INSERT ON settings WHEN NEW.key = 'lastConfig'
     BEGIN SELECT RAISE(ABORT, 'simulated write failure'); END`,
  );

  expect(() => importBackup(database, createBackup())).toThrow('simulated write failure');
  expect(exportBackup(database)).toEqual(dataBefore);
});
