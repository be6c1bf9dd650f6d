import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { Clock } from '@/services/clock';

import { createLookupStandIns } from '../../stand-ins/lookups';
import { createSimulatedPositionSource } from '../../stand-ins/position-source';

type DeviceState = {
  isOnline: boolean;
  openedUrls: string[];
  hapticCount: number;
  notice: { title: string; url?: string } | null;
};

/** The state of the world outside the app, which the panel and the flows control. */
export type Simulator = ReturnType<typeof createSimulator>;

declare global {
  /** Set once the app is rendering. The flows drive the preview through it. */
  var simulator: Simulator;
}

const browserClock: Clock = {
  getTime: () => Date.now(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

function getImageryUrl({ lat, lon }: Coordinates) {
  return `${location.origin}/imagery.html?lat=${lat.toFixed(6)}&lon=${lon.toFixed(6)}`;
}

export function createSimulator() {
  return {
    clock: browserClock,
    positionSource: createSimulatedPositionSource(browserClock, {
      isAtRest: true,
    }),
    lookups: createLookupStandIns(getImageryUrl),
    device: createStore<DeviceState>(() => ({
      isOnline: true,
      openedUrls: [],
      hapticCount: 0,
      notice: null,
    })),
  };
}

function persistStore<State>(key: string, store: StoreApi<State>) {
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  store.subscribe(state => localStorage.setItem(key, JSON.stringify(state)));
}

/** Restores the state saved before a reload, and saves every later change. */
export function persistSimulator({
  positionSource,
  lookups,
  device,
}: Simulator) {
  persistStore('simulator.position-source', positionSource.state);
  persistStore('simulator.lookups', lookups.modes);
  persistStore('simulator.device', device);
}
