import type { TestDatabase } from './testDatabase';

/** Records each statement that is prepared from now on, with the number of rows that it returns. */
export function recordQueries({ connection }: TestDatabase) {
  const queries: { sql: string; rowCount: number }[] = [];
  const prepare = connection.prepare.bind(connection);
  connection.prepare = (sql: string) => {
    const query = { sql, rowCount: 0 };
    queries.push(query);
    const statement = prepare(sql);
    const step = statement.step.bind(statement);
    statement.step = () => {
      const hasRow = step();
      if (hasRow) query.rowCount += 1;
      return hasRow;
    };
    return statement;
  };
  return queries;
}

/** The steps of SQLite's plan for the first statement that `read` runs. */
export function explainQuery(database: TestDatabase, read: () => unknown): string[] {
  const queries = recordQueries(database);
  read();
  const [plan] = database.connection.exec(`EXPLAIN QUERY PLAN ${queries[0].sql}`);
  return plan.values.map((step) => step.at(-1));
}
