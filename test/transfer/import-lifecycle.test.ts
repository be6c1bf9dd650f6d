import { writeCachedAddress } from '@/db/address-cache';
import { saveAddressSpan } from '@/db/address-spans';
import { readDatabaseSizeBytes } from '@/db/storage';
import { getAddressKey } from '@/lib/geo/coordinates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { mergeStagedImport } from '@/location/import/merge-import';
import {
  discardStagedImport,
  stageImport,
} from '@/location/import/stage-import';
import { readLastImport, undoLastImport } from '@/location/import/undo-import';
import { recordFixes } from '@/location/record-fixes';
import { JobCancelledError } from '@/transfer/job';

import type { NodeHistory } from '../../dev/node/history';
import { listStays } from '../support/tables';
import { createFile } from './support/files';
import {
  createForeignBackup,
  createGpx,
  createPoint,
  createWalk,
  recordDay,
  START_TS,
} from './support/fixtures';
import {
  dumpHistory,
  importContents,
  measureHistory,
  openTestHistory,
} from './support/history';

const LONG_GPX = createGpx(createWalk(START_TS - 10 * DAY_MS, 2500));

let history: NodeHistory;
let initialDump: unknown;

beforeEach(async () => {
  history = await openTestHistory();
  await recordDay(history, 0);
  initialDump = await dumpHistory(history);
});

async function undoNewestImport() {
  const lastImport = await readLastImport(history.database);
  await undoLastImport(history, history.settings, lastImport!.id);
}

/** Calls listener once, after the next commit that changes fixes. */
function onNextFixCommit(listener: () => void) {
  const unsubscribe = history.database.subscribe(({ topic }) => {
    if (topic === 'fixes') {
      unsubscribe();
      listener();
    }
  });
}

describe("a file's first fix", () => {
  const lastRecordedTs = START_TS + 4 * MINUTE_MS;

  test('continues history within 10 minutes', async () => {
    await importContents(
      history,
      createGpx([createPoint(lastRecordedTs + 10 * MINUTE_MS, 500)]),
    );

    expect((await measureHistory(history)).distanceMm).toBe(500_000);
  });

  test('is a break after a longer gap, so no stay reaches across it', async () => {
    const expectedStays = await listStays(history);

    await importContents(
      history,
      createGpx([createPoint(lastRecordedTs + HOUR_MS, 400)]),
    );

    expect(await listStays(history)).toEqual(expectedStays);
  });
});

describe('changes nothing when', () => {
  test('reading is cancelled', async () => {
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expect(
      stageImport(history, [createFile(LONG_GPX)], options),
    ).rejects.toThrow(JobCancelledError);

    expect(await dumpHistory(history)).toEqual(initialDump);
  });

  test('the preview is discarded', async () => {
    await discardStagedImport(
      history,
      await stageImport(history, [createFile(LONG_GPX)]),
    );

    expect(await dumpHistory(history)).toEqual(initialDump);
  });

  test('merging is cancelled after its first batch', async () => {
    const staged = await stageImport(history, [createFile(LONG_GPX)]);
    const controller = new AbortController();
    onNextFixCommit(() => controller.abort());

    await expect(
      mergeStagedImport(history, history.settings, staged, controller),
    ).rejects.toThrow(JobCancelledError);

    expect(await dumpHistory(history)).toEqual(initialDump);
  });
});

describe('undo', () => {
  test('removes the fixes, addresses, routes, places and settings of every file', async () => {
    const report = await importContents(
      history,
      createGpx(createWalk()),
      await createForeignBackup(),
    );
    expect(report).toMatchObject({
      addedCount: 25,
      addedAddressCount: 2,
      addedRouteCount: 2,
      addedPlaceCount: 2,
      changedSettingCount: 2,
    });

    await undoNewestImport();

    expect(await dumpHistory(history)).toEqual(initialDump);
  });

  test('removes addresses that were looked up for imported stays', async () => {
    const times = [START_TS - DAY_MS, START_TS - DAY_MS + HOUR_MS];
    await importContents(
      history,
      createGpx(times.map(time => createPoint(time, 9000))),
    );
    const stay = (await listStays(history))[0]!;
    const address = 'Calle Mayor 1';
    await history.database.runTransaction(async transaction => {
      await saveAddressSpan(transaction, { ...stay, address, importId: null });
      await writeCachedAddress(transaction, {
        key: getAddressKey(stay),
        address,
        fetchedAt: START_TS,
      });
    });

    await undoNewestImport();

    expect(await dumpHistory(history)).toEqual(initialDump);
  });

  test('returns the space that the import took', async () => {
    const expectedSizeBytes = await readDatabaseSizeBytes(history.database);
    await importContents(history, LONG_GPX);

    await undoNewestImport();

    expect(await readDatabaseSizeBytes(history.database)).toBe(
      expectedSizeBytes,
    );
  });

  test('keeps an earlier import of several files', async () => {
    await importContents(
      history,
      createGpx(createWalk()),
      createGpx(createWalk(START_TS + HOUR_MS)),
    );
    const expectedDump = await dumpHistory(history);
    await importContents(history, createGpx(createWalk(START_TS, 200)));

    await undoNewestImport();

    expect(await dumpHistory(history)).toEqual(expectedDump);
  });

  test('keeps a setting that the owner changed after the import', async () => {
    await importContents(history, await createForeignBackup());
    await history.settings.updateState({ stayMinMinutes: 15 });

    await undoNewestImport();

    expect(history.settings.getState()).toMatchObject({
      stayMinMinutes: 15,
      units: 'km',
    });
  });

  test('repeated with the same id does not reach the import before it', async () => {
    const expectedReport = await importContents(
      history,
      createGpx(createWalk()),
    );
    await importContents(history, createGpx(createWalk(START_TS + DAY_MS)));
    const { id } = (await readLastImport(history.database))!;

    await undoLastImport(history, history.settings, id);
    await undoLastImport(history, history.settings, id);

    expect((await readLastImport(history.database))?.report).toEqual(
      expectedReport,
    );
  });

  test('keeps fixes that were recorded during the import', async () => {
    let recording: Promise<void> | undefined;
    onNextFixCommit(() => {
      recording = recordFixes(history, createWalk(START_TS + HOUR_MS, 20));
    });
    await importContents(history, LONG_GPX);
    await recording;

    await undoNewestImport();

    expect((await measureHistory(history)).fixCount).toBe(25);
  });
});

describe('overlapping requests', () => {
  const files = [createFile(createGpx(createWalk(START_TS + DAY_MS, 20)))];

  test('a second import is refused while the first is reading', async () => {
    const results = await Promise.allSettled([
      stageImport(history, files),
      stageImport(history, files),
    ]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'busy' } },
    ]);
  });

  test('confirming twice merges once', async () => {
    const staged = await stageImport(history, files);
    const mergeImport = () =>
      mergeStagedImport(history, history.settings, staged);

    const results = await Promise.allSettled([mergeImport(), mergeImport()]);

    expect(results).toMatchObject([
      { value: { addedCount: 20 } },
      { reason: { code: 'expired' } },
    ]);
  });

  test('a new import replaces an abandoned preview, even if that is discarded late', async () => {
    const abandoned = await stageImport(history, [createFile(LONG_GPX)]);
    const staged = await stageImport(history, files);
    await discardStagedImport(history, abandoned);

    const report = await mergeStagedImport(history, history.settings, staged);

    expect(report.addedCount).toBe(20);
  });
});
