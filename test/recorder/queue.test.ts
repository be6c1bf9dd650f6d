import { createLocation } from '../phone/stand-ins/geolocation';
import { createRecordingPhone, getMinuteTs } from './test-phone';

test('stores a fix once when it arrives both live and in the queue', async () => {
  const { phone } = await createRecordingPhone();
  await phone.moveTo(1, 0);

  expect(await phone.readFixes()).toMatchObject([
    { timestamp: getMinuteTs(1), lat: 48, lon: 11 },
  ]);
  expect(phone.geolocation.native.queue).toEqual([]);
});

test('ignores sample locations', async () => {
  const { phone } = await createRecordingPhone();
  await phone.moveTo(1, 0, { sample: true });

  expect(await phone.readFixes()).toEqual([]);
});

test('drains a backlog of several batches at launch', async () => {
  const { phone } = await createRecordingPhone();
  phone.killProcess();
  for (let minute = 0; minute < 450; minute++) {
    phone.geolocation.recordLocation(
      createLocation(getMinuteTs(minute), minute * 80),
    );
  }
  await phone.openApp();

  expect(await phone.readFixes()).toHaveLength(450);
});

test('drains in a headless task without calling ready', async () => {
  const { phone } = await createRecordingPhone();
  phone.killProcess();
  await phone.moveTo(1, 0);
  const { recorder } = await phone.startProcess();
  await recorder.synchronize();

  expect(await phone.readFixes()).toHaveLength(1);
  expect(phone.geolocation.native).toMatchObject({
    isReady: false,
    state: { enabled: true },
  });
});

test('stores nothing twice after a crash between commit and removal', async () => {
  const { phone } = await createRecordingPhone();
  const destroyLocation = jest
    .spyOn(phone.geolocation.library, 'destroyLocation')
    .mockReturnValue(new Promise(() => {}));
  await phone.moveTo(1, 0);
  const committedFixes = await phone.readFixes();
  phone.killProcess();
  destroyLocation.mockRestore();
  await phone.openApp();

  expect(committedFixes).toHaveLength(1);
  expect(await phone.readFixes()).toEqual(committedFixes);
  expect(phone.geolocation.native.queue).toEqual([]);
});

describe('when the database cannot be written', () => {
  async function failOneWrite() {
    const { phone, recorder } = await createRecordingPhone();
    await phone.history.database.execute('PRAGMA query_only = ON');
    await phone.moveTo(1, 0);
    return { phone, recorder };
  }

  test('keeps the fix queued and reports the error', async () => {
    const { phone, recorder } = await failOneWrite();

    expect(phone.geolocation.native.queue).toHaveLength(1);
    expect(recorder.state.getState().hasWriteError).toBe(true);
  });

  test('stores the fix and clears the error once it can', async () => {
    const { phone, recorder } = await failOneWrite();
    await phone.history.database.execute('PRAGMA query_only = OFF');
    await phone.moveTo(2, 80);

    expect(await phone.readFixes()).toHaveLength(2);
    expect(recorder.state.getState().hasWriteError).toBe(false);
  });
});

test('labels each fix as foreground or background', async () => {
  const { phone } = await createRecordingPhone();
  await phone.moveTo(1, 0);
  await phone.setForeground(false);
  await phone.moveTo(2, 80);

  expect(await phone.readFixes()).toMatchObject([
    { source: 'fg' },
    { source: 'bg' },
  ]);
});

test("stores the UTC offset of the phone's zone", async () => {
  const { phone } = await createRecordingPhone({ timeZone: 'Asia/Kolkata' });
  await phone.moveTo(1, 0);

  expect(await phone.readFixes()).toMatchObject([{ utcOffsetMin: 330 }]);
});

test('starts from the newest stored fix after a relaunch', async () => {
  const { phone } = await createRecordingPhone();
  await phone.moveTo(1, 0);
  phone.killProcess();
  const { recorder } = await phone.openApp();

  expect(recorder.state.getState()).toMatchObject({
    lastFixTs: getMinuteTs(1),
    position: { lat: 48, lon: 11 },
  });
});

describe('discardQueueDuring', () => {
  test("deletes the library's queue and log", async () => {
    const { phone, recorder } = await createRecordingPhone();
    phone.geolocation.native.queue.push(createLocation(getMinuteTs(1), 0));
    await recorder.discardQueueDuring(async () => {});

    expect(phone.geolocation.native.queue).toEqual([]);
    expect(phone.geolocation.library.logger.destroyLog).toHaveBeenCalled();
  });

  test('stores no fix until the callback ends', async () => {
    const { phone, recorder } = await createRecordingPhone();
    await recorder.discardQueueDuring(async () => {
      await phone.moveTo(1, 0);
      expect(await phone.readFixes()).toEqual([]);
    });
    await recorder.synchronize();

    expect(await phone.readFixes()).toHaveLength(1);
  });
});
