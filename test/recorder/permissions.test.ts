import { AuthorizationStatus } from '@transistorsoft/background-geolocation-types';

import {
  createRecordingPhone,
  createTestPhone,
  flushPromises,
  STATIONARY,
} from './test-phone';

const { Denied, NotDetermined, WhenInUse } = AuthorizationStatus;

describe('on first launch', () => {
  async function openNewApp() {
    const phone = await createTestPhone();
    phone.geolocation.changeProvider({ status: NotDetermined });
    return { phone, ...(await phone.openApp()) };
  }

  test('permission is granted in two steps', async () => {
    const { recorder } = await openNewApp();
    expect(recorder.state.getState().permission).toBe('undetermined');

    await recorder.requestPermission('foreground');
    expect(recorder.state.getState().permission).toBe('foreground');

    await recorder.requestPermission('background');
    expect(recorder.state.getState().permission).toBe('background');
  });

  test('a rejection with a bare number is a denial', async () => {
    const { phone, recorder } = await openNewApp();
    phone.geolocation.native.promptAnswer = Denied;
    await recorder.requestPermission('foreground');

    expect(recorder.state.getState().permission).toBe('denied');
  });

  test('recording stays paused without permission, which is no revocation', async () => {
    const { recorder, settings } = await openNewApp();
    await recorder.setRecording(true);

    expect(settings.getState().isRecording).toBe(false);
    expect(recorder.state.getState().hasUnseenRevocation).toBe(false);
  });
});

describe('a revocation', () => {
  test('pauses recording while the app is open', async () => {
    const { phone, settings } = await createRecordingPhone();
    phone.geolocation.changeProvider({ status: Denied });
    await flushPromises();

    expect(settings.getState().isRecording).toBe(false);
    expect(phone.geolocation.native.state.enabled).toBe(false);
  });

  test('is reported at the next launch, even if a headless task saw it first', async () => {
    const { phone } = await createRecordingPhone();
    phone.killProcess();
    phone.geolocation.changeProvider({ status: Denied });
    await (await phone.startProcess()).recorder.synchronize();
    const { recorder } = await phone.openApp();

    expect(recorder.state.getState().hasUnseenRevocation).toBe(true);
  });

  test('is reported only once', async () => {
    const { phone, recorder } = await createRecordingPhone();
    phone.geolocation.changeProvider({ status: Denied });
    await flushPromises();
    recorder.acknowledgeRevocation();
    await recorder.synchronize();

    expect(recorder.state.getState().hasUnseenRevocation).toBe(false);
  });

  test('that ends in the background leaves a break and recording on', async () => {
    const { phone } = await createRecordingPhone();
    await phone.moveTo(0, 0, STATIONARY);
    await phone.setForeground(false);
    phone.geolocation.changeProvider({ enabled: false });
    await flushPromises();
    phone.geolocation.changeProvider({ enabled: true });
    await phone.moveTo(120, 0);

    expect((await phone.readFixes())[1]).toMatchObject({ startsSegment: true });
    expect(await phone.readStays()).toEqual([]);
  });
});

describe('with foreground permission only', () => {
  async function createForegroundOnlyPhone() {
    const { phone } = await createRecordingPhone();
    phone.geolocation.changeProvider({ status: WhenInUse });
    await phone.moveTo(0, 0);
    return phone;
  }

  test('tracks only while the app is open', async () => {
    const phone = await createForegroundOnlyPhone();
    await phone.setForeground(false);
    expect(phone.geolocation.native.state.enabled).toBe(false);

    await phone.setForeground(true);
    expect(phone.geolocation.native.state.enabled).toBe(true);
  });

  test('wakes the library from a rest', async () => {
    const phone = await createForegroundOnlyPhone();
    await phone.moveTo(5, 0, STATIONARY);

    expect(phone.geolocation.native.state.isMoving).toBe(true);
  });

  test.each([
    { closedMinutes: 2, startsSegment: false },
    { closedMinutes: 11, startsSegment: true },
  ])(
    'closing the app for $closedMinutes minutes sets startsSegment to $startsSegment',
    async ({ closedMinutes, startsSegment }) => {
      const phone = await createForegroundOnlyPhone();
      await phone.setForeground(false);
      await phone.setForeground(true);
      await phone.moveTo(closedMinutes, 50);

      expect((await phone.readFixes())[1]).toMatchObject({ startsSegment });
    },
  );
});
