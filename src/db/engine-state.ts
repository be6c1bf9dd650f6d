import type { StayThresholds } from '@/lib/stays/stay';
import type { FilterState } from '@/lib/tracks/fix-filter';

import type { SqlSession, SqlTransaction } from './database';

type EngineState = {
  /** Absent while paused, so the next recorded fix starts a segment. */
  recording: FilterState & {
    /** arrivedTs of the newest fix recorded since the pause. */
    newestFixTs: number | null;
  };
  derivation: {
    thresholds: StayThresholds;
    /** Stays from this time on were detected with other thresholds. */
    rebuildFromTs: number | null;
  };
  /** Present until a deletion of [startTs, beforeTs) has finished. */
  deletion: { startTs: number; beforeTs: number };
};

export async function readEngineState<Key extends keyof EngineState>(
  session: SqlSession,
  key: Key,
): Promise<EngineState[Key] | null> {
  const [row] = await session.execute(
    'SELECT value FROM engine_state WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row[0] as string) : null;
}

export async function writeEngineState<Key extends keyof EngineState>(
  transaction: SqlTransaction,
  key: Key,
  value: EngineState[Key],
) {
  await transaction.execute(
    'INSERT OR REPLACE INTO engine_state (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
}

export async function deleteEngineState(
  transaction: SqlTransaction,
  key: keyof EngineState,
) {
  await transaction.execute('DELETE FROM engine_state WHERE key = ?', [key]);
}
