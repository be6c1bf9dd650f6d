import { readNewestFix } from '@/db/fixes';
import { openRuntime } from '@/runtime/runtime';
import { SAMPLING_INTERVALS_S } from '@/services/position-source';
import type { Services } from '@/services/services';

import { seedSampleHistory } from '../town/life/seed-history';
import { deleteDatabaseFiles } from './services/database-file';
import { persistSimulator, type Simulator } from './simulator/simulator';

/** Written last, so that an interrupted install starts again. */
const INSTALLED_KEY = 'simulator.is-installed';
const DEFAULT_DAY_COUNT = 92;
const SAMPLE_SEED = 1;

type InstallContext = {
  services: Services;
  simulator: Simulator;
  onProgress(fraction: number): void;
};

async function installSample(
  dayCount: number,
  { services, simulator, onProgress }: InstallContext,
) {
  const { history, database, settings } = await openRuntime(services);
  if (dayCount > 0) {
    const samplingIntervalS =
      SAMPLING_INTERVALS_S[settings.getState().samplingMode];
    await seedSampleHistory(
      history,
      { seed: SAMPLE_SEED, dayCount, samplingIntervalS },
      onProgress,
    );
  }

  const newestFix = await readNewestFix(database);
  simulator.positionSource.state.setState({
    permission: 'background',
    isAtRest: false,
    ...(newestFix
      ? { position: { lat: newestFix.lat, lon: newestFix.lon } }
      : { hasSignal: false }),
  });
  await settings.updateState({ isOnboardingDone: true, isRecording: true });
}

/**
 * Keeps the existing install unless query asks for another:
 * - `?fresh`: empty, before onboarding.
 * - `?sample`: three months of sample history, as on a first start.
 * - `?days=N`: N days of it. With 0 there is no GPS signal, so only injected positions are stored.
 *
 * Adding `&now=2026-06-12T18:30` to any of them starts the clock at that time.
 */
export async function prepareInstall(
  query: URLSearchParams,
  context: InstallContext,
): Promise<void> {
  const isResetRequested = ['fresh', 'sample', 'days'].some(name =>
    query.has(name),
  );
  if (!isResetRequested && localStorage.getItem(INSTALLED_KEY)) {
    persistSimulator(context.simulator);
    return;
  }

  await deleteDatabaseFiles();
  localStorage.clear();
  persistSimulator(context.simulator);
  const now = query.get('now');
  if (now) {
    context.simulator.device.setState({
      clockOffsetMs: Date.parse(now) - Date.now(),
    });
  }
  if (!query.has('fresh')) {
    await installSample(
      Number(query.get('days') ?? DEFAULT_DAY_COUNT),
      context,
    );
  }
  localStorage.setItem(INSTALLED_KEY, 'true');
}
