import { useState } from 'react';

import type { HistoryView } from '@/db/history-view';
import { useRecorderState } from '@/hooks/use-recorder';
import type { Coordinates } from '@/lib/geo/coordinates';
import { listLineVertices } from '@/lib/tracks/segments';
import type { CameraTarget } from '@/services/map';

/** Fits today's track when there is first something to show; after that, moves only on request. */
export function useTodayCamera(view: HistoryView | undefined) {
  const position = useRecorderState('position');
  const [request, setRequest] = useState<{
    count: number;
    center: Coordinates;
  } | null>(null);

  function getCamera(): CameraTarget {
    if (request) {
      return { key: `request-${request.count}`, points: [request.center] };
    }
    if (!view || !position) {
      return { key: 'empty', points: [] };
    }
    return {
      key: 'today',
      points: [position, ...listLineVertices(view.segments), ...view.stays],
    };
  }

  return {
    camera: getCamera(),
    centerCamera: (center: Coordinates) =>
      setRequest(previous => ({ count: (previous?.count ?? 0) + 1, center })),
  };
}
