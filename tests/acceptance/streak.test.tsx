import { renderApp, screen } from '@tests/support/renderApp';
import { insertDailySessions } from '@tests/support/storedSessions';
import { createTestDevice } from '@tests/support/testDevice';

/** Opens Home on `dayOfMonth` after sessions on 12, 13 and 14 January. */
async function openHomeOn(dayOfMonth: number) {
  const device = await createTestDevice({ now: new Date(2027, 0, dayOfMonth, 18) });
  insertDailySessions(device.database, '2027-01-14', 3);
  await renderApp(device);
}

test('check 9: Home shows a streak of 3 on the third consecutive day', async () => {
  await openHomeOn(14);

  expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
});

test('check 9: Home shows a streak of 0 after a day with no session', async () => {
  await openHomeOn(16);

  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});
