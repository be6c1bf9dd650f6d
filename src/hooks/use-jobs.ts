import { useStore } from 'zustand';

import { rebuildStays } from '@/location/rebuild-stays';
import type { Settings } from '@/stores/settings';

import { showWriteError } from './toasts';
import { useRuntime } from './use-runtime';

export function useActiveJob() {
  const { jobs } = useRuntime();
  return { ...useStore(jobs.state), cancelJob: jobs.cancelJob };
}

export function useChangeStayThresholds() {
  const { settings, jobs, history } = useRuntime();
  return (
    changes: Partial<Pick<Settings, 'stayRadiusM' | 'stayMinMinutes'>>,
  ) => {
    settings
      .updateState(changes)
      .then(() =>
        jobs.runJob('rebuild', ({ onProgress }) =>
          rebuildStays(history, onProgress),
        ),
      )
      .catch(showWriteError);
  };
}
