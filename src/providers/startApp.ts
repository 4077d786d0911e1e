import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { createBillingClient, type BillingClient } from '@/features/billing';
import { seedCatalog } from '@/features/catalog';
import { HISTORY_QUERY_KEY } from '@/features/history';
import { recoverSessions } from '@/features/live-session';
import type { AppServices } from '@/infrastructure/appServices';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { createQueryClient } from '@/infrastructure/queryClient';
import { fontAssets } from '@/theme';

export type AppRuntime = {
  database: AppDatabase;
  queryClient: QueryClient;
  billingClient: BillingClient;
};

/** Prepares everything that the first screen reads. It waits for no network call. */
export async function startApp(services: AppServices): Promise<AppRuntime> {
  const billingClient = createBillingClient(services);
  const queryClient = createQueryClient();

  // The failure screen needs the fonts too, so they load before anything can fail.
  await Promise.all([loadAsync(fontAssets), billingClient.loadCache()]);
  const database = await services.openDatabase();
  seedCatalog(database);
  recoverSessions(
    database,
    () => void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY }),
  );
  void billingClient.refreshEntitlement();

  return { database, queryClient, billingClient };
}
