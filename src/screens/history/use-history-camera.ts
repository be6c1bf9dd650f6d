import { useState } from 'react';

import type { RangeView } from '@/hooks/use-history';
import { useRuntime } from '@/hooks/use-runtime';
import { areWindowsEqual, type TimeWindow } from '@/lib/time/time-window';
import { splitAtWindow } from '@/lib/tracks/clipping';
import { listLineVertices } from '@/lib/tracks/segments';
import type { CameraTarget } from '@/services/map';

/** Fits the range, or the trip that was last selected. Trimming by hand never moves the camera. */
export function useHistoryCamera(
  view: RangeView | undefined,
  selection: TimeWindow | null,
): CameraTarget {
  const { recorder } = useRuntime();
  const [trip, setTrip] = useState<TimeWindow | null>(null);
  const isTripOrNone =
    !selection ||
    view?.timeline?.items.some(item => areWindowsEqual(item, selection));
  if (isTripOrNone && trip !== selection) {
    setTrip(selection);
  }

  if (!view) {
    return { key: 'loading', points: [] };
  }
  if (view.isEmpty) {
    const { position } = recorder.state.getState();
    return { key: 'empty', points: position ? [position] : [] };
  }
  const points = trip
    ? splitAtWindow(view.segments, trip).inside.flat()
    : [...listLineVertices(view.segments), ...view.stays];
  return { key: JSON.stringify(trip ?? view.window), points };
}
