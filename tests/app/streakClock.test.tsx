import { readAllSessions } from '@/features/history';
import { act, renderApp, screen, type RenderedApp } from '@tests/support/renderApp';
import { runSingleRound } from '@tests/support/sessionFlows';
import { insertDailySessions } from '@tests/support/storedSessions';
import { createTestDevice } from '@tests/support/testDevice';
import { setTimeZone } from '@tests/support/timeZone';

const HOUR_MS = 3_600_000;

/** Opens Home at `now`, after sessions on the three days that end at `lastDate`. */
async function openHome(now: string, lastDate: string) {
  const device = await createTestDevice({ now: new Date(now) });
  insertDailySessions(device.database, lastDate, 3);
  return renderApp(device);
}

async function advanceTimers(app: RenderedApp, durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
  await app.settle();
}

function getStreakLabel() {
  return screen.getByLabelText(/^\d+ day streak$/).props['aria-label'];
}

describe.each([
  [23, '2027-03-13', '2027-03-14', '2027-03-15'],
  [25, '2027-11-06', '2027-11-07', '2027-11-08'],
])('a %i-hour day', (hourCount, previousDate, date, nextDate) => {
  beforeEach(() => {
    setTimeZone('America/New_York');
    const dayLengthMs = Date.parse(`${nextDate}T00:00`) - Date.parse(`${date}T00:00`);
    expect(dayLengthMs).toBe(hourCount * HOUR_MS);
  });

  test('counts as one day of a streak', async () => {
    await openHome(`${nextDate}T23:30`, nextDate);

    expect(getStreakLabel()).toBe('3 day streak');
  });

  test('with no session ends the streak at its midnight, while the app is open', async () => {
    const app = await openHome(`${date}T00:00`, previousDate);

    await advanceTimers(app, hourCount * HOUR_MS - 1000);
    const labelBeforeMidnight = getStreakLabel();
    await advanceTimers(app, 1000);

    expect([labelBeforeMidnight, getStreakLabel()]).toEqual(['3 day streak', '0 day streak']);
  });
});

test('the streak ends on the second midnight that the app is left open', async () => {
  const app = await openHome('2027-01-14T22:00', '2027-01-14');

  await advanceTimers(app, 2 * HOUR_MS);
  const labelOnNextDay = getStreakLabel();
  await advanceTimers(app, 24 * HOUR_MS);

  expect([labelOnNextDay, getStreakLabel()]).toEqual(['3 day streak', '0 day streak']);
});

test('the streak refreshes on return to the foreground, when no timer has run', async () => {
  const app = await openHome('2027-01-14T22:00', '2027-01-14');
  jest.setSystemTime(new Date('2027-01-16T08:00'));

  await app.returnToForeground();

  expect(getStreakLabel()).toBe('0 day streak');
});

describe('a flight across the date line', () => {
  test('to an earlier date leaves out the session dated tomorrow', async () => {
    setTimeZone('Pacific/Auckland');
    const app = await openHome('2027-01-14T09:00', '2027-01-14');

    setTimeZone('Pacific/Honolulu');
    jest.setSystemTime(Date.now() + 9 * HOUR_MS);
    await app.returnToForeground();

    expect([new Date().getDate(), getStreakLabel()]).toEqual([13, '2 day streak']);
  });

  test('that skips a date resets the streak', async () => {
    setTimeZone('Pacific/Honolulu');
    const app = await openHome('2027-01-14T22:00', '2027-01-14');

    setTimeZone('Pacific/Auckland');
    jest.setSystemTime(Date.now() + 9 * HOUR_MS);
    await app.returnToForeground();

    expect([new Date().getDate(), getStreakLabel()]).toEqual([16, '0 day streak']);
  });
});

test('a session that crosses midnight counts for the date of its start', async () => {
  setTimeZone('Asia/Bangkok');
  const device = await createTestDevice({ now: new Date('2027-01-14T23:59:30') });
  insertDailySessions(device.database, '2027-01-13', 2);

  const app = await runSingleRound(device, 60);
  await app.press('Save');

  expect(readAllSessions(device.database)[2].localDate).toBe('2027-01-14');
  expect([new Date().getDate(), getStreakLabel()]).toEqual([15, '3 day streak']);
});
