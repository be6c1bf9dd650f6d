import { strToU8 } from 'fflate';

import type { ExportFile, FileService } from '@/services/files';

import {
  createProgressReporter,
  JobCancelledError,
  type JobOptions,
} from '../job';

export type ExportService = Pick<FileService, 'createExportFile'>;

/** fraction is the progress once text is written. */
export type ExportChunk = { text: string; fraction: number };

type ExportContent = {
  /** Any text; it is made safe for a file name. */
  title: string;
  extension: string;
  mimeType: string;
  chunks: AsyncIterable<ExportChunk>;
};

/** iOS reports success for writes that failed, typically because storage is full. */
export class IncompleteExportError extends Error {
  constructor(sizeBytes: number, expectedBytes: number) {
    super(`Export file has ${sizeBytes} bytes; expected ${expectedBytes}`);
  }
}

// At four bytes a code point, this stays within the 255 bytes of a file name.
const MAX_TITLE_CODE_POINTS = 60;

/** Keeps letters and digits of any script, so the name is safe in a path and in a URL. */
function createFileName(title: string, extension: string) {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Yesterway'];
  const codePoints = Array.from(words.join('-'));
  return `${codePoints.slice(0, MAX_TITLE_CODE_POINTS).join('')}.${extension}`;
}

async function writeChunks(
  file: ExportFile,
  chunks: AsyncIterable<ExportChunk>,
  options: JobOptions,
) {
  const reportProgress = createProgressReporter(options);
  let expectedBytes = 0;
  for await (const { text, fraction } of chunks) {
    await file.appendText(text);
    expectedBytes += strToU8(text).length;
    await reportProgress(fraction);
  }
  const sizeBytes = await file.close();
  if (sizeBytes !== expectedBytes) {
    throw new IncompleteExportError(sizeBytes, expectedBytes);
  }
}

/** Streams content to a file and opens the share sheet. Resolves to false if the owner cancels either. */
export async function writeAndShareFile(
  files: ExportService,
  { title, extension, mimeType, chunks }: ExportContent,
  options: JobOptions = {},
): Promise<boolean> {
  const fileName = createFileName(title, extension);
  const file = await files.createExportFile(fileName, mimeType);
  try {
    await writeChunks(file, chunks, options);
    return await file.share();
  } catch (error) {
    if (error instanceof JobCancelledError) {
      return false;
    }
    throw error;
  } finally {
    await file.delete();
  }
}
