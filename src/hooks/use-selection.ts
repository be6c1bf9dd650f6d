import { useState } from 'react';

import type { SqlSession } from '@/db/database';
import { readFixAfter, readFixAtOrBefore } from '@/db/fixes';
import { moveSelectionEdge, type SelectionEdge } from '@/lib/time/selection';
import type { TimeWindow } from '@/lib/time/time-window';

import { useAction } from './use-action';
import { useRuntime } from './use-runtime';

/** The nearest arrival or departure strictly after timestamp, or strictly before it. */
async function readAdjacentFixTs(
  session: SqlSession,
  timestamp: number,
  direction: 1 | -1,
) {
  if (direction === -1) {
    const fix = await readFixAtOrBefore(session, timestamp - 1);
    return fix && (fix.timestamp < timestamp ? fix.timestamp : fix.arrivedTs);
  }
  const currentFix = await readFixAtOrBefore(session, timestamp);
  if (currentFix && currentFix.timestamp > timestamp) {
    return currentFix.timestamp;
  }
  return (await readFixAfter(session, timestamp))?.arrivedTs ?? null;
}

export type SelectionControls = ReturnType<typeof useSelection>;

/** The trimmed part of extent. It is cleared when resetKey changes. */
export function useSelection(extent: TimeWindow | null, resetKey: string) {
  const { database } = useRuntime();
  const [window, setWindow] = useState<TimeWindow | null>(null);
  const [currentKey, setCurrentKey] = useState(resetKey);
  if (resetKey !== currentKey) {
    setCurrentKey(resetKey);
    setWindow(null);
  }

  const step = useAction(
    async ({ edge, direction }: { edge: SelectionEdge; direction: 1 | -1 }) => {
      if (extent) {
        const selection = window ?? extent;
        const timestamp = await readAdjacentFixTs(
          database,
          selection[edge],
          direction,
        );
        setWindow(
          moveSelectionEdge(
            selection,
            edge,
            timestamp ?? selection[edge],
            extent,
          ),
        );
      }
    },
  );

  return {
    /** Null while nothing is trimmed. */
    window,
    setWindow,
    stepEdge: (edge: SelectionEdge, direction: 1 | -1) =>
      step.run({ edge, direction }),
  };
}
