import { openAppDatabase } from '@/db/database';
import type { HistoryContext } from '@/location/history-context';
import type { Clock } from '@/services/clock';
import { loadSettingsStore, selectStayThresholds } from '@/stores/settings';

import { openNodeConnection } from './sqlite-connection';

const systemClock: Clock = {
  getTime: Date.now,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export type NodeHistory = Awaited<ReturnType<typeof openNodeHistory>>;

/** A history with default settings that are kept only in memory. */
export async function openNodeHistory({
  connection = openNodeConnection(),
  clock = systemClock,
} = {}) {
  const settings = await loadSettingsStore({
    getItem: async () => null,
    setItem: async () => {},
  });
  const history: HistoryContext = {
    database: await openAppDatabase(connection),
    clock,
    getStayThresholds: () => selectStayThresholds(settings.getState()),
  };
  return { ...history, settings };
}
