import type { Coordinates } from '@/lib/geo/coordinates';
import type { TimeWindow, WindowOffsets } from '@/lib/time/time-window';

/** The most vertices that a map is given to draw. */
export const MAX_TRACK_VERTEX_COUNT = 5000;

/** Exact totals of a time window, never computed from simplified lines. */
export type TrackTotals = {
  fixCount: number;
  /** Whole millimetres, so that the totals of adjacent windows add up exactly. */
  distanceMm: number;
  movingMs: number;
  elapsedMs: number;
  /** From the first fix to the last, clipped to the window. Null with no fix. */
  extent: TimeWindow | null;
  utcOffsetsMin: WindowOffsets;
};

export type TrackVertex = Coordinates & {
  arrivedTs: number;
  timestamp: number;
  /** Mean speed since the previous vertex; 0 for the first of a segment. */
  speedMps: number;
};

/** An unbroken line. An isolated fix is a segment with one vertex. */
export type TrackSegment = TrackVertex[];

export type Track = { totals: TrackTotals; segments: TrackSegment[] };
