import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { startAddressBackfill } from '@/lookups/address-backfill';
import { recoverInterruptedJobs } from '@/runtime/recovery';

import { startQueryInvalidation } from './query-client';
import { showToastMessage } from './toasts';
import { useRecorderState } from './use-recorder';
import { useRuntime } from './use-runtime';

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
    recoverInterruptedJobs(runtime).then(
      ({ wasImportUndone }) => {
        if (wasImportUndone) {
          showToastMessage('error', i18n.t('importing.interrupted'));
        }
      },
      () => showToastMessage('error', i18n.t('errors.recovery')),
    );
  }, [runtime]);

  useEffect(() => {
    if (hasUnseenRevocation) {
      showToastMessage('error', i18n.t('map.revoked'));
      recorder.acknowledgeRevocation();
    }
  }, [hasUnseenRevocation, recorder]);
}
