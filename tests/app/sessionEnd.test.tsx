import { readAllSessions } from '@/features/history';
import { getControl, launchApp, queryControl, screen } from '@tests/support/renderApp';
import { READY_MS, startSession } from '@tests/support/sessionFlows';
import { createTestDevice } from '@tests/support/testDevice';

async function runSessionFor(workSec: number) {
  const launched = await startSession({ roundSec: 90 });
  await launched.app.advanceTimeBatched(READY_MS + workSec * 1000);
  return launched;
}

async function openSummary() {
  const launched = await runSessionFor(3);
  await launched.app.press('Stop');
  await launched.app.press('End session');
  return launched;
}

describe('"End session?"', () => {
  test('Stop pauses and asks, and Keep training continues from the same second', async () => {
    const launched = await runSessionFor(5);

    await launched.app.press('Stop');
    await launched.app.advanceTimeBatched(5000);
    expect(screen.getByRole('heading', { name: 'End session?' })).toBeOnTheScreen();
    await launched.app.press('Keep training');
    await launched.app.advanceTimeBatched(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('1:24');
  });

  test('Back pauses and asks, and closing the confirmation leaves the session paused', async () => {
    const { app } = await runSessionFor(5);

    await app.navigateBack();
    expect(screen.getByRole('heading', { name: 'End session?' })).toBeOnTheScreen();
    await app.press('Close');

    expect(app.getPathname()).toBe('/live');
    expect(getControl('Resume')).toBeOnTheScreen();
  });

  test('a partial round counts as work and not as a round', async () => {
    const { database } = await openSummary();

    expect(screen.getByRole('heading', { name: 'Session ended' })).toBeOnTheScreen();
    expect(readAllSessions(database)).toMatchObject([
      { status: 'stopped', roundsCompleted: 0, workSec: 3 },
    ]);
  });

  test('Discard at 59 s goes back and leaves nothing for the next launch', async () => {
    const { app, device } = await runSessionFor(59);

    await app.press('Stop');
    await app.press('Discard');
    expect(app.getPathname()).toBe('/setup');
    await app.kill();
    await launchApp(device);

    expect(readAllSessions(device.database)).toEqual([]);
  });

  test('Discard is not offered at 60 s', async () => {
    const { app } = await runSessionFor(60);

    await app.press('Stop');

    expect(screen.getByText('Your 1:00 of work will be saved.')).toBeOnTheScreen();
    expect(queryControl('Discard')).toBeNull();
  });
});

describe('ending in Ready', () => {
  async function endSessionInReady() {
    const launched = await startSession();
    await launched.app.press('Stop');
    await launched.app.press('End session');
    return launched;
  }

  test('returns to Setup', async () => {
    const { app } = await endSessionInReady();

    expect(app.getPathname()).toBe('/setup');
  });

  test('stores nothing', async () => {
    const { database } = await endSessionInReady();

    expect(readAllSessions(database)).toEqual([]);
  });

  test('releases the audio players and the display', async () => {
    const { phone, exitSessionMode } = await endSessionInReady();

    expect(phone.getUnreleasedPlayerCount()).toBe(0);
    expect(exitSessionMode).toHaveBeenCalledTimes(1);
  });
});

describe('Summary', () => {
  test('shows a new achievement', async () => {
    const launched = await startSession({ roundSec: 60 });

    await launched.app.advanceTimeBatched(READY_MS + 60_000);

    expect(screen.getByText('New achievement')).toBeOnTheScreen();
  });

  test('Save stores the note and the effort, and leads to Home', async () => {
    const { app, database } = await openSummary();

    await app.press('Effort 4 of 5', 'radio');
    await app.typeText('Note', 'Kept my guard up');
    await app.press('Save');

    expect(app.getPathname()).toBe('/');
    expect(getControl('Last session')).toBeOnTheScreen();
    expect(readAllSessions(database)).toMatchObject([{ effort: 4, note: 'Kept my guard up' }]);
  });

  test('a note of 501 characters shows an error and is not stored', async () => {
    const { app, database } = await openSummary();

    await app.typeText('Note', 'a'.repeat(501));
    await app.press('Save');

    expect(screen.getByText('Shorten the note to 500 characters.')).toBeOnTheScreen();
    expect(readAllSessions(database)).toMatchObject([{ note: '' }]);
  });

  test('leaving without Save keeps the session', async () => {
    const { app, database } = await openSummary();

    await app.navigateBack();

    expect(app.getPathname()).toBe('/setup');
    expect(readAllSessions(database)).toMatchObject([{ workSec: 3, effort: null, note: '' }]);
  });

  test('leaving with an unsaved note asks first', async () => {
    const { app } = await openSummary();
    await app.typeText('Note', 'Kept my guard up');

    await app.navigateBack();

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('a link to an unknown session shows a not-found state', async () => {
    await launchApp(await createTestDevice(), '/summary/unknown');

    expect(screen.getByText("We can't find that session")).toBeOnTheScreen();
  });
});
