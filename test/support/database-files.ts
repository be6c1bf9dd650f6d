import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'yesterway-test-'));
let fileCount = 0;

afterAll(() => rmSync(directory, { recursive: true }));

export function createDatabasePath() {
  return path.join(directory, `${fileCount++}.db`);
}

/** The database file and its journal. */
export function readDatabaseBytes(filePath: string) {
  const paths = [filePath, `${filePath}-wal`].filter(existsSync);
  return Buffer.concat(paths.map(existingPath => readFileSync(existingPath)));
}
