import type { Session } from '@/features/history';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { showToast } from '@/shared/ui';
import { sumBy } from '@/shared/utils/collections';
import { formatClock } from '@/shared/utils/format';

import { readCheckpoints } from '../repositories/checkpointRepository';
import { storeSession } from './storeSession';

function storeCheckpoints(
  database: AppDatabase,
  checkpoints: readonly Session[],
  onStored: () => void,
): void {
  try {
    for (const session of checkpoints) storeSession(database, session);
  } catch {
    showToast("Your last session couldn't be saved. Your phone's storage may be full.", {
      label: 'Retry',
      onPress: () => storeCheckpoints(database, checkpoints, onStored),
    });
    return;
  }
  onStored();
  showToast(
    `Your last session was cut short. ${formatClock(sumBy(checkpoints, ({ workSec }) => workSec))} of work is saved in History.`,
  );
}

/** Stores the sessions that were running when the app was killed, and tells the user. */
export function recoverSessions(database: AppDatabase, onStored: () => void): void {
  const checkpoints = readCheckpoints(database);
  if (checkpoints.length > 0) storeCheckpoints(database, checkpoints, onStored);
}
