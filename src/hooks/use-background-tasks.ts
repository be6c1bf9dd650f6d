import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { recoverInterruptedJobs } from '@/location/recovery';
import { startAddressBackfill } from '@/lookups/address-backfill';
import type { Runtime } from '@/runtime/runtime';

import { startQueryInvalidation } from './query-client';
import { showToastMessage } from './toasts';
import { useRecorderState } from './use-recorder';
import { useRuntime } from './use-runtime';

function runLaunchRecovery({ jobs, history, settings, services }: Runtime) {
  return jobs.runJob('recover', async ({ onProgress }) => {
    await services.files.deleteTemporaryFiles();
    const { wasImportUndone } = await recoverInterruptedJobs(
      history,
      settings,
      onProgress,
    );
    if (wasImportUndone) {
      showToastMessage('error', i18n.t('importing.interrupted'));
    }
  });
}

/** Everything that runs for as long as the screens are mounted. */
export function useBackgroundTasks() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const hasUnseenRevocation = useRecorderState('hasUnseenRevocation');
  const { recorder } = runtime;

  useEffect(
    () => startQueryInvalidation(runtime, queryClient),
    [runtime, queryClient],
  );
  useEffect(() => recorder.start(), [recorder]);
  useEffect(() => startAddressBackfill(runtime), [runtime]);

  useEffect(() => {
    runLaunchRecovery(runtime).catch(() =>
      showToastMessage('error', i18n.t('errors.recovery')),
    );
  }, [runtime]);

  useEffect(() => {
    if (hasUnseenRevocation) {
      showToastMessage('error', i18n.t('map.revoked'));
      recorder.acknowledgeRevocation();
    }
  }, [hasUnseenRevocation, recorder]);
}
