import { Inflate } from 'fflate';

import type { ReadableFile } from '@/services/files';

import { ImportError } from '../import-error';
import { type ByteSource, limitChunkSize, readByteRange } from './byte-source';
import {
  readDataOffset,
  readZipDirectory,
  type ZipEntry,
} from './zip-directory';

const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;

// Location JSON deflates about 25 to 1, so one step yields about 200 KB.
const INFLATE_STEP_BYTES = 8 * 1024;

async function* inflateChunks(chunks: AsyncIterable<Uint8Array>) {
  const output: Uint8Array[] = [];
  const inflater = new Inflate(bytes => output.push(bytes));
  for await (const chunk of limitChunkSize(chunks, INFLATE_STEP_BYTES)) {
    try {
      inflater.push(chunk);
    } catch {
      throw new ImportError('damagedArchive');
    }
    yield* output.splice(0);
  }
}

async function* readEntryChunks(file: ReadableFile, entry: ZipEntry) {
  const offset = await readDataOffset(file, entry);
  const rawChunks = readByteRange(file, offset, offset + entry.compressedBytes);
  const isStored = entry.compressionMethod === METHOD_STORED;

  let byteCount = 0;
  for await (const chunk of isStored ? rawChunks : inflateChunks(rawChunks)) {
    byteCount += chunk.length;
    // The size limit was checked against the declared size.
    if (byteCount > entry.sizeBytes) {
      break;
    }
    yield chunk;
  }
  if (byteCount !== entry.sizeBytes) {
    throw new ImportError('damagedArchive');
  }
}

function isSupportedEntry({ isEncrypted, compressionMethod }: ZipEntry) {
  return (
    !isEncrypted && [METHOD_STORED, METHOD_DEFLATE].includes(compressionMethod)
  );
}

export async function listZipSources(
  file: ReadableFile,
): Promise<ByteSource[]> {
  const entries = await readZipDirectory(file);
  if (!entries.every(isSupportedEntry)) {
    throw new ImportError('unsupportedArchive');
  }
  return entries.map(entry => ({
    name: `${file.name}/${entry.path}`,
    sizeBytes: entry.sizeBytes,
    readChunks: () => readEntryChunks(file, entry),
  }));
}
