import type { SqlConnection } from '@/services/sql-connection';

import migrations from '../../drizzle/migrations.json';
import { runTransaction } from './transaction';

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(
      `Database schema version ${schemaVersion} exceeds supported version ${migrations.length}`,
    );
  }
}

/** Throws NewerDatabaseError without writing to the file. */
export async function readSchemaVersion(connection: SqlConnection) {
  const [row] = await connection.execute('PRAGMA user_version');
  const schemaVersion = Number(row?.[0]);
  if (schemaVersion > migrations.length) {
    throw new NewerDatabaseError(schemaVersion);
  }
  return schemaVersion;
}

export async function applyMigrations(
  connection: SqlConnection,
  schemaVersion: number,
) {
  const pendingStatements = migrations.slice(schemaVersion).flat();
  if (pendingStatements.length === 0) {
    return;
  }
  await runTransaction(connection, async () => {
    for (const statement of pendingStatements) {
      await connection.execute(statement);
    }
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
