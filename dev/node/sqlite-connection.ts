import LibsqlDatabase from 'libsql';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

const MAX_CACHED_STATEMENTS = 1000;

/** SQLite under Node, for tests, benchmarks and the replay command. */
export function openNodeConnection(filePath = ':memory:'): SqlConnection {
  const database = new LibsqlDatabase(filePath);
  const statementsBySql = new Map<string, LibsqlDatabase.Statement>();

  function prepareStatement(sql: string) {
    const statement = database.prepare(sql);
    return statement.columns().length > 0 ? statement.raw(true) : statement;
  }

  return {
    async execute(sql, params = []) {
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
