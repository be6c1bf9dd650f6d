import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { PositionSourceStatus } from '@/services/position-source';

export type RecorderState = PositionSourceStatus & {
  /** The newest stored fix, or a position measured since. */
  position: Coordinates | null;
  lastFixTs: number | null;
  /** The last write failed, so fixes are waiting in the source's queue. */
  hasWriteError: boolean;
  hasUnseenRevocation: boolean;
};

export function createRecorderStore(): StoreApi<RecorderState> {
  return createStore<RecorderState>(() => ({
    permission: 'undetermined',
    isPrecise: true,
    isAtRest: false,
    position: null,
    lastFixTs: null,
    hasWriteError: false,
    hasUnseenRevocation: false,
  }));
}

export function isPermissionGranted({ permission }: PositionSourceStatus) {
  return permission === 'foreground' || permission === 'background';
}
