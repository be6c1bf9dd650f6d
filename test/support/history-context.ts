import { openAppDatabase } from '@/db/database';
import { DEFAULT_STAY_THRESHOLDS } from '@/lib/stays/stay';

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
