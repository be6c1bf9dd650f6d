import { useState } from 'react';

import type { HistoryView } from '@/db/history-view';
import { useDeviceFlag } from '@/hooks/use-device-flag';
import { useRecorderState } from '@/hooks/use-recorder';
import type { Coordinates } from '@/lib/geo/coordinates';
import { listLineVertices } from '@/lib/tracks/segments';
import type { CameraTarget } from '@/services/map';

/** Fits today's track on each new day and each return to the app; otherwise moves only on request. */
export function useTodayCamera(view: HistoryView | undefined, hasPin: boolean) {
  const position = useRecorderState('position');
  const isForeground = useDeviceFlag('isForeground');
  const [request, setRequest] = useState<{
    count: number;
    center: Coordinates;
  } | null>(null);
  if (request && !isForeground && !hasPin) {
    setRequest(null);
  }

  function getCamera(): CameraTarget {
    if (request) {
      return { key: `request-${request.count}`, points: [request.center] };
    }
    if (!view || !position) {
      return { key: 'empty', points: [] };
    }
    return {
      key: `${view.window.startTs},${isForeground}`,
      points: [position, ...listLineVertices(view.segments), ...view.stays],
    };
  }

  return {
    camera: getCamera(),
    centerCamera: (center: Coordinates) =>
      setRequest(previous => ({ count: (previous?.count ?? 0) + 1, center })),
  };
}
