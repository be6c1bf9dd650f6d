import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { SqlSession } from '@/db/database';
import type { JobOptions } from '@/transfer/job';

export type JobKind =
  'recover' | 'rebuild' | 'delete' | 'read' | 'merge' | 'undo' | 'export';

export type JobControls = Required<JobOptions>;

export type JobRunner = ReturnType<typeof createJobRunner>;

/** Runs long jobs one at a time, with progress that outlives the screen that started them. */
export function createJobRunner(database: SqlSession) {
  const mutex = new Mutex();
  const state = createStore<{ kind: JobKind | null; percent: number }>(() => ({
    kind: null,
    percent: 0,
  }));
  let controller = new AbortController();

  // A timer would also yield, but Android pauses timers when the screen turns off.
  const yieldToEventLoop = () => database.execute('SELECT 1');

  function onProgress(fraction: number) {
    const percent = Math.floor(fraction * 100);
    if (percent !== state.getState().percent) {
      state.setState({ percent });
    }
  }

  return {
    state,

    runJob<Result>(
      kind: JobKind,
      job: (controls: JobControls) => Promise<Result>,
    ) {
      return mutex.runExclusive(async () => {
        controller = new AbortController();
        state.setState({ kind, percent: 0 });
        try {
          return await job({
            signal: controller.signal,
            onProgress,
            yieldToEventLoop,
          });
        } finally {
          state.setState({ kind: null });
        }
      });
    },

    cancelJob: () => controller.abort(),
  };
}
