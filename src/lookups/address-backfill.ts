import type { AppDatabase } from '@/db/database';
import { readNewestStayWithoutAddress } from '@/db/stays';
import { getAddressKey } from '@/lib/geo/coordinates';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import type { Services } from '@/services/services';
import type { SettingsStore } from '@/stores/settings';

import type { AddressResolver } from './address-resolver';
import type { LookupClient } from './lookup-client';

const IDLE_POLL_INTERVAL_MS = 2 * SECOND_MS;
const INITIAL_BACKOFF_MS = 5 * SECOND_MS;
const MAX_BACKOFF_MS = 10 * MINUTE_MS;

type BackfillDependencies = {
  services: Pick<Services, 'isForeground'>;
  database: AppDatabase;
  settings: SettingsStore;
  lookups: LookupClient;
  addresses: AddressResolver;
};

/** Runs until the returned function is called. Each address key is tried once. */
function startBackfillLoop({
  database,
  lookups,
  addresses,
}: BackfillDependencies) {
  const failedKeys: string[] = [];
  let backoffMs = 0;
  let isStopped = false;

  /** Returns the delay before the next call. */
  async function resolveNextAddress(): Promise<number> {
    const stay =
      lookups.isAvailable('reverseGeocode') &&
      (await readNewestStayWithoutAddress(database, failedKeys));
    if (!stay) {
      return IDLE_POLL_INTERVAL_MS;
    }
    try {
      await addresses.resolveAddress(stay, 'background');
      backoffMs = 0;
    } catch {
      failedKeys.push(getAddressKey(stay));
      backoffMs = Math.min(backoffMs * 2 || INITIAL_BACKOFF_MS, MAX_BACKOFF_MS);
    }
    return backoffMs;
  }

  async function runIteration() {
    const delayMs = await resolveNextAddress().catch(() => MAX_BACKOFF_MS);
    if (!isStopped) {
      timeoutId = setTimeout(runIteration, delayMs);
    }
  }

  let timeoutId = setTimeout(runIteration, 0);
  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
  };
}

/** Gives stays their addresses, newest first, while the app is open. Returns the stop function. */
export function startAddressBackfill(dependencies: BackfillDependencies) {
  const { services, settings } = dependencies;
  let stopLoop: (() => void) | null = null;

  function restartLoop() {
    stopLoop?.();
    stopLoop = services.isForeground.getValue()
      ? startBackfillLoop(dependencies)
      : null;
  }

  const unsubscribeFromForeground =
    services.isForeground.subscribe(restartLoop);
  const unsubscribeFromSettings = settings.subscribe((current, previous) => {
    if (current.addressServerUrl !== previous.addressServerUrl) {
      restartLoop();
    }
  });
  restartLoop();

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromSettings();
    stopLoop?.();
  };
}
