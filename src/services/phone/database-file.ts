// Each database has a numbered directory, its generation, and its own key. The
// highest generation is the current one, so archiving only adds a directory and
// never touches the unreadable file or its key.
import type { DB, open } from '@op-engineering/op-sqlite';
import type { Platform } from 'react-native';
import type { Dirs, FS, IOSApi } from 'react-native-blob-util';

import type { DatabaseFile, SqlValue } from '@/services/sql-connection';

import {
  createDatabaseKey,
  deleteDatabaseKey,
  type KeyLibraries,
  readDatabaseKey,
} from './database-key';

export type DatabaseLibraries = KeyLibraries & {
  sqlite: {
    isSQLCipher(): boolean;
    open(
      ...args: Parameters<typeof open>
    ): Pick<DB, 'closeAsync' | 'executeRaw'>;
  };
  blobUtil: {
    fs: Pick<FS, 'exists' | 'ls' | 'mkdir' | 'unlink'> & {
      dirs: Pick<Dirs, 'DocumentDir'>;
    };
    ios: Pick<IOSApi, 'excludeFromBackupKey'>;
  };
  platform: Pick<Platform, 'OS'>;
};

const DATABASE_FILE_NAME = 'history.db';

export function createPhoneDatabaseFile(
  libraries: DatabaseLibraries,
): DatabaseFile {
  const { sqlite, blobUtil, platform } = libraries;
  const { fs } = blobUtil;
  const rootDirectory = `${fs.dirs.DocumentDir}/databases`;
  const getDirectory = (generation: number) => `${rootDirectory}/${generation}`;

  async function listGenerations() {
    if (!(await fs.exists(rootDirectory))) {
      await fs.mkdir(rootDirectory);
    }
    const names = await fs.ls(rootDirectory);
    const [current = 1, ...archived] = names
      .map(Number)
      .filter(Number.isInteger)
      .sort((a, b) => b - a);
    return { current, archived };
  }

  async function loadKey(generation: number) {
    const storedKey = await readDatabaseKey(libraries, generation);
    if (storedKey) {
      return storedKey;
    }
    if (await fs.exists(`${getDirectory(generation)}/${DATABASE_FILE_NAME}`)) {
      throw new Error(`Database ${generation} has no key in the keychain`);
    }
    return createDatabaseKey(libraries, generation);
  }

  return {
    async openConnection() {
      // Without SQLCipher, op-sqlite ignores encryptionKey and writes plain text.
      if (!sqlite.isSQLCipher()) {
        throw new Error('op-sqlite was built without SQLCipher');
      }
      const { current } = await listGenerations();
      // Android's exclusion is in data_extraction_rules.xml.
      if (platform.OS === 'ios') {
        await blobUtil.ios.excludeFromBackupKey(rootDirectory);
      }
      const database = sqlite.open({
        name: DATABASE_FILE_NAME,
        location: getDirectory(current),
        // SQLCipher's raw-key syntax skips a slow derivation that a random key does not need.
        encryptionKey: `x'${await loadKey(current)}'`,
      });
      return {
        // executeRaw bypasses op-sqlite's transaction queue, so the app's own BEGIN and COMMIT apply.
        async execute(sql, params = []) {
          const { rawRows } = await database.executeRaw(sql, params);
          // The schema has no blob columns.
          return rawRows as SqlValue[][];
        },
        close: () => database.closeAsync(),
      };
    },

    async archiveFile() {
      const { current } = await listGenerations();
      await fs.mkdir(getDirectory(current + 1));
    },

    async deleteArchivedFiles() {
      const { archived } = await listGenerations();
      for (const generation of archived) {
        await fs.unlink(getDirectory(generation));
        await deleteDatabaseKey(libraries, generation);
      }
    },
  };
}
