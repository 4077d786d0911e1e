import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useBillingClient } from '@/features/billing';
import { useCatalog } from '@/features/catalog';
import { HISTORY_QUERY_KEY } from '@/features/history';
import { listReachedLevels, useLevels } from '@/features/level-path';
import { usePreferences } from '@/features/preferences';
import {
  buildSessionPlan,
  getPendingSessionConfig,
  setPendingSessionConfig,
} from '@/features/session-setup';
import { useAppServices } from '@/infrastructure/appServices';
import { useDatabase } from '@/infrastructure/database/databaseContext';
import { showToast } from '@/shared/ui';

import { createLiveSession, type LiveSession } from '../services/liveSession';

type Launch = { liveSession: LiveSession | null; message: string | null };

/**
 * Runs the pending config for as long as the caller is mounted. An unmount, such as after a render
 * error, stores the work done. Returns null when no config is pending or its plan is refused.
 */
export function useLiveSession(): LiveSession | null {
  const { audio, speech } = useAppServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const billingClient = useBillingClient();
  const catalog = useCatalog();
  const preferences = usePreferences();
  const levels = useLevels();

  const [{ liveSession, message }] = useState((): Launch => {
    const config = getPendingSessionConfig();
    if (!config) return { liveSession: null, message: null };

    const planned = buildSessionPlan(config, {
      catalog,
      preferences,
      hasPro: billingClient.hasProAccessNow(),
      reachedLevels: listReachedLevels(levels),
    });
    if ('refusal' in planned) return { liveSession: null, message: planned.refusal };

    const onStored = (): void =>
      void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
    return {
      liveSession: createLiveSession({
        database,
        audio,
        speech,
        planned,
        preferences,
        random: Math.random,
        onStored,
      }),
      message: planned.notice,
    };
  });

  useEffect(() => {
    if (message !== null) showToast(message);
    return () => setPendingSessionConfig(null);
  }, [message]);

  useEffect(() => {
    if (!liveSession) return;
    liveSession.start();
    return liveSession.end;
  }, [liveSession]);

  return liveSession;
}
