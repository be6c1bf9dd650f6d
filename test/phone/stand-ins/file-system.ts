import { existsSync, mkdtempSync } from 'node:fs';
import nodeFs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

import type { DatabaseLibraries } from '@/services/phone/database-file';
import type { ExportLibraries } from '@/services/phone/export-files';
import type { PickerLibraries } from '@/services/phone/picked-files';

type FileSystem = DatabaseLibraries['blobUtil']['fs'] &
  ExportLibraries['fs'] &
  PickerLibraries['fs'];

const rootDirectory = mkdtempSync(join(tmpdir(), 'yesterway test '));
afterAll(() => nodeFs.rm(rootDirectory, { recursive: true }));

/** react-native-blob-util's file system, on new temporary directories. */
export function createFileSystemStandIn(): FileSystem {
  return {
    dirs: {
      CacheDir: mkdtempSync(join(rootDirectory, 'cache-')),
      DocumentDir: mkdtempSync(join(rootDirectory, 'documents-')),
    },
    exists: async path => existsSync(path),
    ls: path => nodeFs.readdir(path),
    // Like the library, rejects if the directory exists.
    mkdir: path => nodeFs.mkdir(path),
    unlink: path => nodeFs.rm(path, { recursive: true }),
    readFile: (path, encoding) => nodeFs.readFile(path, encoding),
    async writeFile(path, data) {
      await nodeFs.mkdir(dirname(path), { recursive: true });
      await nodeFs.writeFile(path, String(data));
    },
    async appendFile(path, data) {
      await nodeFs.appendFile(path, String(data));
      return data.length;
    },
    async slice(source, destination, start, end) {
      const bytes = await nodeFs.readFile(source);
      await nodeFs.writeFile(destination, bytes.subarray(start, end));
      return destination;
    },
    async stat(path) {
      const { size, mtimeMs } = await nodeFs.stat(path);
      return {
        path,
        filename: basename(path),
        type: 'file',
        size,
        lastModified: mtimeMs,
      };
    },
  };
}
