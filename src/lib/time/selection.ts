import { clampNumber } from '@/lib/numbers';

import type { TimeWindow } from './time-window';

export const SELECTION_EDGES = ['startTs', 'endTs'] as const;

export type SelectionEdge = (typeof SELECTION_EDGES)[number];

/** The edge stops at bounds and at the other edge. */
export function moveSelectionEdge(
  selection: TimeWindow,
  edge: SelectionEdge,
  timestamp: number,
  bounds: TimeWindow,
): TimeWindow {
  const { startTs, endTs } = selection;
  return edge === 'startTs'
    ? { startTs: clampNumber(timestamp, bounds.startTs, endTs), endTs }
    : { startTs, endTs: clampNumber(timestamp, startTs, bounds.endTs) };
}

export function findNearestEdge(
  selection: TimeWindow,
  timestamp: number,
): SelectionEdge {
  return timestamp < (selection.startTs + selection.endTs) / 2
    ? 'startTs'
    : 'endTs';
}
