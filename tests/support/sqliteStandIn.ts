import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

/** The part of an expo-sqlite connection that drizzle and the app call, on Node's SQLite. */
export function openSqliteStandIn(filePath: string) {
  const sqlite = new DatabaseSync(filePath, { enableForeignKeyConstraints: false });
  return {
    sqlite,
    execAsync: async (sql: string) => sqlite.exec(sql),
    closeAsync: jest.fn(async () => sqlite.close()),
    isInTransactionSync: () => sqlite.isTransaction,
    prepareSync: jest.fn((sql: string) => {
      const statement = sqlite.prepare(sql);
      statement.setReturnArrays(true);
      return {
        executeSync: (params: SQLInputValue[]) => statement.run(...params),
        executeForRawResultSync(params: SQLInputValue[]) {
          const rows = statement.all(...params);
          return { getAllSync: () => rows };
        },
      };
    }),
  };
}
