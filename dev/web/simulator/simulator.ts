import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { Clock } from '@/services/clock';

import { createLookupStandIns } from '../../stand-ins/lookups';
import { createSimulatedPositionSource } from '../../stand-ins/position-source';

export type DeviceState = {
  /** Added to the real time. */
  clockOffsetMs: number;
  isOnline: boolean;
  /** Without one, only web links open. */
  hasMapsApp: boolean;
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

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function getImageryUrl({ lat, lon }: Coordinates) {
  return `${location.origin}/imagery.html?lat=${lat.toFixed(6)}&lon=${lon.toFixed(6)}`;
}

export function createSimulator() {
  const device = createStore<DeviceState>(() => ({
    clockOffsetMs: 0,
    isOnline: true,
    hasMapsApp: false,
    openedUrls: [],
    hapticCount: 0,
    notice: null,
  }));
  const clock: Clock = {
    getTime: () => Date.now() + device.getState().clockOffsetMs,
    getTimeZone: () => TIME_ZONE,
  };
  return {
    device,
    clock,
    positionSource: createSimulatedPositionSource(clock, { isAtRest: true }),
    lookups: createLookupStandIns(getImageryUrl),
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
