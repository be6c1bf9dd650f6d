import { searchStays, summarizeStays } from '@/db/stay-search';
import { i18n } from '@/i18n/i18n';
import type { StayCriteria } from '@/lib/stays/stay-filter';
import type { TimeWindow } from '@/lib/time/time-window';
import type { JobControls } from '@/runtime/job-runner';
import { exportBackup } from '@/transfer/writers/backup';
import { exportGpx } from '@/transfer/writers/gpx';
import { exportStaysCsv } from '@/transfer/writers/stays-csv';

import { showToastMessage } from './toasts';
import { useAction } from './use-action';
import { useRuntime } from './use-runtime';

const CSV_PAGE_SIZE = 200;

function useExportJob<Input = void>(
  writeFile: (controls: JobControls, input: Input) => Promise<unknown>,
) {
  const { jobs } = useRuntime();
  return useAction(
    (input: Input) =>
      jobs.runJob('export', controls => writeFile(controls, input)),
    {
      onError: () => showToastMessage('error', i18n.t('errors.export')),
    },
  );
}

export function useExportBackup() {
  const { database, settings, services } = useRuntime();
  const { clock, files } = services;
  return useExportJob(controls =>
    exportBackup({ database, clock, settings, files }, controls),
  );
}

export function useExportGpx() {
  const { database, services } = useRuntime();
  return useExportJob((controls, track: { window: TimeWindow; name: string }) =>
    exportGpx({ database, files: services.files }, track, controls),
  );
}

export function useExportStaysCsv() {
  const { database, services } = useRuntime();
  return useExportJob(async (controls, criteria: StayCriteria) => {
    const { stayCount } = await summarizeStays(database, criteria);
    const { addressQuery, dates } = criteria;
    return exportStaysCsv(
      services.files,
      {
        name: [
          i18n.t('stays.title'),
          addressQuery,
          dates?.firstDay,
          dates?.lastDay,
        ].join(' '),
        labels: i18n.t('stays.csv', { returnObjects: true }),
        stayCount,
        readPage: lastStay =>
          searchStays(database, criteria, lastStay, CSV_PAGE_SIZE),
      },
      controls,
    );
  });
}
