import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ImportReport } from '@/lib/import-report';
import type { HistoryContext } from '@/location/history-context';
import { mergeStagedImport } from '@/location/import/merge-import';
import {
  discardStagedImport,
  type StagedImport,
  stageImport,
} from '@/location/import/stage-import';
import type { FileService } from '@/services/files';
import type { SettingsStore } from '@/stores/settings';
import { JobCancelledError } from '@/transfer/job';

import type { JobRunner } from './job-runner';

type ImportState =
  | { step: 'idle' | 'working' }
  | { step: 'preview'; staged: StagedImport }
  | { step: 'done'; report: ImportReport }
  | { step: 'failed'; error: unknown };

type Dependencies = {
  history: HistoryContext;
  settings: SettingsStore;
  files: FileService;
  jobs: JobRunner;
};

/** The steps of one import. It continues when the owner leaves the screen. */
export function createImportSession({
  history,
  settings,
  files,
  jobs,
}: Dependencies) {
  const state = createStore<ImportState>(() => ({ step: 'idle' }));
  const mutex = new Mutex();

  /** Ignored while another step is running. Never rejects. */
  async function runStep(step: (current: ImportState) => Promise<ImportState>) {
    const current = state.getState();
    if (mutex.isLocked()) {
      return;
    }
    const release = await mutex.acquire();
    state.setState({ step: 'working' }, true);
    try {
      state.setState(await step(current), true);
    } catch (error) {
      state.setState(
        error instanceof JobCancelledError
          ? { step: 'idle' }
          : { step: 'failed', error },
        true,
      );
    } finally {
      release();
    }
  }

  return {
    state,

    pickFiles: () =>
      runStep(() =>
        jobs.runJob('read', async controls => {
          try {
            const pickedFiles = await files.pickFiles();
            return pickedFiles.length > 0
              ? {
                  step: 'preview',
                  staged: await stageImport(history, pickedFiles, controls),
                }
              : { step: 'idle' };
          } finally {
            await files.deleteTemporaryFiles();
          }
        }),
      ),

    confirmImport: () =>
      runStep(async current => {
        if (current.step !== 'preview') {
          return current;
        }
        const report = await jobs.runJob('merge', controls =>
          mergeStagedImport(history, settings, current.staged, controls),
        );
        return { step: 'done', report };
      }),

    waitUntilIdle: () => mutex.waitForUnlock(),

    /** Returns to the start, discarding files that were read but not confirmed. */
    resetSession: () =>
      runStep(async current => {
        if (current.step === 'preview') {
          await discardStagedImport(history, current.staged);
        }
        return { step: 'idle' };
      }),
  };
}
