import { insertSessions, readAllSessions } from '@/features/history';
import { DEFAULT_SESSION_CONFIG } from '@/features/session-setup';
import { pressSessionRow } from '@tests/support/historyRows';
import { renderApp, screen } from '@tests/support/renderApp';
import { createSession } from '@tests/support/storedSessions';
import { setDiskFull } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

const CONFIG = { ...DEFAULT_SESSION_CONFIG, mode: 'bag', rounds: 1, roundSec: 30 };

async function openSessionDetail() {
  const device = await createTestDevice();
  insertSessions(device.database, [
    createSession('2027-01-13', { config: CONFIG, roundsCompleted: 1, workSec: 30 }),
  ]);
  const app = await renderApp(device, '/history');
  await pressSessionRow(app, 'Wed 13 Jan');
  return { app, database: device.database };
}

test('the detail screen shows the rounds, the work time and the callout count', async () => {
  await openSessionDetail();

  for (const label of ['1/1 rounds', '0:30 work time', '60 callouts'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a saved note and effort are shown when the session is opened again', async () => {
  const { app } = await openSessionDetail();
  await app.typeText('Note', 'ดีมาก 🥊');
  await app.press('Effort 4 of 5', 'radio');

  await app.press('Save');
  await pressSessionRow(app, 'Wed 13 Jan');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('ดีมาก 🥊');
  expect(screen.getByRole('radio', { name: 'Effort 4 of 5' })).toBeChecked();
});

test('a note over 500 characters gets a message and stays in the field', async () => {
  const { app, database } = await openSessionDetail();

  await app.typeText('Note', 'a'.repeat(501));
  await app.press('Save');

  expect(screen.getByText('Shorten the note to 500 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(501));
  expect(readAllSessions(database)[0].note).toBe('');
});

test('leaving with an edited note asks first', async () => {
  const { app } = await openSessionDetail();
  await app.typeText('Note', 'Unsaved');

  await app.press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Repeat runs the same setup as a new session', async () => {
  const { app, database } = await openSessionDetail();

  await app.press('Repeat this session');
  await app.advanceTime(45_000);

  expect(readAllSessions(database)[1]).toMatchObject({ localDate: '2027-01-14', config: CONFIG });
});

test('a link to a missing session says so', async () => {
  await renderApp(await createTestDevice(), '/sessions/missing');

  expect(screen.getByText("We can't find that session")).toBeOnTheScreen();
});

describe('after a failed save', () => {
  async function failToSaveNote() {
    const { app, database } = await openSessionDetail();
    await app.typeText('Note', 'First');
    setDiskFull(database, true);
    await app.press('Save');
    setDiskFull(database, false);
    return { app, database };
  }

  test('a message shows and the note stays in the field', async () => {
    await failToSaveNote();

    expect(screen.getByText(/^That couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('First');
  });

  test('Retry stores the note and returns to History', async () => {
    const { app, database } = await failToSaveNote();

    await app.press('Retry');

    expect([readAllSessions(database)[0].note, app.getPathname()]).toEqual(['First', '/history']);
  });

  test('Retry includes the text typed since the failure', async () => {
    const { app, database } = await failToSaveNote();
    await app.typeText('Note', 'First and second');

    await app.press('Retry');

    expect(readAllSessions(database)[0].note).toBe('First and second');
  });

  test('a successful Save removes Retry', async () => {
    const { app } = await failToSaveNote();

    await app.press('Save');

    expect(screen.queryByText('Retry')).toBeNull();
  });
});
