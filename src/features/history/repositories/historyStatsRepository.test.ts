import { explainQuery } from '@tests/support/queryLog';
import { createSession, insertDailySessions } from '@tests/support/storedSessions';
import { createTestDatabase, type TestDatabase } from '@tests/support/testDatabase';

import { readDailyWork, readHistoryTotals, readTrainingDates } from './historyStatsRepository';
import { insertSessions } from './sessionRepository';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

function insertStoppedSessions(localDate: string, workSecs: number[]) {
  insertSessions(
    database,
    workSecs.map((workSec, index) =>
      createSession(localDate, { id: `${localDate}-${index}`, status: 'stopped', workSec }),
    ),
  );
}

test('the totals of an empty history are 0', () => {
  expect(readHistoryTotals(database)).toEqual({
    sessionCount: 0,
    roundCount: 0,
    workSec: 0,
    calloutCount: 0,
  });
});

test('the totals add every session', () => {
  insertDailySessions(database, '2027-01-14', 2);

  expect(readHistoryTotals(database)).toEqual({
    sessionCount: 2,
    roundCount: 6,
    workSec: 720,
    calloutCount: 120,
  });
});

test.each([
  ['a 59 s session is not a training date', [59], []],
  ['two 59 s sessions are not a training date', [59, 59], []],
  ['a stopped 60 s session is a training date', [60], ['2027-01-14']],
  ['two sessions on a date give that date once', [60, 120], ['2027-01-14']],
])('%s', (_title, workSecs, expectedDates) => {
  insertStoppedSessions('2027-01-14', workSecs);

  expect(readTrainingDates(database)).toEqual(expectedDates);
});

test('training dates ascend whatever the order of insertion', () => {
  insertDailySessions(database, '2027-01-14', 3);

  expect(readTrainingDates(database)).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
});

test('daily work adds the sessions of each date from fromDate', () => {
  insertStoppedSessions('2027-01-13', [100]);
  insertStoppedSessions('2027-01-14', [30, 45]);

  expect(readDailyWork(database, '2027-01-14')).toEqual([{ localDate: '2027-01-14', workSec: 75 }]);
});

test.each([
  ['readHistoryTotals', () => readHistoryTotals(database)],
  ['readTrainingDates', () => readTrainingDates(database)],
  ['readDailyWork', () => readDailyWork(database, '2027-01-01')],
])('%s reads only the covering index and needs no sort', (_name, read) => {
  const steps = explainQuery(database, read).filter((step) => /sessions|B-TREE/.test(step));

  expect(steps).toEqual([expect.stringContaining('USING COVERING INDEX sessions_by_date')]);
});
