import {
  appendFile,
  open,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

import type { ReadableFile } from '@/services/files';
import type { ExportService } from '@/transfer/writers/export-file';

export async function openNodeFile(filePath: string): Promise<ReadableFile> {
  return {
    name: path.basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    async readBytes(offset, byteCount) {
      const handle = await open(filePath);
      try {
        const bytes = new Uint8Array(byteCount);
        const { bytesRead } = await handle.read(bytes, 0, byteCount, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
  };
}

/** Sharing an export moves it to outputPath. */
export function createNodeExportService(outputPath: string): ExportService {
  const temporaryPath = `${outputPath}.partial`;
  return {
    async createExportFile() {
      await writeFile(temporaryPath, '');
      return {
        appendText: text => appendFile(temporaryPath, text),
        close: async () => (await stat(temporaryPath)).size,
        async share() {
          await rename(temporaryPath, outputPath);
          return true;
        },
        delete: () => rm(temporaryPath, { force: true }),
      };
    },
  };
}
