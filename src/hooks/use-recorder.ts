import { useStore } from 'zustand';

import {
  isPermissionGranted,
  type RecorderState,
} from '@/location/recorder/recorder-state';

import { useAction } from './use-action';
import { useRuntime } from './use-runtime';

export function useRecorderState<Key extends keyof RecorderState>(key: Key) {
  return useStore(useRuntime().recorder.state, state => state[key]);
}

/** Starts recording. Without permission, prompts for it or opens the system settings. */
export function useStartRecording() {
  const { recorder, services } = useRuntime();
  return useAction(async () => {
    const { permission } = recorder.state.getState();
    if (permission === 'denied') {
      await services.links.openSystemSettings();
      return;
    }
    if (permission === 'undetermined') {
      await recorder.requestPermission('foreground');
      if (isPermissionGranted(recorder.state.getState())) {
        await recorder.requestPermission('background');
      }
    }
    await recorder.setRecording(true);
  });
}

export function usePauseRecording() {
  const { recorder } = useRuntime();
  return useAction(() => recorder.setRecording(false));
}
