import { importBackup } from '@/features/backup/services/importBackup';
import { insertSessions } from '@/features/history';
import { readLevels } from '@/features/level-path';
import { createBackup } from '@tests/support/backupFixture';
import { querySessionRow, requestRowDelete } from '@tests/support/historyRows';
import { recordQueries } from '@tests/support/queryLog';
import { fireEvent, renderApp, screen } from '@tests/support/renderApp';
import { runSingleRound } from '@tests/support/sessionFlows';
import { createSession, insertDailySessions } from '@tests/support/storedSessions';
import { setDiskFull } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

async function createDeviceWithDailySessions(dayCount: number) {
  const device = await createTestDevice();
  insertDailySessions(device.database, '2027-01-14', dayCount);
  return device;
}

describe('History', () => {
  test('an empty History offers to start a session', async () => {
    const app = await renderApp(await createTestDevice(), '/history');

    await app.press('Start a session');

    expect(app.getPathname()).toBe('/setup');
  });

  test('the best streak is shown beside the current one', async () => {
    const device = await createDeviceWithDailySessions(2);
    insertDailySessions(device.database, '2026-12-20', 5);

    await renderApp(device, '/history');

    expect(screen.getByText('2 day streak')).toBeOnTheScreen();
    expect(screen.getByText('Best: 5 days')).toBeOnTheScreen();
  });

  test('both charts have a text equivalent', async () => {
    await renderApp(await createDeviceWithDailySessions(5), '/history');

    expect(screen.getByLabelText('You trained on 5 days in the last 16 weeks')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        /^Week of 23 Nov: 0 minutes\. .* 4 Jan: 6 minutes\. Week of 11 Jan: 24 minutes$/,
      ),
    ).toBeOnTheScreen();
  });

  test('reaching the end of the list loads one more page, until none is left', async () => {
    const app = await renderApp(await createDeviceWithDailySessions(65), '/history');
    const getList = () => screen.container.queryAll(({ props }) => 'onEndReached' in props)[0];
    const loadedCounts = [getList().props.data.length];

    for (let scrollCount = 0; scrollCount < 3; scrollCount += 1) {
      await fireEvent(getList(), 'endReached');
      await app.settle();
      loadedCounts.push(getList().props.data.length);
    }

    expect(loadedCounts).toEqual([30, 60, 65, 65]);
  });

  test('a failed delete succeeds through Retry', async () => {
    const device = await createDeviceWithDailySessions(2);
    const app = await renderApp(device, '/history');
    setDiskFull(device.database, true);
    await requestRowDelete(app, 'Wed 13 Jan');
    await app.press('Delete');
    expect(querySessionRow('Wed 13 Jan')).toBeOnTheScreen();
    setDiskFull(device.database, false);

    await app.press('Retry');

    expect(querySessionRow('Wed 13 Jan')).toBeNull();
  });

  test('deleting a session keeps its level and its achievements', async () => {
    const device = await createTestDevice();
    importBackup(device.database, createBackup());
    const app = await renderApp(device, '/history');

    await requestRowDelete(app, 'Tue 1 Dec');
    await app.press('Delete');
    await app.press('Achievements');

    expect(readLevels(device.database)[0]).toMatchObject({
      state: 'completed',
      bestSessionId: null,
    });
    expect(screen.getByText('2 of 12 unlocked')).toBeOnTheScreen();
  });
});

test("Home names this week's training days, from Monday", async () => {
  await renderApp(await createDeviceWithDailySessions(5));

  expect(
    screen.getByLabelText('This week you trained on Monday, Tuesday, Wednesday and Thursday'),
  ).toBeOnTheScreen();
});

test.each([
  ['/', 1],
  // The calendar has one row for each of its 109 days.
  ['/history', 109],
  ['/achievements', 1],
  ['/settings', 1],
])('with 500 sessions, no query of %s returns more than %i rows', async (url, expectedRowCount) => {
  const device = await createDeviceWithDailySessions(500);
  const queries = recordQueries(device.database);

  await renderApp(device, url);

  const sessionQueries = queries.filter(({ sql }) => sql.includes('"sessions"'));
  expect(Math.max(...sessionQueries.map(({ rowCount }) => rowCount))).toBe(expectedRowCount);
});

describe('achievements', () => {
  test('a locked achievement shows its rule and its progress', async () => {
    await renderApp(await createDeviceWithDailySessions(2), '/achievements');

    expect(screen.getByText('Work for 1 hour in total')).toBeOnTheScreen();
    expect(screen.getByText('12 of 60 min')).toBeOnTheScreen();
  });

  test('an unlocked achievement shows its date', async () => {
    const device = await createTestDevice();
    const unlock = { id: 'streak_7', unlockedAt: new Date(2026, 11, 24, 12).toISOString() };
    importBackup(
      device.database,
      createBackup((backup) => (backup.achievements = [unlock])),
    );

    await renderApp(device, '/achievements');

    expect(screen.getByText('Unlocked 24 Dec 2026')).toBeOnTheScreen();
  });

  test('Summary shows only the achievements that its session unlocked', async () => {
    const device = await createTestDevice();
    importBackup(
      device.database,
      createBackup((backup) => (backup.preferences.readySec = 10)),
    );
    insertSessions(device.database, [createSession('2027-01-12'), createSession('2027-01-13')]);

    await runSingleRound(device, 60);

    expect(screen.getAllByText('New achievement')).toHaveLength(1);
    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  });
});
