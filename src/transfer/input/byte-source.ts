import type { ReadableFile } from '@/services/files';

import { ImportError } from '../import-error';

/** A picked file or a zip entry. */
export type ByteSource = {
  name: string;
  /** Uncompressed. */
  sizeBytes: number;
  /** Each call starts from the first byte. */
  readChunks(): AsyncGenerator<Uint8Array>;
};

// Reads start small, because format detection rejects most zip entries by their first bytes.
const FIRST_READ_BYTES = 32 * 1024;
const MAX_READ_BYTES = 512 * 1024;

/** Returns exactly byteCount bytes. */
export async function readExactBytes(
  file: ReadableFile,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  const bytes = await file.readBytes(offset, byteCount).catch(() => null);
  if (bytes?.length !== byteCount) {
    throw new ImportError('unreadableFile');
  }
  return bytes;
}

export async function* readByteRange(
  file: ReadableFile,
  startOffset: number,
  endOffset: number,
) {
  let offset = startOffset;
  let readSizeBytes = FIRST_READ_BYTES;
  while (offset < endOffset) {
    const byteCount = Math.min(readSizeBytes, endOffset - offset);
    yield await readExactBytes(file, offset, byteCount);
    offset += byteCount;
    readSizeBytes = Math.min(2 * readSizeBytes, MAX_READ_BYTES);
  }
}

export async function* limitChunkSize(
  chunks: AsyncIterable<Uint8Array>,
  maxBytes: number,
) {
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += maxBytes) {
      yield chunk.subarray(offset, offset + maxBytes);
    }
  }
}

export function createFileSource(file: ReadableFile): ByteSource {
  return {
    name: file.name,
    sizeBytes: file.sizeBytes,
    readChunks: () => readByteRange(file, 0, file.sizeBytes),
  };
}
