import { existsSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import {
  createShareableFile,
  deleteShareableFiles,
  type ExportLibraries,
} from '@/services/phone/export-files';
import {
  deleteLocalCopies,
  type PickerLibraries,
  pickLocalCopies,
} from '@/services/phone/picked-files';

import { createFileSystemStandIn } from './stand-ins/file-system';

describe('a picked file', () => {
  const CONTENT = Uint8Array.of(0, 1, 2, 253, 254, 255);

  function createPickerLibraries(): PickerLibraries {
    const fs = createFileSystemStandIn();
    return {
      fs,
      picker: {
        errorCodes: {
          OPERATION_CANCELED: 'OPERATION_CANCELED',
          IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
          UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
          NULL_PRESENTER: 'NULL_PRESENTER',
        },
        isErrorWithCode: (error): error is Error & { code: string } =>
          'code' in error,
        pick: async () => [
          { name: 'My walk.gpx', uri: 'content://documents/1' },
        ],
        async keepLocalCopy({ files: [{ uri, fileName }] }) {
          const path = `${mkdtempSync(`${fs.dirs.CacheDir}/`)}/${fileName}`;
          writeFileSync(path, CONTENT);
          return [
            {
              status: 'success',
              sourceUri: uri,
              localUri: pathToFileURL(path).href,
            },
          ];
        },
      },
    };
  }

  test('has its original name and size', async () => {
    expect(await pickLocalCopies(createPickerLibraries())).toMatchObject([
      { name: 'My walk.gpx', sizeBytes: 6 },
    ]);
  });

  test.each([
    { offset: 2, byteCount: 2, expected: [2, 253] },
    { offset: 4, byteCount: 100, expected: [254, 255] },
    { offset: 6, byteCount: 100, expected: [] },
  ])(
    'reads $byteCount bytes at offset $offset as $expected',
    async ({ offset, byteCount, expected }) => {
      const [file] = await pickLocalCopies(createPickerLibraries());

      expect([...(await file!.readBytes(offset, byteCount))]).toEqual(expected);
    },
  );

  test('rejects a truncated read instead of reporting the end of the file', async () => {
    const libraries = createPickerLibraries();
    const { slice } = libraries.fs;
    libraries.fs.slice = (source, destination, start) =>
      slice(source, destination, start, start + 1);
    const [file] = await pickLocalCopies(libraries);

    await expect(file!.readBytes(0, 4)).rejects.toThrow('Read 1 of 4 bytes');
  });

  test('is absent if the owner cancels', async () => {
    const libraries = createPickerLibraries();
    libraries.picker.pick = () =>
      Promise.reject({ code: 'OPERATION_CANCELED' });

    expect(await pickLocalCopies(libraries)).toEqual([]);
  });

  test('rejects if the picker resolves with a failed copy', async () => {
    const libraries = createPickerLibraries();
    libraries.picker.keepLocalCopy = async () => [
      { status: 'error', sourceUri: '', copyError: 'No space left' },
    ];

    await expect(pickLocalCopies(libraries)).rejects.toThrow('No space left');
  });

  test('is deleted without touching the rest of the cache', async () => {
    const libraries = createPickerLibraries();
    const { fs } = libraries;
    writeFileSync(`${fs.dirs.CacheDir}/tiles`, '');
    await pickLocalCopies(libraries);
    await deleteLocalCopies(libraries);

    expect(await fs.ls(fs.dirs.CacheDir)).toEqual(['tiles']);
  });
});

describe('an export file', () => {
  async function shareExport(OS: 'android' | 'ios', success: boolean) {
    let sharedPath = '';
    const libraries: ExportLibraries = {
      fs: createFileSystemStandIn(),
      platform: { OS },
      share: {
        async open({ url = '', failOnCancel = true }) {
          sharedPath = fileURLToPath(url);
          if (!success && failOnCancel) {
            throw new Error('User did not share');
          }
          return { success, message: '' };
        },
      },
    };
    const file = await createShareableFile(
      libraries,
      'Walk #2.gpx',
      'application/gpx+xml',
    );
    await file.appendText('東京');
    await file.appendText(' walk');
    const sizeBytes = await file.close();
    const isShared = await file.share();
    return { libraries, file, sharedPath, sizeBytes, isShared };
  }

  test('shares the appended text as UTF-8', async () => {
    const { sharedPath, sizeBytes } = await shareExport('ios', true);

    expect(readFileSync(sharedPath, 'utf8')).toBe('東京 walk');
    expect(sizeBytes).toBe(11);
  });

  test('is not shared if the owner cancels', async () => {
    expect(await shareExport('ios', false)).toMatchObject({ isShared: false });
  });

  test.each([
    ['ios', true],
    ['android', false],
  ] as const)(
    'is deleted at once on %s when success is %s',
    async (OS, success) => {
      const { file, sharedPath } = await shareExport(OS, success);
      await file.delete();

      expect(existsSync(sharedPath)).toBe(false);
    },
  );

  test('remains for the receiving Android app until the next clean-up', async () => {
    const { libraries, file, sharedPath } = await shareExport('android', true);
    await file.delete();
    expect(existsSync(sharedPath)).toBe(true);

    await deleteShareableFiles(libraries);
    expect(existsSync(sharedPath)).toBe(false);
  });
});
