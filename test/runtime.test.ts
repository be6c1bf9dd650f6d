import { deleteAllData, deleteHistoryRange } from '@/runtime/deletion';
import { openRuntime } from '@/runtime/runtime';

import { getTs, ORIGIN } from './support/fixes';
import { createTestServices } from './support/services';
import { listStoredFixes } from './support/tables';
import { createFile } from './transfer/support/files';

async function openRecordingRuntime() {
  const services = createTestServices();
  const runtime = await openRuntime(services);
  services.files.pickFiles.mockResolvedValue([
    createFile(`time,lat,lon\n${getTs(0)},48,11`),
  ]);
  services.positionSource.state.setState({ hasSignal: true, position: ORIGIN });
  await runtime.recorder.synchronize();
  return runtime;
}

async function expectNewestFixToBeFresh({ history }) {
  await new Promise(resolve => setTimeout(resolve));
  expect((await listStoredFixes(history)).at(-1)).toMatchObject({
    importId: null,
    timestamp: history.clock.getTime(),
  });
}

test('a fresh fix follows a deletion, so that a rest has one to extend', async () => {
  const runtime = await openRecordingRuntime();
  await deleteAllData(runtime);
  await expectNewestFixToBeFresh(runtime);
});

test('a fresh fix follows an import', async () => {
  const runtime = await openRecordingRuntime();
  await runtime.importSession.pickFiles();
  await runtime.importSession.confirmImport();
  await expectNewestFixToBeFresh(runtime);
});

test('a deletion discards files that were still being read', async () => {
  const runtime = await openRecordingRuntime();
  await Promise.all([
    runtime.importSession.pickFiles(),
    deleteHistoryRange(runtime, { startTs: 0, beforeTs: getTs(60) }),
  ]);
  expect(await runtime.database.execute('SELECT * FROM staged_fixes')).toEqual(
    [],
  );
});

test('a fix queued in Tokyo keeps Tokyo time when it is stored in Los Angeles', async () => {
  const { services, recorder, history } = await openRecordingRuntime();
  for (const [hour, timeZone] of [
    'Asia/Tokyo',
    'America/Los_Angeles',
  ].entries()) {
    services.positionSource.injectPositions([
      { lat: 35.68, lon: 139.77, timestamp: getTs(hour * 3600) },
    ]);
    services.clock.getTimeZone = () => timeZone;
    await recorder.synchronize();
  }
  expect((await listStoredFixes(history)).map(fix => fix.utcOffsetMin)).toEqual(
    [540, 540],
  );
});
