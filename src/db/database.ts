import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { TimeWindow } from '@/lib/time/time-window';
import type { SqlConnection } from '@/services/sql-connection';

import { applyMigrations, readSchemaVersion } from './migrations';
import { runTransaction } from './transaction';

export type DataTopic = 'fixes' | 'stays' | 'places' | 'routes' | 'imports';

/** A change with no window affects all times. */
export type DataChange = { topic: DataTopic; window?: TimeWindow };

/** What a repository needs to read: the database itself or a transaction. */
export type SqlSession = {
  execute: SqlConnection['execute'];
  orm: SqliteRemoteDatabase;
};

export type SqlTransaction = SqlSession & {
  /** Subscribers receive the change after the commit. */
  publishChange(change: DataChange): void;
};

export type AppDatabase = SqlSession & {
  /** Holds the connection: inside callback, using anything but its argument deadlocks. */
  runTransaction<Result>(
    callback: (transaction: SqlTransaction) => Promise<Result>,
  ): Promise<Result>;
  subscribe(listener: (change: DataChange) => void): () => void;
  close(): Promise<void>;
};

const CONNECTION_PRAGMAS = [
  'PRAGMA busy_timeout = 5000',
  // Takes effect only before the first page is written.
  'PRAGMA auto_vacuum = INCREMENTAL',
  'PRAGMA journal_mode = WAL',
  // A fix leaves the recorder's queue after the commit, so commits must survive power loss.
  'PRAGMA synchronous = FULL',
  'PRAGMA secure_delete = ON',
  // 8 MB holds ten years of stays, so repeated searches decrypt nothing.
  'PRAGMA cache_size = -8192',
];

function createSession(execute: SqlConnection['execute']): SqlSession {
  const orm = drizzle(async (sql, params, method) => {
    const rows = await execute(sql, params);
    // For `get`, drizzle expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? rows[0]! : rows };
  });
  return { execute, orm };
}

async function initializeConnection(connection: SqlConnection) {
  try {
    const schemaVersion = await readSchemaVersion(connection);
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(pragma);
    }
    await applyMigrations(connection, schemaVersion);
    // If the newest page is corrupt, nothing can be recorded; failing here offers a way out.
    await connection.execute('SELECT max(arrived_ts) FROM fixes');
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function openAppDatabase(
  connection: SqlConnection,
): Promise<AppDatabase> {
  await initializeConnection(connection);

  const mutex = new Mutex();
  const listeners = new Set<(change: DataChange) => void>();
  const unlockedSession = createSession(connection.execute);

  return {
    ...createSession((sql, params) =>
      mutex.runExclusive(() => connection.execute(sql, params)),
    ),

    async runTransaction(callback) {
      const changes: DataChange[] = [];
      const transaction: SqlTransaction = {
        ...unlockedSession,
        publishChange: change => changes.push(change),
      };
      const result = await mutex.runExclusive(() =>
        runTransaction(connection, () => callback(transaction)),
      );
      for (const change of changes) {
        listeners.forEach(listener => listener(change));
      }
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => mutex.runExclusive(connection.close),
  };
}
