import { pressSessionRow, querySessionRow, requestRowDelete } from '@tests/support/historyRows';
import { renderApp, screen } from '@tests/support/renderApp';
import { insertDailySessions } from '@tests/support/storedSessions';
import { createTestDevice } from '@tests/support/testDevice';

async function openHistoryOfThreeDays() {
  const device = await createTestDevice();
  insertDailySessions(device.database, '2027-01-14', 3);
  return renderApp(device, '/history');
}

function expectRecalculatedHistory() {
  expect(querySessionRow('Wed 13 Jan')).toBeNull();
  expect(screen.getByLabelText('2 sessions')).toBeOnTheScreen();
  expect(screen.getByLabelText('6 rounds')).toBeOnTheScreen();
  expect(screen.getByLabelText('12 minutes')).toBeOnTheScreen();
  expect(screen.getByText('1 day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Week of 11 Jan: 12 minutes$/)).toBeOnTheScreen();
}

test('check 10: deleting from the row removes the session and recalculates the totals', async () => {
  const app = await openHistoryOfThreeDays();

  await requestRowDelete(app, 'Wed 13 Jan');
  await app.press('Delete');

  expectRecalculatedHistory();
});

test('check 10: deleting from the detail screen has the same result', async () => {
  const app = await openHistoryOfThreeDays();
  await pressSessionRow(app, 'Wed 13 Jan');

  await app.press('Delete session');
  await app.press('Delete');

  expectRecalculatedHistory();
});

test('check 10: a session stays when the confirmation is cancelled', async () => {
  const app = await openHistoryOfThreeDays();

  await requestRowDelete(app, 'Wed 13 Jan');
  await app.press('Cancel');

  expect(querySessionRow('Wed 13 Jan')).toBeOnTheScreen();
});
