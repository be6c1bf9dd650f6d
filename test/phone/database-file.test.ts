import { existsSync, mkdirSync } from 'node:fs';
import type * as Keychain from 'react-native-keychain';

import { openAppDatabase } from '@/db/database';
import {
  createPhoneDatabaseFile,
  type DatabaseLibraries,
} from '@/services/phone/database-file';

import { openNodeConnection } from '../../dev/node/sqlite-connection';
import { createFileSystemStandIn } from './stand-ins/file-system';

// The library cannot be imported without its native module.
const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
} as typeof Keychain.ACCESSIBLE;
const STORAGE_TYPE = {
  AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
} as typeof Keychain.STORAGE_TYPE;

function createKeychainStandIn() {
  const items = new Map<
    string,
    { password: string; options: Keychain.SetOptions }
  >();
  const storage = STORAGE_TYPE.AES_GCM_NO_AUTH;
  const keychain: DatabaseLibraries['keychain'] = {
    ACCESSIBLE,
    STORAGE_TYPE,
    async getGenericPassword({ service = '' } = {}) {
      const item = items.get(service);
      return item
        ? { service, storage, username: '', password: item.password }
        : false;
    },
    async setGenericPassword(_username, password, options = {}) {
      const { service = '' } = options;
      items.set(service, { password, options });
      return { service, storage };
    },
    resetGenericPassword: async ({ service = '' } = {}) =>
      items.delete(service),
  };
  return { keychain, keychainItems: items };
}

/** op-sqlite on real, unencrypted SQLite files. Records the path and key of each call to open. */
function createSqliteStandIn() {
  const openCalls: { path: string; encryptionKey?: string }[] = [];
  const sqlite: DatabaseLibraries['sqlite'] = {
    isSQLCipher: () => true,
    open({ name, location = '', encryptionKey }) {
      const path = `${location}/${name}`;
      openCalls.push({ path, encryptionKey });
      mkdirSync(location, { recursive: true });
      const connection = openNodeConnection(path);
      return {
        executeRaw: async (sql, params) => ({
          rawRows: await connection.execute(sql, params as []),
          columnNames: [],
          rowsAffected: 0,
        }),
        closeAsync: connection.close,
      };
    },
  };
  return { sqlite, openCalls };
}

function createPhone() {
  const libraries = {
    ...createKeychainStandIn(),
    ...createSqliteStandIn(),
    crypto,
    blobUtil: {
      fs: createFileSystemStandIn(),
      ios: { excludeFromBackupKey: jest.fn() },
    },
    platform: { OS: 'ios' as const },
  };
  const file = createPhoneDatabaseFile(libraries);
  const openDatabase = async () => openAppDatabase(await file.openConnection());
  const launchApp = async () => (await openDatabase()).close();
  return { ...libraries, file, openDatabase, launchApp };
}

test('opens the database with the same 256-bit key at every launch', async () => {
  const { launchApp, openCalls } = createPhone();
  await launchApp();
  await launchApp();

  expect(openCalls[0]?.encryptionKey).toMatch(/^x'[0-9a-f]{64}'$/);
  expect(openCalls[1]).toEqual(openCalls[0]);
});

test('stores the key so that a locked background launch can read it', async () => {
  const { launchApp, keychainItems } = createPhone();
  await launchApp();

  expect([...keychainItems.values()]).toMatchObject([
    {
      options: {
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      },
    },
  ]);
});

test('refuses to open a database without SQLCipher', async () => {
  const { launchApp, sqlite, openCalls } = createPhone();
  sqlite.isSQLCipher = () => false;

  await expect(launchApp()).rejects.toThrow('SQLCipher');
  expect(openCalls).toEqual([]);
});

test('keeps the key through a launch with a locked keychain', async () => {
  const { launchApp, keychain, openCalls } = createPhone();
  await launchApp();
  jest
    .spyOn(keychain, 'getGenericPassword')
    .mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(launchApp()).rejects.toThrow('not allowed');
  await launchApp();

  expect(openCalls).toEqual([openCalls[0], openCalls[0]]);
});

test('creates no key for an existing database', async () => {
  const { launchApp, keychainItems } = createPhone();
  await launchApp();
  keychainItems.clear();

  await expect(launchApp()).rejects.toThrow('no key');
  expect(keychainItems.size).toBe(0);
});

test('creates no database if its key cannot be stored', async () => {
  const { launchApp, keychain, openCalls } = createPhone();
  keychain.setGenericPassword = async () => false;

  await expect(launchApp()).rejects.toThrow('did not store');
  expect(openCalls).toEqual([]);
});

test('excludes the database from iCloud backups', async () => {
  const { launchApp, blobUtil, openCalls } = createPhone();
  await launchApp();

  const [excludedDirectory] = blobUtil.ios.excludeFromBackupKey.mock.calls[0];
  expect(openCalls[0]?.path).toContain(`${excludedDirectory}/`);
});

test("rolls back the app's own transactions", async () => {
  const database = await createPhone().openDatabase();
  const failedTransaction = database.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO engine_state VALUES (?, ?)', [
      'key',
      '{}',
    ]);
    throw new Error('Interrupted');
  });

  await expect(failedTransaction).rejects.toThrow('Interrupted');
  expect(await database.execute('SELECT count(*) FROM engine_state')).toEqual([
    [0],
  ]);
  await database.close();
});

describe('after archiving', () => {
  async function createPhoneWithArchive() {
    const phone = createPhone();
    await phone.launchApp();
    await phone.file.archiveFile();
    await phone.launchApp();
    return phone;
  }

  test('a new database opens with a new key', async () => {
    const [archived, current] = (await createPhoneWithArchive()).openCalls;

    expect(current?.path).not.toBe(archived?.path);
    expect(current?.encryptionKey).not.toBe(archived?.encryptionKey);
  });

  test('the old file and its key remain', async () => {
    const { openCalls, keychainItems } = await createPhoneWithArchive();

    expect(openCalls.map(({ path }) => existsSync(path))).toEqual([true, true]);
    expect(keychainItems.size).toBe(2);
  });

  test('deleteArchivedFiles deletes only the old file and its key', async () => {
    const { file, openCalls, keychainItems } = await createPhoneWithArchive();
    await file.deleteArchivedFiles();

    expect(openCalls.map(({ path }) => existsSync(path))).toEqual([
      false,
      true,
    ]);
    expect([...keychainItems.keys()]).toEqual(['app.yesterway.database.2']);
  });
});
