// Recomputes hour summaries and stays from stored fixes. Recording, importing,
// deleting and rebuilding all call this module, so they produce identical results.
import { assignStayAddresses } from '@/db/address-spans';
import type { SqlSession, SqlTransaction } from '@/db/database';
import { readEngineState, writeEngineState } from '@/db/engine-state';
import { readFixAfter, readFixAtOrBefore, readFixes } from '@/db/fixes';
import { readClusterBefore, replaceHourSummaries } from '@/db/hour-summaries';
import { assignStayPlaces } from '@/db/stay-places';
import { replaceStays, updateOpenStay } from '@/db/stays';
import type { StayThresholds } from '@/lib/stays/stay';
import { isClusterAStay } from '@/lib/stays/stay-detection';
import { type TimeWindow, UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import type { Fix } from '@/lib/tracks/fix';
import {
  getHourEndTs,
  getHourStartTs,
  summarizeHours,
} from '@/lib/tracks/hour-summary';

import type { HistoryContext } from './history-context';

/** Bounds the time for which one transaction holds the connection. */
export const FIXES_PER_TRANSACTION = 2000;

const RESYNC_FIX_COUNT = 200;

/** The window from startTs that holds fixCount fixes, or all the rest if fewer remain. */
export async function readBatchWindow(
  session: SqlSession,
  startTs: number,
  fixCount = FIXES_PER_TRANSACTION,
): Promise<TimeWindow> {
  const lastFix = await readFixAfter(session, startTs - 1, fixCount - 1);
  return { startTs, endTs: lastFix?.arrivedTs ?? UNBOUNDED_WINDOW.endTs };
}

/** knownFixes are consecutive stored fixes within window, which need not be read again. */
async function readFixesAround(
  session: SqlSession,
  window: TimeWindow,
  knownFixes: Fix[],
) {
  const firstFix = knownFixes[0];
  const lastFix = knownFixes.at(-1);
  if (!firstFix || !lastFix) {
    return readFixes(session, window);
  }
  const earlierFixes = await readFixes(session, {
    ...window,
    endTs: firstFix.arrivedTs - 1,
  });
  const laterFixes = await readFixes(session, {
    ...window,
    startTs: lastFix.arrivedTs + 1,
  });
  return earlierFixes.concat(knownFixes, laterFixes);
}

/** Derives the whole hours that window touches. Returns the next hour, or null after the last. */
export async function deriveHours(
  transaction: SqlTransaction,
  window: TimeWindow,
  thresholds: StayThresholds,
  knownFixes: Fix[] = [],
): Promise<number | null> {
  const isLastBatch = window.endTs === UNBOUNDED_WINDOW.endTs;
  const hours = {
    startTs: getHourStartTs(window.startTs),
    endTs: getHourEndTs(window.endTs),
  };
  const previous = {
    fix: await readFixAtOrBefore(transaction, hours.startTs - 1),
    cluster: await readClusterBefore(transaction, hours.startTs),
  };
  const { summaries, closedStays, cluster } = summarizeHours(
    await readFixesAround(transaction, hours, knownFixes),
    previous,
    thresholds,
  );
  await replaceHourSummaries(transaction, hours, summaries);

  // The unfinished cluster is written by the batch that closes it, or by the last batch.
  const stays =
    isLastBatch && cluster && isClusterAStay(cluster, thresholds)
      ? [...closedStays, cluster]
      : closedStays;
  const stayWindow = {
    startTs: previous.cluster?.startTs ?? hours.startTs,
    endTs: cluster && !isLastBatch ? cluster.startTs - 1 : hours.endTs,
  };
  await replaceStays(transaction, stayWindow, stays);
  if (stays.length > 0) {
    const recording = await readEngineState(transaction, 'recording');
    await assignStayPlaces(transaction, stayWindow);
    await assignStayAddresses(transaction, stayWindow);
    await updateOpenStay(transaction, recording?.newestFixTs ?? null);
  }
  return isLastBatch ? null : hours.endTs + 1;
}

/** Derived data keeps the thresholds it was built with until rebuildStays replaces them. */
async function loadThresholds(
  history: HistoryContext,
  transaction: SqlTransaction,
) {
  const derivation = await readEngineState(transaction, 'derivation');
  if (derivation) {
    return derivation.thresholds;
  }
  const thresholds = history.getStayThresholds();
  await writeEngineState(transaction, 'derivation', {
    thresholds,
    rebuildFromTs: null,
  });
  return thresholds;
}

/**
 * Call after changing the fixes that arrived in changedWindow. Continues past it
 * until the stay detector reaches a state it had before, after which nothing differs.
 */
export async function updateDerivedData(
  history: HistoryContext,
  transaction: SqlTransaction,
  changedWindow: TimeWindow,
  writtenFixes: Fix[] = [],
) {
  const thresholds = await loadThresholds(history, transaction);
  // The step into the next fix has changed too.
  const { endTs } = await readBatchWindow(
    transaction,
    changedWindow.endTs + 1,
    1,
  );
  let window = { startTs: changedWindow.startTs, endTs };
  let knownFixes = writtenFixes;
  transaction.publishChange({ topic: 'fixes', window });

  while (true) {
    const oldCluster = await readClusterBefore(transaction, window.endTs + 1);
    const nextHourTs = await deriveHours(
      transaction,
      window,
      thresholds,
      knownFixes,
    );
    if (nextHourTs === null) {
      return;
    }
    const newCluster = await readClusterBefore(transaction, nextHourTs);
    if (JSON.stringify(newCluster) === JSON.stringify(oldCluster)) {
      return;
    }
    window = await readBatchWindow(transaction, nextHourTs, RESYNC_FIX_COUNT);
    knownFixes = [];
  }
}
