import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { SqlSession } from '@/db/database';
import { readFixAfter, readFixAtOrBefore } from '@/db/fixes';
import { i18n } from '@/i18n/i18n';
import { moveSelectionEdge, type SelectionEdge } from '@/lib/time/selection';
import type { TimeWindow } from '@/lib/time/time-window';

import { showToastMessage } from './toasts';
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
  const [store] = useState(() =>
    createStore<{ key: string; window: TimeWindow | null }>(() => ({
      key: resetKey,
      window: null,
    })),
  );
  const window = useStore(store, state =>
    state.key === resetKey ? state.window : null,
  );
  useEffect(() => store.setState({ window: null }), [store, resetKey]);

  function setWindow(newWindow: TimeWindow | null) {
    store.setState({ key: resetKey, window: newWindow });
  }

  function stepEdge(edge: SelectionEdge, direction: 1 | -1) {
    if (!extent) {
      return;
    }
    // Transactions run in order, so each of several quick taps starts where the last one ended.
    database
      .runTransaction(async transaction => {
        const selection = store.getState().window ?? extent;
        const timestamp = await readAdjacentFixTs(
          transaction,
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
      })
      .catch(() => showToastMessage('error', i18n.t('errors.readTitle')));
  }

  return {
    /** Null while nothing is trimmed. */
    window,
    setWindow,
    stepEdge,
  };
}
