// The jobs that fault tests interrupt. Also runs as a child process, so it cannot use Jest.
import { deleteHistory } from '@/location/delete-history';
import { mergeStagedImport } from '@/location/import/merge-import';
import { stageImport } from '@/location/import/stage-import';
import { rebuildStays } from '@/location/rebuild-stays';
import { recordFixes } from '@/location/record-fixes';

import type { NodeHistory } from '../../dev/node/history';
import { createFix, getTs } from '../support/fixes';
import { createFile } from '../transfer/support/files';

/** Every hour has a 20-minute stay and a walk. No fix is dropped or collapsed. */
function createCommuteFixes(firstIndex: number, fixCount: number) {
  return Array.from({ length: fixCount }, (_, offset) => {
    const index = firstIndex + offset;
    const phase = index % 120;
    const northM =
      phase < 40 ? (phase % 2) * 20 : 100 * Math.min(phase - 39, 120.5 - phase);
    return createFix(index * 30, northM);
  });
}

export const INITIAL_FIXES = createCommuteFixes(1000, 2300);
export const LIVE_FIXES = createCommuteFixes(3300, 90);
export const DELETION_RANGE = { startTs: 0, beforeTs: getTs(3130 * 30) };

export const JOBS = {
  recording: (history: NodeHistory) => recordFixes(history, LIVE_FIXES),

  async rebuild(history: NodeHistory) {
    await history.settings.updateState({ stayRadiusM: 250 });
    await rebuildStays(history);
  },

  deletion: (history: NodeHistory) => deleteHistory(history, DELETION_RANGE),

  async import(history: NodeHistory) {
    const rows = createCommuteFixes(0, 1100).map(fix => [
      fix.timestamp,
      fix.lat,
      fix.lon,
    ]);
    const staged = await stageImport(history, [
      createFile(['time,lat,lon', ...rows].join('\n')),
    ]);
    await mergeStagedImport(history, history.settings, staged);
  },
};
