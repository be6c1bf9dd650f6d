import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { Mutex } from 'async-mutex';

import type { SqlValue } from '@/services/sql-connection';

export type SqliteRequest =
  | { type: 'execute'; sql: string; params?: SqlValue[] }
  | { type: 'open' | 'close' | 'archive' | 'deleteArchive' | 'deleteAll' };

export type SqliteReply = { rows: SqlValue[][] } | { error: string };

const DATABASE_PATH = '/history.db';
const ARCHIVE_PATH = '/history.archived.db';
const LOCK_TIMEOUT_MS = 5000;

// The pool VFS needs no cross-origin isolation, so the warning about the other OPFS VFS is noise.
Object.assign(globalThis, {
  sqlite3ApiConfig: {
    warn(...parts: unknown[]) {
      if (!String(parts[0]).startsWith('Ignoring inability to install OPFS')) {
        console.warn(...parts);
      }
    },
  },
});

/** The pool allows one owner. After a reload, the previous page's worker may still be it. */
function acquirePoolLock() {
  return new Promise<void>((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
    navigator.locks
      // The callback never settles, so the lock is held until the worker ends.
      .request(DATABASE_PATH, { signal }, () => new Promise(() => resolve()))
      .catch(() => reject(new Error('The database is open in another tab')));
  });
}

async function installPool() {
  await acquirePoolLock();
  const sqlite = await initializeSqlite();
  return sqlite.installOpfsSAHPoolVfs({ initialCapacity: 12 });
}

let pool: Awaited<ReturnType<typeof installPool>> | undefined;
let database: Database;

async function handleRequest(request: SqliteRequest): Promise<SqlValue[][]> {
  pool ??= await installPool();
  switch (request.type) {
    case 'execute':
      return database.exec(request.sql, {
        bind: request.params,
        rowMode: 'array',
        returnValue: 'resultRows',
      }) as SqlValue[][];
    case 'open':
      database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
      // Without shared memory, SQLite supports WAL only under an exclusive lock.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      break;
    case 'close':
      database.close();
      break;
    case 'archive':
      await pool.importDb(ARCHIVE_PATH, await pool.exportFile(DATABASE_PATH));
      pool.unlink(DATABASE_PATH);
      break;
    case 'deleteArchive':
      pool.unlink(ARCHIVE_PATH);
      break;
    case 'deleteAll':
      await pool.wipeFiles();
  }
  return [];
}

const requestMutex = new Mutex();

onmessage = ({ data }: MessageEvent<SqliteRequest>) =>
  requestMutex.runExclusive(async () => {
    const reply: SqliteReply = await handleRequest(data).then(
      rows => ({ rows }),
      (error: Error) => ({ error: error.message }),
    );
    postMessage(reply);
  });
