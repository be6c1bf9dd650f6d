import { useEffect } from 'react';
import { useStore } from 'zustand';

import { i18n } from '@/i18n/i18n';
import { readLastImport, undoLastImport } from '@/location/import/undo-import';
import { ImportError } from '@/transfer/import-error';

import { useAction } from './use-action';
import { useDatabaseQuery } from './use-database-query';
import { useRuntime } from './use-runtime';

export function getImportErrorMessage(error: unknown): string {
  return error instanceof ImportError
    ? i18n.t(`importErrors.${error.code}`, {
        fileName: '',
        example: '',
        ...error.values,
      })
    : i18n.t('importing.unexpectedError');
}

/** Leaving the screen discards an unconfirmed import; a running one continues. */
export function useImportSession() {
  const { importSession } = useRuntime();
  useEffect(
    () => () => {
      void importSession.resetSession();
    },
    [importSession],
  );
  return { ...importSession, state: useStore(importSession.state) };
}

export function useLastImport() {
  return useDatabaseQuery({
    key: ['last-import'],
    topics: ['imports'],
    read: readLastImport,
  }).data;
}

export function useUndoImport(onSuccess: () => void) {
  const { jobs, history, settings, importSession } = useRuntime();
  return useAction(
    async (id: number) => {
      await importSession.resetSession();
      await jobs.runJob('undo', ({ onProgress }) =>
        undoLastImport(history, settings, id, onProgress),
      );
    },
    { onSuccess },
  );
}
