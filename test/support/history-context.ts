import { openAppDatabase } from '@/db/database';
import { DEFAULT_STAY_THRESHOLDS } from '@/lib/stays/stay';
import type { IncomingFix } from '@/lib/tracks/fix';
import { recordFixes } from '@/location/record-fixes';

import { openNodeConnection } from '../../dev/node/sqlite-connection';

export const TEST_NOW_TS = Date.UTC(2026, 11, 31);

export async function createHistoryContext({
  connection = openNodeConnection(),
  thresholds = DEFAULT_STAY_THRESHOLDS,
  timeZone = 'UTC',
} = {}) {
  return {
    database: await openAppDatabase(connection),
    clock: { getTime: () => TEST_NOW_TS, getTimeZone: () => timeZone },
    getStayThresholds: () => thresholds,
  };
}

export async function createRecordedHistory(fixes: IncomingFix[]) {
  const history = await createHistoryContext();
  await recordFixes(history, fixes);
  return history;
}
