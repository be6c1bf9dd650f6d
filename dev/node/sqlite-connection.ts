import { setImmediate } from 'node:timers/promises';

import LibsqlDatabase from 'libsql';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

const MAX_CACHED_STATEMENTS = 1000;
const STATEMENTS_PER_YIELD = 100;

/** SQLite under Node, for tests, benchmarks and the replay command. */
export function openNodeConnection(filePath = ':memory:'): SqlConnection {
  const database = new LibsqlDatabase(filePath);
  const statementsBySql = new Map<string, LibsqlDatabase.Statement>();
  let statementCount = 0;

  function prepareStatement(sql: string) {
    const statement = database.prepare(sql);
    return statement.columns().length > 0 ? statement.raw(true) : statement;
  }

  return {
    async execute(sql, params = []) {
      // libsql frees its native results only between turns of the event loop.
      if (++statementCount % STATEMENTS_PER_YIELD === 0) {
        await setImmediate();
      }
      if (statementsBySql.size > MAX_CACHED_STATEMENTS) {
        statementsBySql.clear();
      }
      const statement = statementsBySql.get(sql) ?? prepareStatement(sql);
      statementsBySql.set(sql, statement);
      return statement.all(params) as SqlValue[][];
    },
    async close() {
      database.close();
    },
  };
}
