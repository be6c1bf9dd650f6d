import type { Coordinates } from '@/lib/geo/coordinates';
import type { FixMark } from '@/lib/tracks/fix';

export const SAMPLING_MODES = ['batterySaver', 'balanced', 'precise'] as const;

export type SamplingMode = (typeof SAMPLING_MODES)[number];

export const SAMPLING_INTERVALS_S: Record<SamplingMode, number> = {
  batterySaver: 60,
  balanced: 15,
  precise: 5,
};

export type PermissionLevel = 'foreground' | 'background';

export type PositionSourceStatus = {
  /** `denied` includes location services being switched off. */
  permission: 'undetermined' | 'denied' | PermissionLevel;
  /** False when the owner granted approximate location only. */
  isPrecise: boolean;
  /** True while GPS is off because the phone is stationary. */
  isAtRest: boolean;
};

export type QueuedPosition = Coordinates & {
  id: string;
  timestamp: number;
  accuracyM: number | null;
  speedMps: number | null;
  altitudeM: number | null;
  mark: FixMark | null;
};

/** Writes positions to its own persistent queue, which the recorder drains. */
export type PositionSource = {
  getStatus(): Promise<PositionSourceStatus>;
  /** Shows the system prompt. Resolves on denial too; getStatus has the result. */
  requestPermission(level: PermissionLevel): Promise<void>;
  /** Idempotent; also applies a changed samplingMode. */
  startTracking(samplingMode: SamplingMode): Promise<void>;
  stopTracking(): Promise<void>;
  /** Measures a new position, and queues it only while tracking. Null on timeout. */
  requestPosition(): Promise<Coordinates | null>;
  /** The oldest entries, in time order. */
  readQueue(limit: number): Promise<QueuedPosition[]>;
  removeFromQueue(positions: QueuedPosition[]): Promise<void>;
  /** Deletes the queue and any log. */
  deleteStoredData(): Promise<void>;
  /** Calls listener when the queue or the status changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
};
