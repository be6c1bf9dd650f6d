import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import { exportBackup } from '@/transfer/writers/backup';
import { IncompleteExportError } from '@/transfer/writers/export-file';
import { exportGpx } from '@/transfer/writers/gpx';

import type { NodeHistory } from '../../dev/node/history';
import { TEST_NOW_TS } from '../support/history-context';
import { createExportRecorder } from './support/files';
import { recordDay } from './support/fixtures';
import { openTestHistory } from './support/history';

let history: NodeHistory;

beforeEach(async () => {
  history = await openTestHistory();
  await recordDay(history, 0);
});

test('a shared backup is dated, recorded in the settings and then deleted', async () => {
  const files = createExportRecorder();

  expect(await exportBackup({ ...history, files })).toBe(true);

  expect(files.output).toMatchObject({
    name: 'Yesterway-backup-2026-12-31.json',
    isShared: true,
    isDeleted: true,
  });
  expect(history.settings.getState().lastBackupTs).toBe(TEST_NOW_TS);
});

test('dismissing the share sheet does not count as a backup', async () => {
  const files = createExportRecorder({ share: async () => false });

  expect(await exportBackup({ ...history, files })).toBe(false);

  expect(history.settings.getState().lastBackupTs).toBeNull();
});

test('a file that is shorter than what was written is never offered', async () => {
  const files = createExportRecorder({ close: async () => 100 });

  await expect(exportBackup({ ...history, files })).rejects.toThrow(
    IncompleteExportError,
  );

  expect(files.output).toMatchObject({ isShared: false, isDeleted: true });
});

test('a cancelled export is deleted and never offered', async () => {
  const files = createExportRecorder();
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  expect(await exportBackup({ ...history, files }, options)).toBe(false);

  expect(files.output).toMatchObject({ isShared: false, isDeleted: true });
});

test.each([
  ['Morning walk', 'Morning-walk.gpx'],
  ['../a/b\\c: 50%?#', 'a-b-c-50.gpx'],
  ['朝の散歩 é', '朝の散歩-é.gpx'],
  ['🚶', 'Yesterway.gpx'],
  ['𠮷'.repeat(80), `${'𠮷'.repeat(60)}.gpx`],
])('the name %j gives a safe file name', async (name, expectedFileName) => {
  const files = createExportRecorder();

  await exportGpx({ ...history, files }, { name, window: UNBOUNDED_WINDOW });

  expect(files.output.name).toBe(expectedFileName);
});
