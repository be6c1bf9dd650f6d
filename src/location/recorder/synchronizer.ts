import type { StoreApi } from 'zustand/vanilla';

import { readNewestFix } from '@/db/fixes';
import type { PositionSource } from '@/services/position-source';
import type { ObservableFlag } from '@/services/services';
import type { SettingsStore } from '@/stores/settings';

import type { HistoryContext } from '../history-context';
import { markPause } from '../record-fixes';
import { drainQueue } from './drain-queue';
import { isPermissionGranted, type RecorderState } from './recorder-state';

export type RecorderDependencies = {
  history: HistoryContext;
  settings: SettingsStore;
  positionSource: PositionSource;
  isForeground: ObservableFlag;
};

/**
 * Returns a function that applies the settings to the source, the history and
 * state. It never rejects, and calls to it must not overlap.
 */
export function createSynchronizer(
  { history, settings, positionSource, isForeground }: RecorderDependencies,
  state: StoreApi<RecorderState>,
): () => Promise<void> {
  let foregroundSinceTs: number | null = null;
  let isPauseStored = false;

  function isRecordingActive() {
    return (
      settings.getState().isRecording && isPermissionGranted(state.getState())
    );
  }

  function isTrackingAllowed() {
    const isSuspended =
      state.getState().permission === 'foreground' && !isForeground.getValue();
    return settings.getState().isRecording && !isSuspended;
  }

  async function refreshStatus() {
    state.setState(await positionSource.getStatus());
    // In the background the setting stays on: the next launch then reports the
    // revocation, or recording continues if location is switched on again first.
    const isRevoked = settings.getState().isRecording && !isRecordingActive();
    if (isRevoked && isForeground.getValue()) {
      state.setState({ hasUnseenRevocation: true });
      await settings.updateState({ isRecording: false });
    }
  }

  async function stopTrackingIfDisallowed() {
    if (!isTrackingAllowed()) {
      await positionSource.stopTracking();
    }
  }

  async function storeQueuedPositions() {
    try {
      const positionCount = await drainQueue(history, positionSource, {
        foregroundSinceTs,
        isForegroundOnly: state.getState().permission === 'foreground',
      });
      if (isRecordingActive() || positionCount > 0) {
        isPauseStored = false;
      }
      if (!isRecordingActive() && !isPauseStored) {
        await markPause(history);
        isPauseStored = true;
      }
      state.setState({ hasWriteError: false });
    } catch {
      state.setState({ hasWriteError: true });
    }
  }

  async function startTrackingIfAllowed() {
    if (isTrackingAllowed() && isRecordingActive()) {
      await positionSource.startTracking(settings.getState().samplingMode);
    }
  }

  async function refreshNewestFix() {
    const fix = await readNewestFix(history.database);
    const lastFixTs = fix?.timestamp ?? null;
    if (lastFixTs !== state.getState().lastFixTs) {
      const position = fix ? { lat: fix.lat, lon: fix.lon } : null;
      state.setState({ lastFixTs, position });
    }
  }

  return async () => {
    foregroundSinceTs = isForeground.getValue()
      ? (foregroundSinceTs ?? history.clock.getTime())
      : null;
    try {
      await refreshStatus();
      // Stopping first and starting last keeps a pause between the right fixes.
      await stopTrackingIfDisallowed();
      await storeQueuedPositions();
      await refreshNewestFix();
      await startTrackingIfAllowed();
    } catch {
      // The next event retries. Until then the age of lastFixTs shows the failure.
    }
  };
}
