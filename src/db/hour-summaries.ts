import type { Cluster } from '@/lib/stays/stay-detection';
import type { TimeWindow } from '@/lib/time/time-window';
import type { HourSummary } from '@/lib/tracks/hour-summary';
import { decodeTrackPart, encodeTrackPart } from '@/lib/tracks/line-encoding';
import { countVertices } from '@/lib/tracks/segments';
import type { LineDetail } from '@/lib/tracks/simplification';

import { insertRows } from './bulk-insert';
import type { SqlSession, SqlTransaction } from './database';

export async function replaceHourSummaries(
  transaction: SqlTransaction,
  window: TimeWindow,
  summaries: HourSummary[],
) {
  await transaction.execute(
    'DELETE FROM hour_summaries WHERE hour_ts BETWEEN ? AND ?',
    [window.startTs, window.endTs],
  );
  await insertRows(
    transaction,
    `INSERT INTO hour_summaries (hour_ts, fix_count, distance_mm, moving_ms, cluster,
       coarse_line, medium_line, fine_line, medium_vertex_count, fine_vertex_count)`,
    summaries.map(
      ({ hourTs, fixCount, distanceMm, movingMs, cluster, lines }) => [
        hourTs,
        fixCount,
        distanceMm,
        movingMs,
        JSON.stringify(cluster),
        encodeTrackPart(lines.coarse, hourTs),
        encodeTrackPart(lines.medium, hourTs),
        encodeTrackPart(lines.fine, hourTs),
        countVertices(lines.medium.segments),
        countVertices(lines.fine.segments),
      ],
    ),
  );
}

/** The stay detector's state after the last summarised hour that starts before timestamp. */
export async function readClusterBefore(
  session: SqlSession,
  timestamp: number,
): Promise<Cluster | null> {
  const [row] = await session.execute(
    'SELECT cluster FROM hour_summaries WHERE hour_ts < ? ORDER BY hour_ts DESC LIMIT 1',
    [timestamp],
  );
  return row ? JSON.parse(row[0] as string) : null;
}

/** Adds up the hours that start in window. */
export async function sumHourSummaries(
  session: SqlSession,
  window: TimeWindow,
) {
  const [row] = await session.execute(
    `SELECT total(fix_count), total(distance_mm), total(moving_ms),
       total(medium_vertex_count), total(fine_vertex_count)
     FROM hour_summaries INDEXED BY hour_summaries_totals
     WHERE hour_ts BETWEEN ? AND ?`,
    [window.startTs, window.endTs],
  );
  const [fixCount, distanceMm, movingMs, mediumVertexCount, fineVertexCount] =
    row as [number, number, number, number, number];
  return { fixCount, distanceMm, movingMs, mediumVertexCount, fineVertexCount };
}

export async function readHourLines(
  session: SqlSession,
  window: TimeWindow,
  detail: LineDetail,
) {
  const rows = await session.execute(
    `SELECT ${detail}_line, hour_ts FROM hour_summaries
     WHERE hour_ts BETWEEN ? AND ? ORDER BY hour_ts`,
    [window.startTs, window.endTs],
  );
  return rows.map(row => decodeTrackPart(row[0] as string, row[1] as number));
}
