import type { Platform } from 'react-native';
import type { Dirs, FS } from 'react-native-blob-util';
import type Share from 'react-native-share';

import type { ExportFile } from '@/services/files';

export type ExportLibraries = {
  share: Pick<typeof Share, 'open'>;
  fs: Pick<FS, 'appendFile' | 'exists' | 'stat' | 'unlink' | 'writeFile'> & {
    dirs: Pick<Dirs, 'CacheDir'>;
  };
  platform: Pick<Platform, 'OS'>;
};

/** On Android, react-native-share can serve files only from the cache directory. */
function getExportDirectory(fs: ExportLibraries['fs']) {
  return `${fs.dirs.CacheDir}/exports`;
}

async function deleteIfPresent(fs: ExportLibraries['fs'], path: string) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export async function createShareableFile(
  { share, fs, platform }: ExportLibraries,
  name: string,
  mimeType: string,
): Promise<ExportFile> {
  const path = `${getExportDirectory(fs)}/${name}`;
  let mayReceiverBeReading = false;
  await fs.writeFile(path, '', 'utf8');
  return {
    // Unlike writeStream on iOS, appendFile reports a failed write.
    async appendText(text) {
      await fs.appendFile(path, text, 'utf8');
    },

    close: async () => (await fs.stat(path)).size,

    async share() {
      const { success } = await share.open({
        url: `file://${getExportDirectory(fs)}/${encodeURIComponent(name)}`,
        type: mimeType,
        failOnCancel: false,
      });
      // Android resolves as soon as the owner chooses an app, before that app reads the file.
      mayReceiverBeReading = success && platform.OS === 'android';
      return success;
    },

    async delete() {
      if (!mayReceiverBeReading) {
        await deleteIfPresent(fs, path);
      }
    },
  };
}

export function deleteShareableFiles({ fs }: ExportLibraries): Promise<void> {
  return deleteIfPresent(fs, getExportDirectory(fs));
}
