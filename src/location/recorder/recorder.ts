import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { PermissionLevel } from '@/services/position-source';

import {
  createRecorderStore,
  isPermissionGranted,
  type RecorderState,
} from './recorder-state';
import { createSynchronizer, type RecorderDependencies } from './synchronizer';

type Recorder = {
  state: Omit<StoreApi<RecorderState>, 'setState'>;
  /** Synchronizes now and after every relevant change. Returns the unsubscribe function. */
  start(): () => void;
  /** Reads the status, stores queued fixes and starts or stops tracking. Never rejects. */
  synchronize(): Promise<void>;
  /** Recording stays paused without permission. Rejects if the setting cannot be saved. */
  setRecording(isRecording: boolean): Promise<void>;
  requestPermission(level: PermissionLevel): Promise<void>;
  /** Null without permission or on timeout. */
  requestPosition(): Promise<Coordinates | null>;
  acknowledgeRevocation(): void;
  /** Deletes the source's data, then runs callback, which must not await the recorder. */
  discardQueueDuring(callback: () => Promise<void>): Promise<void>;
};

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { settings, positionSource, isForeground } = dependencies;
  const state = createRecorderStore();
  const synchronizeUnlocked = createSynchronizer(dependencies, state);
  const mutex = new Mutex();
  let queuedSynchronization: Promise<void> | null = null;
  let pendingMeasurement: Promise<Coordinates | null> | null = null;

  /** Calls made while a run is waiting for the mutex share that run. */
  function synchronize() {
    queuedSynchronization ??= mutex.runExclusive(() => {
      queuedSynchronization = null;
      return synchronizeUnlocked();
    });
    return queuedSynchronization;
  }

  async function measurePosition() {
    await synchronize();
    if (!isPermissionGranted(state.getState())) {
      return null;
    }
    const position = await positionSource.requestPosition();
    if (position) {
      await synchronize();
      state.setState({ position });
    }
    return position;
  }

  /** Concurrent calls share one measurement. */
  function requestPosition() {
    pendingMeasurement ??= measurePosition().finally(() => {
      pendingMeasurement = null;
    });
    return pendingMeasurement;
  }

  // A phone at rest reports nothing, so only a fresh fix brings its stay up to now.
  function handleForegroundChange() {
    void (isForeground.getValue() ? requestPosition() : synchronize());
  }

  return {
    state,
    synchronize,
    requestPosition,

    start() {
      const unsubscribeFunctions = [
        positionSource.subscribe(synchronize),
        isForeground.subscribe(handleForegroundChange),
        settings.subscribe((current, previous) => {
          if (
            current.samplingMode !== previous.samplingMode ||
            current.isRecording !== previous.isRecording
          ) {
            void synchronize();
          }
        }),
      ];
      handleForegroundChange();
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },

    // Holds the mutex throughout, so that a quick pause and resume still stores the pause.
    setRecording: isRecording =>
      mutex.runExclusive(async () => {
        const canRecord =
          isRecording && isPermissionGranted(await positionSource.getStatus());
        await settings
          .updateState({ isRecording: canRecord })
          .finally(synchronizeUnlocked);
      }),

    async requestPermission(level) {
      await positionSource.requestPermission(level);
      await synchronize();
    },

    acknowledgeRevocation: () => state.setState({ hasUnseenRevocation: false }),

    discardQueueDuring: callback =>
      mutex.runExclusive(async () => {
        await positionSource.deleteStoredData();
        await callback();
        state.setState({
          position: null,
          lastFixTs: null,
          hasWriteError: false,
        });
      }),
  };
}
