// Finds the readable files among those picked and those inside picked zips.
import type { ReadableFile } from '@/services/files';

import { attachFileName, ImportError } from '../import-error';
import { type ByteSource, createFileSource } from '../input/byte-source';
import { createTextBuffer } from '../input/text-buffer';
import { isZipFile } from '../input/zip-directory';
import { listZipSources } from '../input/zip-sources';
import type { ProgressReporter } from '../job';
import { MAX_UNPACKED_BYTES } from '../limits';
import { detectFormat } from '../readers/detect-format';
import type { FileFormat } from '../readers/reader';

export type InputFile = ByteSource & {
  format: FileFormat;
  isZipEntry: boolean;
};

export function sumSizeBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

function detectSourceFormat(source: ByteSource) {
  return detectFormat(() => createTextBuffer(source.readChunks()));
}

/** A Takeout zip also holds photos, pages and other products' data, which are ignored. */
async function recognizeZipEntries(
  entries: ByteSource[],
  reportProgress: ProgressReporter,
) {
  const inputFiles: InputFile[] = [];
  for (const entry of entries) {
    await reportProgress(0);
    try {
      const format = await detectSourceFormat(entry);
      inputFiles.push({ ...entry, format, isZipEntry: true });
    } catch (error) {
      const isForeignEntry =
        error instanceof ImportError &&
        error.code !== 'damagedArchive' &&
        error.code !== 'unreadableFile';
      if (!isForeignEntry) {
        throw error;
      }
    }
  }
  return inputFiles;
}

/** Reads only the start of each file, so a wrong or oversized pick is refused quickly. */
export async function listInputFiles(
  pickedFiles: ReadableFile[],
  reportProgress: ProgressReporter,
): Promise<InputFile[]> {
  let unpackedBytes = 0;

  function countUnpackedBytes(sources: ByteSource[]) {
    unpackedBytes += sumSizeBytes(sources);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new ImportError('tooLarge');
    }
  }

  async function expandPickedFile(file: ReadableFile): Promise<InputFile[]> {
    if (await isZipFile(file)) {
      const entries = await listZipSources(file);
      countUnpackedBytes(entries);
      return recognizeZipEntries(entries, reportProgress);
    }
    const source = createFileSource(file);
    countUnpackedBytes([source]);
    const format = await detectSourceFormat(source);
    return [{ ...source, format, isZipEntry: false }];
  }

  const expandedFiles: InputFile[][] = [];
  for (const file of pickedFiles) {
    await reportProgress(0);
    expandedFiles.push(await attachFileName(file.name, expandPickedFile(file)));
  }
  const inputFiles = expandedFiles.flat();
  if (inputFiles.length === 0) {
    throw new ImportError('emptyArchive', { fileName: pickedFiles[0]?.name });
  }
  return inputFiles;
}
