import type { TimeWindow } from '@/lib/time/time-window';

export type SkippedCounts = {
  /** The time is missing, unreadable, before 2000 or in the future. */
  noTime: number;
  /** The position or another required field is missing or out of range. */
  invalid: number;
  inaccurate: number;
  jump: number;
  /** Stored history, or another record of the import, already covers the time. */
  covered: number;
};

export type ImportReport = {
  /** The time that the files cover. Null for a backup with no fixes. */
  window: TimeWindow | null;
  /** Points and visits that were stored, or collapsed into a stored fix. */
  addedCount: number;
  addedRouteCount: number;
  addedPlaceCount: number;
  addedAddressCount: number;
  changedSettingCount: number;
  skippedCounts: SkippedCounts;
};

/** A setting that a backup replaced, kept so that undo can restore it. */
export type SettingChange = {
  key: string;
  oldValue: unknown;
  newValue: unknown;
};
