import { MINUTE_MS } from '@/lib/time/durations';

import { createLocation } from '../phone/stand-ins/geolocation';
import { createRecordingPhone, getMinuteTs, STATIONARY } from './test-phone';

const MORNING_MINUTE = 13 * 60;
/** Three minutes' walk at 1.4 m/s. */
const WAKE_DISTANCE_M = 252;
const EXPECTED_NIGHT_STAY = {
  startTs: getMinuteTs(0),
  endTs: expect.closeTo(getMinuteTs(MORNING_MINUTE - 3), -1),
  status: 'closed',
};

/** Arrives home at minute 0. The library turns GPS off five minutes later. */
async function createRestingPhone() {
  const recordingPhone = await createRecordingPhone();
  await recordingPhone.phone.moveTo(0, 0);
  await recordingPhone.phone.moveTo(5, 0, STATIONARY);
  return recordingPhone;
}

describe('a night at rest', () => {
  test('is reported as a rest', async () => {
    const { recorder } = await createRestingPhone();

    expect(recorder.state.getState().isAtRest).toBe(true);
  });

  test('is one stay even if the process is killed', async () => {
    const { phone } = await createRestingPhone();
    phone.killProcess();
    await phone.moveTo(MORNING_MINUTE, WAKE_DISTANCE_M);
    await phone.openApp();

    expect(await phone.readStays()).toMatchObject([EXPECTED_NIGHT_STAY]);
  });

  test('is one stay if the first location of the morning is inaccurate', async () => {
    const { phone } = await createRestingPhone();
    await phone.moveTo(MORNING_MINUTE - 1, 900, { coords: { accuracy: 1400 } });
    await phone.moveTo(MORNING_MINUTE, WAKE_DISTANCE_M);

    expect(await phone.readStays()).toMatchObject([EXPECTED_NIGHT_STAY]);
  });

  test("is one stay if the library wakes with the evening's cached location", async () => {
    const { phone } = await createRestingPhone();
    await phone.moveTo(MORNING_MINUTE, 0, {
      age: (MORNING_MINUTE - 5) * MINUTE_MS,
    });
    await phone.moveTo(MORNING_MINUTE, WAKE_DISTANCE_M);

    expect(await phone.readStays()).toMatchObject([EXPECTED_NIGHT_STAY]);
  });

  test('is an open stay when the owner opens the app at home', async () => {
    const { phone } = await createRestingPhone();
    await phone.setForeground(false);
    phone.geolocation.native.currentLocation = createLocation(
      getMinuteTs(MORNING_MINUTE),
      2,
      STATIONARY,
    );
    await phone.setForeground(true);

    expect(await phone.readStays()).toMatchObject([
      { endTs: getMinuteTs(MORNING_MINUTE), status: 'open' },
    ]);
  });
});

test('a gap while moving is not a stay', async () => {
  const { phone } = await createRecordingPhone();
  await phone.moveTo(0, 0);
  await phone.moveTo(MORNING_MINUTE, WAKE_DISTANCE_M);

  expect(await phone.readStays()).toEqual([]);
});

describe('a pause', () => {
  test('stops tracking and closes the open stay', async () => {
    const { phone, recorder } = await createRestingPhone();
    await phone.moveTo(30, 0, STATIONARY);
    await recorder.setRecording(false);

    expect(phone.geolocation.native.state.enabled).toBe(false);
    expect(await phone.readStays()).toMatchObject([
      { endTs: getMinuteTs(30), status: 'closed' },
    ]);
  });

  test('at home does not count as time at home', async () => {
    const { phone, recorder } = await createRestingPhone();
    await recorder.setRecording(false);
    await recorder.setRecording(true);
    await phone.moveTo(MORNING_MINUTE, 0);

    expect(await phone.readStays()).toEqual([]);
  });

  test('breaks the track even if recording resumes at once', async () => {
    const { phone, recorder } = await createRecordingPhone();
    await phone.moveTo(0, 0);
    await Promise.all([
      recorder.setRecording(false),
      recorder.setRecording(true),
    ]);
    await phone.moveTo(1, 80);

    expect((await phone.readFixes())[1]).toMatchObject({ startsSegment: true });
  });

  test('keeps out a location that was cached during it', async () => {
    const { phone, recorder } = await createRestingPhone();
    await recorder.setRecording(false);
    await recorder.setRecording(true);
    await phone.moveTo(MORNING_MINUTE, 5000, { age: 60 * MINUTE_MS });

    expect(await phone.readFixes()).toHaveLength(1);
  });

  test('still shows the current position, without storing it', async () => {
    const { phone, recorder } = await createRecordingPhone();
    await recorder.setRecording(false);
    phone.geolocation.native.currentLocation = createLocation(
      getMinuteTs(1),
      0,
    );
    await recorder.requestPosition();

    expect(recorder.state.getState().position).toEqual({ lat: 48, lon: 11 });
    expect(await phone.readFixes()).toEqual([]);
  });
});
