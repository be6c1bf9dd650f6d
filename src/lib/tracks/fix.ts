import type { Coordinates } from '@/lib/geo/coordinates';

/** The part of a stored fix that tracks and stays are computed from. */
export type Fix = Coordinates & {
  /** When the phone reached this position. Unique, so it is also the id. */
  arrivedTs: number;
  /** When the phone was last known to be here; at least arrivedTs. */
  timestamp: number;
  utcOffsetMin: number;
  /** A break precedes this fix: no line, distance or stay crosses it. */
  startsSegment: boolean;
};

type FixMeasurements = {
  accuracyM: number | null;
  speedMps: number | null;
  altitudeM: number | null;
  source: 'fg' | 'bg';
};

export type StoredFix = Fix &
  FixMeasurements & {
    /** Null for a fix recorded by this phone. */
    importId: number | null;
  };

/**
 * What happened before a fix. `rest`: the phone was stationary with GPS off.
 * `resume`: recording was paused.
 */
export type FixMark = 'rest' | 'resume';

/** A mark that applies only if a gap separates the fix from its predecessor. */
export type ConditionalFixMark = 'rest-after-gap' | 'resume-after-gap';

/** A candidate for storage, from the recorder or from a file. */
export type IncomingFix = Coordinates &
  FixMeasurements & {
    /**
     * `point` passes every filter. `visit` spans time and is never a jump.
     * `restored` comes from a backup and is stored unfiltered.
     */
    kind: 'point' | 'visit' | 'restored';
    /** Integer milliseconds. Equal to timestamp for a point. */
    arrivedTs: number;
    timestamp: number;
    utcOffsetMin: number;
    mark: FixMark | ConditionalFixMark | null;
    /** The address that a file gives for a visit. */
    address?: string | null;
  };
