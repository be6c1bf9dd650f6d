import { View } from 'react-native';

import type { Services } from '@/services/services';

import { openNodeConnection } from '../../dev/node/sqlite-connection';
import { createSimulatedPositionSource } from '../../dev/stand-ins/position-source';
import { getTs } from './fixes';

function createFlag() {
  const listeners = new Set<() => void>();
  let value = true;
  return {
    getValue: () => value,
    setValue(newValue: boolean) {
      value = newValue;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createKeyValueStorage(settings: object) {
  const values = new Map([['settings', JSON.stringify(settings)]]);
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    async setItem(key: string, value: string) {
      values.set(key, value);
    },
  };
}

/** As in a release build, there are no fallback lookups. The clock stands at 20:00 on BASE_TS's day. */
export function createTestServices(
  overrides: Partial<Services> = {},
  settings = {},
) {
  const clock = { getTime: () => getTs(20 * 3600), getTimeZone: () => 'UTC' };
  return {
    clock,
    databaseFile: {
      openConnection: async () => openNodeConnection(),
      archiveFile: jest.fn(async () => {}),
      deleteArchivedFiles: jest.fn(async () => {}),
    },
    keyValueStorage: createKeyValueStorage({
      isOnboardingDone: true,
      isRecording: true,
      ...settings,
    }),
    positionSource: createSimulatedPositionSource(clock, {
      permission: 'background',
      hasSignal: false,
    }),
    files: {
      pickFiles: jest.fn(),
      createExportFile: jest.fn(),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    isOnline: createFlag(),
    isForeground: createFlag(),
    links: {
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    copyToClipboard: jest.fn(),
    triggerHaptic: jest.fn(),
    hideSplash: jest.fn(),
    map: { Canvas: View, Line: View, Circle: View, Marker: View },
    ImageryView: View,
    ...overrides,
  };
}
