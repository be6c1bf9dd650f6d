import type { AppDatabase } from '@/db/database';
import type { StayThresholds } from '@/lib/stays/stay';
import type { Clock } from '@/services/clock';

/** What every job that writes history depends on. */
export type HistoryContext = {
  database: AppDatabase;
  clock: Clock;
  getStayThresholds(): StayThresholds;
};
