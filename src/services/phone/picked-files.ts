import { fromBase64 } from '@exodus/bytes/base64.js';
import type * as DocumentPicker from '@react-native-documents/picker';
import type { Dirs, FS } from 'react-native-blob-util';

import type { ReadableFile } from '@/services/files';

type PickedDocument = Pick<
  DocumentPicker.DocumentPickerResponse,
  'name' | 'uri'
>;

export type PickerLibraries = {
  picker: Pick<
    typeof DocumentPicker,
    'errorCodes' | 'isErrorWithCode' | 'keepLocalCopy'
  > & {
    pick(
      options: DocumentPicker.DocumentPickerOptions,
    ): Promise<PickedDocument[]>;
  };
  fs: Pick<FS, 'exists' | 'ls' | 'readFile' | 'slice' | 'stat' | 'unlink'> & {
    dirs: Pick<Dirs, 'CacheDir'>;
  };
};

/** The picker puts each copy in a cache directory with a random name; this name identifies them. */
const COPY_FILE_NAME = 'picked-file';

/** blob-util's readStream has no seek or back-pressure, so a range is read through a slice file. */
async function readRange(
  fs: PickerLibraries['fs'],
  path: string,
  start: number,
  end: number,
): Promise<Uint8Array> {
  if (end <= start) {
    return new Uint8Array(0);
  }
  const slicePath = `${path}.${start}-${end}`;
  await fs.slice(path, slicePath, start, end);
  const bytes = fromBase64(await fs.readFile(slicePath, 'base64'));
  await fs.unlink(slicePath);
  // On iOS, slice reports success even when the disk is full.
  if (bytes.length !== end - start) {
    throw new Error(
      `Read ${bytes.length} of ${end - start} bytes at offset ${start}`,
    );
  }
  return bytes;
}

async function openLocalCopy(
  { picker, fs }: PickerLibraries,
  { name, uri }: PickedDocument,
): Promise<ReadableFile> {
  const [copy] = await picker.keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  const { size } = await fs.stat(path);
  return {
    name: name ?? COPY_FILE_NAME,
    sizeBytes: size,
    readBytes: (offset, byteCount) =>
      readRange(fs, path, offset, Math.min(size, offset + byteCount)),
  };
}

export async function pickLocalCopies(
  libraries: PickerLibraries,
): Promise<ReadableFile[]> {
  const { picker } = libraries;
  try {
    // No type filter: GPX has no type that every provider knows.
    const documents = await picker.pick({ allowMultiSelection: true });
    return await Promise.all(
      documents.map(document => openLocalCopy(libraries, document)),
    );
  } catch (error) {
    if (
      picker.isErrorWithCode(error) &&
      error.code === picker.errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

export async function deleteLocalCopies({ fs }: PickerLibraries) {
  for (const name of await fs.ls(fs.dirs.CacheDir)) {
    const directory = `${fs.dirs.CacheDir}/${name}`;
    if (await fs.exists(`${directory}/${COPY_FILE_NAME}`)) {
      await fs.unlink(directory);
    }
  }
}
