import { explainQuery } from '@tests/support/queryLog';
import { createSession, insertDailySessions } from '@tests/support/storedSessions';
import { createTestDatabase, type TestDatabase } from '@tests/support/testDatabase';

import {
  insertSessions,
  readAllSessions,
  readSession,
  readSessionPage,
  updateSessionReview,
} from './sessionRepository';

const SESSION = createSession('2027-01-14');

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('inserting an id again keeps the stored session', () => {
  insertSessions(database, [SESSION, { ...SESSION, note: 'Second' }]);

  expect(readAllSessions(database)).toEqual([SESSION]);
});

test('a page contains the 30 newest sessions', () => {
  insertDailySessions(database, '2027-01-31', 31);

  const dates = readSessionPage(database, null).map(({ localDate }) => localDate);

  expect([dates.length, dates[0], dates[29]]).toEqual([30, '2027-01-31', '2027-01-02']);
});

test('paging skips and repeats none of the sessions that share a start time', () => {
  insertSessions(
    database,
    ['a', 'b', 'c'].map((id) => ({ ...SESSION, id })),
  );

  const firstPage = readSessionPage(database, null, 2);
  const secondPage = readSessionPage(database, firstPage[1], 2);

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

test('a later page seeks in the start time index and needs no sort', () => {
  expect(explainQuery(database, () => readSessionPage(database, SESSION))).toEqual([
    expect.stringContaining('SEARCH sessions USING INDEX sessions_by_start'),
  ]);
});

test.each([199, 200, 401])('readAllSessions returns all %i sessions', (sessionCount) => {
  insertDailySessions(database, '2027-01-14', sessionCount);

  expect(readAllSessions(database)).toHaveLength(sessionCount);
});

test('a note of 500 emoji is stored', () => {
  insertSessions(database, [SESSION]);
  const note = '🥊'.repeat(500);

  updateSessionReview(database, { id: SESSION.id, effort: null, note });

  expect(readSession(database, SESSION.id)?.note).toBe(note);
});

test('a note of 501 characters is rejected', () => {
  expect(() =>
    updateSessionReview(database, { id: SESSION.id, effort: null, note: 'a'.repeat(501) }),
  ).toThrow('Shorten the note to 500 characters.');
});
