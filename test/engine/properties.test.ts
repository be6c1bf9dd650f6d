import fc from 'fast-check';

import { readHistoryView, readTimeline } from '@/db/history-view';
import { measureWindow, readTrack } from '@/db/tracks';
import { measureDistanceM } from '@/lib/geo/distance';
import { deleteHistory } from '@/location/delete-history';
import {
  createImportMerger,
  deleteImportedFixes,
} from '@/location/import-fixes';
import { recordFixes } from '@/location/record-fixes';

import {
  recordingArbitrary,
  recordingWithWindowArbitrary,
} from '../support/fixes';
import {
  createHistoryContext,
  createRecordedHistory,
} from '../support/history-context';
import {
  expectDerivedDataToEqualRebuild,
  listStoredFixes,
  readTables,
} from '../support/tables';

const checkProperty = (...args) => fc.assert(fc.asyncProperty(...args));

async function readHistoryTables({ database }) {
  const { fixes, hour_summaries, stays } = await readTables(database);
  return { fixes, hour_summaries, stays };
}

function sumFixesPlainly(storedFixes, { startTs, endTs }) {
  const fixes = storedFixes.filter(
    // Of two fixes that meet at startTs, only the later one is in the window.
    (fix, index) =>
      fix.timestamp >= startTs &&
      fix.arrivedTs <= endTs &&
      storedFixes[index + 1]?.arrivedTs !== startTs,
  );
  const totals = {
    fixCount: fixes.length,
    distanceMm: 0,
    movingMs: 0,
    elapsedMs: 0,
  };
  fixes.forEach((fix, index) => {
    totals.elapsedMs =
      Math.min(fix.timestamp, endTs) - Math.max(fixes[0].arrivedTs, startTs);
    const durationMs = fix.arrivedTs - fixes[index - 1]?.timestamp;
    if (durationMs <= 600_000 && !fix.startsSegment) {
      const stepMm = Math.round(measureDistanceM(fixes[index - 1], fix) * 1000);
      totals.distanceMm += stepMm;
      totals.movingMs += stepMm / durationMs >= 0.5 ? durationMs : 0;
    }
  });
  return totals;
}

test("any window's totals equal a plain sum over its fixes", () =>
  checkProperty(recordingWithWindowArbitrary, async ({ fixes, window }) => {
    const history = await createRecordedHistory(fixes);
    const expected = sumFixesPlainly(await listStoredFixes(history), window);
    expect(await measureWindow(history.database, window)).toMatchObject(
      expected,
    );
  }));

test('a line from hour summaries has the same segments as one from fixes', () =>
  checkProperty(recordingWithWindowArbitrary, async ({ fixes, window }) => {
    const { database } = await createRecordedHistory(fixes);
    const readSegmentTimes = async maxVertexCount =>
      (await readTrack(database, window, maxVertexCount)).segments.map(
        segment => [segment[0].arrivedTs, segment.at(-1).timestamp],
      );
    expect(await readSegmentTimes(0)).toEqual(await readSegmentTimes(Infinity));
  }));

test('restarting after every fix gives the same history as one batch', () =>
  checkProperty(recordingArbitrary, async fixes => {
    // recordFixes keeps no state outside the database, so each call is a restart.
    const history = await createHistoryContext();
    for (const fix of fixes) {
      await recordFixes(history, [fix]);
    }
    expect(await readHistoryTables(history)).toEqual(
      await readHistoryTables(await createRecordedHistory(fixes)),
    );
    await expectDerivedDataToEqualRebuild(history);
  }));

test('delivering every batch twice changes nothing', () =>
  checkProperty(
    recordingArbitrary,
    fc.integer({ min: 1, max: 9 }),
    async (fixes, batchSize) => {
      const history = await createHistoryContext();
      for (let index = 0; index < fixes.length; index += batchSize) {
        await recordFixes(history, fixes.slice(index, index + batchSize));
        await recordFixes(history, fixes.slice(index, index + batchSize));
      }
      expect(await readHistoryTables(history)).toEqual(
        await readHistoryTables(await createRecordedHistory(fixes)),
      );
    },
  ));

test('fixes in any order leave derived data equal to a rebuild', () =>
  checkProperty(
    recordingArbitrary.chain(fixes => fc.shuffledSubarray(fixes)),
    async fixes =>
      expectDerivedDataToEqualRebuild(await createRecordedHistory(fixes)),
  ));

describe('importing into recorded history', () => {
  const importArbitrary = fc
    .tuple(
      recordingArbitrary,
      fc.infiniteStream(fc.constantFrom(0, 0, 0, 700_000, 40_000_000)),
    )
    .map(([fixes, durationsMs]) =>
      fixes.map(fix => {
        const durationMs = durationsMs.next().value;
        return durationMs > 0
          ? {
              ...fix,
              kind: 'visit',
              timestamp: fix.timestamp + durationMs,
              address: `No. ${fix.timestamp}`,
            }
          : fix;
      }),
    );

  test('keeps fixes from overlapping, and derived data equal to a rebuild', () =>
    checkProperty(
      recordingArbitrary,
      importArbitrary,
      async (fixes, importedFixes) => {
        const history = await createRecordedHistory(fixes);
        await createImportMerger(history, 1).mergeFixes(importedFixes);
        const times = (await listStoredFixes(history)).flatMap(fix => [
          fix.arrivedTs,
          fix.timestamp,
        ]);
        expect(times).toEqual([...times].sort((a, b) => a - b));
        await expectDerivedDataToEqualRebuild(history);
      },
    ));

  test('adds nothing the second time', () =>
    checkProperty(
      recordingArbitrary,
      importArbitrary,
      async (fixes, importedFixes) => {
        const history = await createRecordedHistory(fixes);
        await createImportMerger(history, 1).mergeFixes(importedFixes);
        const expected = await listStoredFixes(history);
        await createImportMerger(history, 2).mergeFixes(importedFixes);
        expect(await listStoredFixes(history)).toEqual(expected);
      },
    ));

  test('is undone exactly', () =>
    checkProperty(
      recordingArbitrary,
      importArbitrary,
      async (fixes, importedFixes) => {
        const history = await createRecordedHistory(fixes);
        const expected = await readHistoryTables(history);
        await createImportMerger(history, 1).mergeFixes(importedFixes);
        const endTs = Math.max(...importedFixes.map(fix => fix.timestamp));
        await deleteImportedFixes(history, 1, {
          startTs: importedFixes[0].arrivedTs,
          endTs,
        });
        expect(await readHistoryTables(history)).toEqual(expected);
      },
    ));
});

test('deleting any range empties it, and leaves derived data equal to a rebuild', () =>
  checkProperty(recordingWithWindowArbitrary, async ({ fixes, window }) => {
    const history = await createRecordedHistory(fixes);
    await deleteHistory(history, {
      startTs: window.startTs,
      beforeTs: window.endTs + 1,
    });
    const remainingFixes = (await listStoredFixes(history)).filter(
      fix => fix.timestamp > window.startTs && fix.arrivedTs <= window.endTs,
    );
    expect(remainingFixes).toEqual([]);
    await expectDerivedDataToEqualRebuild(history);
  }));

describe('a timeline', () => {
  async function readDay({ fixes, window }) {
    const { database } = await createRecordedHistory(fixes);
    const { totals, stays } = await readHistoryView(database, window);
    return { totals, ...(await readTimeline(database, window, stays)) };
  }

  test('has no overlap and no hole between its first and last fix', () =>
    checkProperty(recordingWithWindowArbitrary, async input => {
      const { items, totals } = await readDay(input);
      fc.pre(totals.elapsedMs > 0);
      expect(items.slice(1).map(item => item.startTs)).toEqual(
        items.slice(0, -1).map(item => item.endTs),
      );
      expect(items[0].startTs).toBeLessThanOrEqual(totals.extent.startTs);
      expect(items.at(-1).endTs).toBeGreaterThanOrEqual(totals.extent.endTs);
    }));

  test('has distances that add up to the total', () =>
    checkProperty(recordingWithWindowArbitrary, async input => {
      const { items, withinStaysMm, totals } = await readDay(input);
      const trips = items.filter(item => item.kind === 'trip');
      expect(
        trips.reduce((sum, trip) => sum + trip.distanceMm, withinStaysMm),
      ).toBe(totals.distanceMm);
    }));
});
