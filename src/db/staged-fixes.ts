// One row holds many fixes, because crossing into SQLite once per fix costs more than parsing it.
import type { IncomingFix } from '@/lib/tracks/fix';
import { getHourStartTs } from '@/lib/tracks/hour-summary';

import { insertRows } from './bulk-insert';
import type { AppDatabase, SqlTransaction } from './database';

const ROWS_PER_PAGE = 64;

type FixTuple = ReturnType<typeof encodeFix>;
type StagedRow = [id: number, hourTs: number, fixesJson: string];

function encodeFix(fix: IncomingFix) {
  return [
    fix.kind,
    fix.arrivedTs,
    fix.timestamp - fix.arrivedTs,
    fix.lat,
    fix.lon,
    fix.utcOffsetMin,
    fix.accuracyM,
    fix.speedMps,
    fix.altitudeM,
    fix.source,
    fix.mark,
    fix.address,
  ] as const;
}

function decodeFix(tuple: FixTuple): IncomingFix {
  return {
    kind: tuple[0],
    arrivedTs: tuple[1],
    timestamp: tuple[1] + tuple[2],
    lat: tuple[3],
    lon: tuple[4],
    utcOffsetMin: tuple[5],
    accuracyM: tuple[6],
    speedMps: tuple[7],
    altitudeM: tuple[8],
    source: tuple[9],
    mark: tuple[10],
    address: tuple[11],
  };
}

/** At equal times the longest comes first, so a visit covers what starts with it. */
function compareFixes(a: IncomingFix, b: IncomingFix) {
  return a.arrivedTs - b.arrivedTs || b.timestamp - a.timestamp;
}

export function insertStagedFixes(
  transaction: SqlTransaction,
  sourceIndex: number,
  fixes: IncomingFix[],
) {
  const tuplesByHour = new Map<number, FixTuple[]>();
  for (const fix of fixes) {
    const hourTs = getHourStartTs(fix.arrivedTs);
    const tuples = tuplesByHour.get(hourTs) ?? [];
    tuples.push(encodeFix(fix));
    tuplesByHour.set(hourTs, tuples);
  }
  return insertRows(
    transaction,
    'INSERT INTO staged_fixes (source_index, hour_ts, fixes)',
    Array.from(tuplesByHour, ([hourTs, tuples]) => [
      sourceIndex,
      hourTs,
      JSON.stringify(tuples),
    ]),
  );
}

async function takeOldestRows(database: AppDatabase, sourceIndex: number) {
  const rows = (await database.execute(
    `DELETE FROM staged_fixes WHERE id IN (
       SELECT id FROM staged_fixes WHERE source_index = ? ORDER BY hour_ts, id LIMIT ?)
     RETURNING id, hour_ts, fixes`,
    [sourceIndex, ROWS_PER_PAGE],
  )) as StagedRow[];
  // RETURNING has no defined order.
  return rows.sort(
    ([aId, aHourTs], [bId, bHourTs]) => aHourTs - bHourTs || aId - bId,
  );
}

/** Yields a source's fixes in time order, an hour at a time, and deletes them. */
export async function* takeStagedFixes(
  database: AppDatabase,
  sourceIndex: number,
) {
  let hourFixes: IncomingFix[] = [];
  let currentHourTs: number | null = null;
  let rows = await takeOldestRows(database, sourceIndex);
  while (rows.length > 0) {
    for (const [, hourTs, fixesJson] of rows) {
      if (currentHourTs !== null && hourTs !== currentHourTs) {
        yield hourFixes.sort(compareFixes);
        hourFixes = [];
      }
      currentHourTs = hourTs;
      const tuples: FixTuple[] = JSON.parse(fixesJson);
      hourFixes = hourFixes.concat(tuples.map(decodeFix));
    }
    rows = await takeOldestRows(database, sourceIndex);
  }
  yield hourFixes.sort(compareFixes);
}

/** Deletes in pages, so that recording never waits long for the connection. */
export async function clearStagedFixes(database: AppDatabase) {
  let deletedRows;
  do {
    deletedRows = await database.execute(
      `DELETE FROM staged_fixes
       WHERE id IN (SELECT id FROM staged_fixes LIMIT ?) RETURNING 1`,
      [ROWS_PER_PAGE],
    );
  } while (deletedRows.length > 0);
}
