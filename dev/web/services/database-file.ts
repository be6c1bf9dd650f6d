import type { DatabaseFile, SqlValue } from '@/services/sql-connection';

import type { SqliteReply, SqliteRequest } from './sqlite.worker';

const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
  type: 'module',
});

// The worker replies in order.
const replyHandlers: ((reply: SqliteReply) => void)[] = [];
worker.onmessage = ({ data }) => replyHandlers.shift()!(data);

async function sendRequest(request: SqliteRequest): Promise<SqlValue[][]> {
  worker.postMessage(request);
  const reply = await new Promise<SqliteReply>(resolve =>
    replyHandlers.push(resolve),
  );
  if ('error' in reply) {
    throw new Error(reply.error);
  }
  return reply.rows;
}

/** SQLite's WebAssembly build, stored in the origin private file system. */
export const browserDatabaseFile: DatabaseFile = {
  async openConnection() {
    await sendRequest({ type: 'open' });
    return {
      execute: (sql, params) => sendRequest({ type: 'execute', sql, params }),
      async close() {
        await sendRequest({ type: 'close' });
      },
    };
  },
  async archiveFile() {
    await sendRequest({ type: 'archive' });
  },
  async deleteArchivedFiles() {
    await sendRequest({ type: 'deleteArchive' });
  },
};

/** No connection may be open. */
export async function deleteDatabaseFiles(): Promise<void> {
  await sendRequest({ type: 'deleteAll' });
}
