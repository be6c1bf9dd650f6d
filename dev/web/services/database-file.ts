import type { DatabaseFile, SqlValue } from '@/services/sql-connection';

import type { SqliteReply, SqliteRequest } from './sqlite.worker';

const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
  type: 'module',
});

function sendRequest(request: SqliteRequest) {
  return new Promise<SqlValue[][]>((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data: reply }: MessageEvent<SqliteReply>) => {
      port1.close();
      if ('error' in reply) {
        reject(new Error(reply.error));
      } else {
        resolve(reply.rows);
      }
    };
    worker.postMessage(request, [port2]);
  });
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
