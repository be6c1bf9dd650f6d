import { openAppDatabase } from '@/db/database';
import type { HistoryContext } from '@/location/history-context';
import { createRecorder } from '@/location/recorder/recorder';
import { createAddressResolver } from '@/lookups/address-resolver';
import { createLookupClient } from '@/lookups/lookup-client';
import type { Services } from '@/services/services';
import { loadSettingsStore, selectStayThresholds } from '@/stores/settings';
import { loadStayFilterStore } from '@/stores/stay-filter';

import { createImportSession } from './import-session';
import { createJobRunner, type JobKind } from './job-runner';

const HISTORY_EDITING_JOBS: JobKind[] = ['delete', 'merge', 'undo'];

/** The app without its screens. */
export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

async function createRuntime(services: Services) {
  const { clock, keyValueStorage, positionSource, isForeground } = services;
  const settings = await loadSettingsStore(keyValueStorage);
  const stayFilter = await loadStayFilterStore(keyValueStorage);
  const database = await openAppDatabase(
    await services.databaseFile.openConnection(),
  );
  const history: HistoryContext = {
    database,
    clock,
    getStayThresholds: () => selectStayThresholds(settings.getState()),
  };
  const lookups = createLookupClient(services, settings);
  const recorder = createRecorder({
    history,
    settings,
    positionSource,
    isForeground,
  });
  const jobs = createJobRunner(database);

  // A rest can only extend a recorded fix, which these jobs may have deleted or
  // followed with an imported one. Without a fresh fix, the coming night would be a gap.
  jobs.state.subscribe(({ kind }, { kind: previousKind }) => {
    if (
      kind === null &&
      previousKind &&
      HISTORY_EDITING_JOBS.includes(previousKind)
    ) {
      void recorder.requestPosition();
    }
  });

  return {
    services,
    settings,
    stayFilter,
    database,
    history,
    lookups,
    addresses: createAddressResolver(database, clock, lookups),
    recorder,
    jobs,
    importSession: createImportSession({
      history,
      settings,
      jobs,
      files: services.files,
    }),
  };
}

const runtimesByServices = new WeakMap<Services, Promise<Runtime>>();

/** Android can run the headless task and the screens in one process; they must share one connection. */
export function openRuntime(services: Services): Promise<Runtime> {
  let runtime = runtimesByServices.get(services);
  if (!runtime) {
    runtime = createRuntime(services);
    runtimesByServices.set(services, runtime);
    runtime.catch(() => runtimesByServices.delete(services));
  }
  return runtime;
}
