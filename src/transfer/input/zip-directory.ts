// fflate's streaming Unzip learns sizes only after unpacking and buffers the entries
// it skips, so entries are located here. Offsets are from PKWARE's APPNOTE, section 4.3.
import { strFromU8 } from 'fflate';

import type { ReadableFile } from '@/services/files';

import { ImportError } from '../import-error';
import { readExactBytes } from './byte-source';

export type ZipEntry = {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  sizeBytes: number;
  compressedBytes: number;
  headerOffset: number;
};

const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20 };
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 64 * 1024 ** 2;

function assertIntact(condition: boolean) {
  if (!condition) {
    throw new ImportError('damagedArchive');
  }
}

/** Decodes an unsigned little-endian integer. */
function getUint(bytes: Uint8Array, offset: number, byteCount: number) {
  assertIntact(offset >= 0 && offset + byteCount <= bytes.length);
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

function readRecord(file: ReadableFile, offset: number, byteCount: number) {
  assertIntact(offset + byteCount <= file.sizeBytes);
  return readExactBytes(file, offset, byteCount);
}

async function locateDirectory(file: ReadableFile) {
  const tailBytes = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_BYTES,
  );
  const tail = await readRecord(file, file.sizeBytes - tailBytes, tailBytes);
  let endOffset = tail.length - END_RECORD.sizeBytes;
  while (getUint(tail, endOffset, 4) !== END_RECORD.signature) {
    endOffset -= 1;
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  const isZip64 =
    locatorOffset >= 0 &&
    getUint(tail, locatorOffset, 4) === ZIP64_LOCATOR.signature;
  if (!isZip64) {
    return {
      sizeBytes: getUint(tail, endOffset + 12, 4),
      offset: getUint(tail, endOffset + 16, 4),
    };
  }
  const recordOffset = getUint(tail, locatorOffset + 8, 8);
  const record = await readRecord(file, recordOffset, ZIP64_END_RECORD_BYTES);
  return { sizeBytes: getUint(record, 40, 8), offset: getUint(record, 48, 8) };
}

function findZip64Values(extraFields: Uint8Array) {
  let offset = 0;
  while (getUint(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + getUint(extraFields, offset + 2, 2);
  }
  return extraFields.subarray(offset + 4);
}

function parseDirectoryHeader(header: Uint8Array) {
  assertIntact(getUint(header, 0, 4) === DIRECTORY_HEADER.signature);
  const pathEnd = DIRECTORY_HEADER.sizeBytes + getUint(header, 28, 2);
  const extraEnd = pathEnd + getUint(header, 30, 2);

  // Each placeholder takes the next 64-bit value, so the order of calls matters.
  let zip64Index = 0;
  function getWideField(offset: number) {
    const value = getUint(header, offset, 4);
    if (value !== ZIP64_PLACEHOLDER) {
      return value;
    }
    const zip64Values = findZip64Values(header.subarray(pathEnd, extraEnd));
    return getUint(zip64Values, 8 * zip64Index++, 8);
  }

  const entry: ZipEntry = {
    path: strFromU8(header.subarray(DIRECTORY_HEADER.sizeBytes, pathEnd)),
    isEncrypted: getUint(header, 8, 2) % 2 === 1,
    compressionMethod: getUint(header, 10, 2),
    sizeBytes: getWideField(24),
    compressedBytes: getWideField(20),
    headerOffset: getWideField(42),
  };
  return { entry, headerBytes: extraEnd + getUint(header, 32, 2) };
}

export async function isZipFile(file: ReadableFile): Promise<boolean> {
  if (file.sizeBytes < 4) {
    return false;
  }
  const signature = getUint(await readRecord(file, 0, 4), 0, 4);
  return [LOCAL_HEADER.signature, END_RECORD.signature].includes(signature);
}

export async function readZipDirectory(file: ReadableFile) {
  const { offset, sizeBytes } = await locateDirectory(file);
  assertIntact(sizeBytes <= MAX_DIRECTORY_BYTES);
  let directory = await readRecord(file, offset, sizeBytes);

  const entries: ZipEntry[] = [];
  while (directory.length > 0) {
    const { entry, headerBytes } = parseDirectoryHeader(directory);
    entries.push(entry);
    directory = directory.subarray(headerBytes);
  }
  return entries;
}

export async function readDataOffset(file: ReadableFile, entry: ZipEntry) {
  const { signature, sizeBytes } = LOCAL_HEADER;
  const header = await readRecord(file, entry.headerOffset, sizeBytes);
  assertIntact(getUint(header, 0, 4) === signature);
  const variableBytes = getUint(header, 26, 2) + getUint(header, 28, 2);
  const dataOffset = entry.headerOffset + sizeBytes + variableBytes;
  assertIntact(dataOffset + entry.compressedBytes <= file.sizeBytes);
  return dataOffset;
}
