import LibsqlDatabase from 'libsql';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

const MAX_CACHED_STATEMENTS = 1000;

/** SQLite under Node, for tests, benchmarks and the replay command. */
export function openNodeConnection(filePath = ':memory:'): SqlConnection {
  const database = new LibsqlDatabase(filePath);
  const runnersBySql = new Map<string, (params: SqlValue[]) => SqlValue[][]>();

  function prepareRunner(sql: string) {
    const statement = database.prepare(sql);
    if (statement.columns().length > 0) {
      statement.raw(true);
      return (params: SqlValue[]) => statement.all(params) as SqlValue[][];
    }
    return (params: SqlValue[]) => {
      statement.run(params);
      return [];
    };
  }

  return {
    async execute(sql, params = []) {
      if (runnersBySql.size > MAX_CACHED_STATEMENTS) {
        runnersBySql.clear();
      }
      const runStatement = runnersBySql.get(sql) ?? prepareRunner(sql);
      runnersBySql.set(sql, runStatement);
      return runStatement(params);
    },
    async close() {
      database.close();
    },
  };
}
