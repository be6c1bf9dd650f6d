import type { Coordinates } from '@/lib/geo/coordinates';
import type { IncomingFix } from '@/lib/tracks/fix';

import type { BackupContents } from '../backup-format';
import { type JsonSlice, readJsonSlices } from '../input/json-slices';
import type { TextOpener } from '../input/text-buffer';
import { type JsonObject, toObject } from '../values/json-values';
import type { ParsedTime } from '../values/times';

/** Unvalidated: coordinates are NaN and time is null where the file has none. */
export type FilePoint = {
  position: Coordinates;
  time: ParsedTime | null;
  accuracyM?: number | null;
  speedMps?: number | null;
  altitudeM?: number | null;
  mark?: IncomingFix['mark'];
};

type FileVisit = FilePoint & {
  endTime: ParsedTime | null;
  address?: string | null;
};

/** Validates and counts what a reader finds. Records may arrive in any order. */
export type RecordSink = {
  addPoint(point: FilePoint): void;
  addVisit(visit: FileVisit): void;
  addRestoredFix(fix: IncomingFix): void;
  addBackupContents(contents: BackupContents): void;
  countInvalidRecord(): void;
};

export type FileFormat = {
  readRecords(openText: TextOpener, sink: RecordSink): Promise<void>;
  /** Takeout splits one history across files, so their records are sorted together. */
  isTakeout?: boolean;
};

export type JsonFormat = FileFormat & {
  matchesSlice(slice: JsonSlice): boolean;
};

export async function forEachJsonElement(
  openText: TextOpener,
  callback: (element: JsonObject, key: JsonSlice['key']) => void,
) {
  for await (const { key, values } of readJsonSlices(openText())) {
    values.forEach(value => callback(toObject(value), key));
  }
}
