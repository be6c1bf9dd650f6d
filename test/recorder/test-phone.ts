// The recorder, the geolocation adapter and SQLite together, on a stand-in for the native library.
import { createStore } from 'zustand/vanilla';

import { readStoredFixes } from '@/db/fixes';
import { readOverlappingStays } from '@/db/stays';
import { MINUTE_MS } from '@/lib/time/durations';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import { createRecorder } from '@/location/recorder/recorder';
import { createPhonePositionSource } from '@/services/phone/geolocation/position-source';
import { loadSettingsStore } from '@/stores/settings';

import {
  createGeolocationStandIn,
  createLocation,
  type LocationOverrides,
} from '../phone/stand-ins/geolocation';
import { createStorageStandIn } from '../phone/stand-ins/key-value-storage';
import { createHistoryContext } from '../support/history-context';

const START_TS = Date.UTC(2026, 5, 1, 19);

export const STATIONARY: LocationOverrides = { is_moving: false };

export function getMinuteTs(minute: number): number {
  return START_TS + minute * MINUTE_MS;
}

/** The stand-ins use only promises, so all pending work ends before the next macrotask. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export async function createTestPhone({ timeZone = 'UTC' } = {}) {
  let nowTs = START_TS;
  const history = {
    ...(await createHistoryContext()),
    clock: { getTime: () => nowTs, getTimeZone: () => timeZone },
  };
  const geolocation = createGeolocationStandIn();
  const storage = createStorageStandIn();
  const foregroundStore = createStore(() => false);
  let stopRecorder = () => {};

  /** Starts a process without screens, as a headless task does. */
  async function startProcess() {
    const settings = await loadSettingsStore(storage);
    const positionSource = createPhonePositionSource({
      geolocation: geolocation.library,
      storage,
      platform: { OS: 'ios', Version: '18.0' },
      permissionsAndroid: { check: jest.fn(), request: jest.fn() },
    });
    const isForeground = {
      getValue: foregroundStore.getState,
      subscribe: foregroundStore.subscribe,
    };
    const recorder = createRecorder({
      history,
      settings,
      positionSource,
      isForeground,
    });
    return { recorder, settings, positionSource };
  }

  return {
    history,
    geolocation,
    startProcess,
    async openApp() {
      foregroundStore.setState(true);
      const app = await startProcess();
      app.positionSource.initialize();
      stopRecorder = app.recorder.start();
      await flushPromises();
      return app;
    },
    killProcess() {
      stopRecorder();
      geolocation.disconnectProcess();
      foregroundStore.setState(false);
    },
    setForeground(isForeground: boolean) {
      foregroundStore.setState(isForeground);
      return flushPromises();
    },
    /** Advances the clock to minute. The library records the location only while it is tracking. */
    moveTo(minute: number, northM: number, overrides?: LocationOverrides) {
      nowTs = getMinuteTs(minute);
      if (geolocation.native.state.enabled) {
        geolocation.recordLocation(
          createLocation(nowTs - (overrides?.age ?? 0), northM, overrides),
        );
      }
      return flushPromises();
    },
    readFixes: () => readStoredFixes(history.database, UNBOUNDED_WINDOW, 1000),
    readStays: () => readOverlappingStays(history.database, UNBOUNDED_WINDOW),
  };
}

/** A phone with the app open and recording on. */
export async function createRecordingPhone(options?: { timeZone: string }) {
  const phone = await createTestPhone(options);
  const app = await phone.openApp();
  await app.recorder.setRecording(true);
  await flushPromises();
  return { phone, ...app };
}
