import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { useDatabase } from '@/infrastructure/database/databaseContext';

/**
 * Reads from SQLite through the query cache. The first read is synchronous, so a screen has its
 * data in its first frame. A failed read is thrown to the error boundary.
 */
export function useDatabaseQuery<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  read: (database: AppDatabase) => Data,
): Data {
  const database = useDatabase();
  const readData = (): Data => read(database);
  return useQuery({ queryKey, queryFn: readData, initialData: readData, throwOnError: true })
    .data as Data;
}
