import type { AppStateStatus } from 'react-native';

import { createPhoneClock } from '@/services/phone/clock';
import { createForegroundFlag } from '@/services/phone/foreground-flag';
import { createOnlineFlag } from '@/services/phone/online-flag';

afterEach(() => {
  jest.restoreAllMocks();
});

describe('the online flag', () => {
  function createFlag() {
    const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
    return { netInfo, isOnline: createOnlineFlag(netInfo) };
  }

  test("turns off NetInfo's reachability requests", () => {
    const [configuration] = createFlag().netInfo.configure.mock.calls[0];

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reads isConnected %s as %s', (isConnected, expected) => {
    const { netInfo, isOnline } = createFlag();
    const [listener] = netInfo.addEventListener.mock.calls[0];
    listener({ isConnected, isInternetReachable: false });

    expect(isOnline.getValue()).toBe(expected);
  });
});

test('the foreground flag ignores the inactive state of iOS', () => {
  const appState = {
    currentState: 'active' as AppStateStatus,
    addEventListener: jest.fn(),
  };
  const isForeground = createForegroundFlag(appState);
  const reportedValues: boolean[] = [];
  isForeground.subscribe(() => reportedValues.push(isForeground.getValue()));
  const [, listener] = appState.addEventListener.mock.calls[0];
  for (const state of [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ] as const) {
    appState.currentState = state;
    listener(state);
  }

  expect(reportedValues).toEqual([false, true]);
});

test('the clock follows a change of time zone within a second', () => {
  const options = new Intl.DateTimeFormat().resolvedOptions();
  const resolvedOptions = jest.spyOn(
    Intl.DateTimeFormat.prototype,
    'resolvedOptions',
  );
  const clock = createPhoneClock(Intl);
  resolvedOptions.mockReturnValue({ ...options, timeZone: 'Europe/Berlin' });
  expect(clock.getTimeZone()).toBe('Europe/Berlin');

  resolvedOptions.mockReturnValue({ ...options, timeZone: 'Asia/Tokyo' });
  jest.spyOn(Date, 'now').mockReturnValue(clock.getTime() + 1000);
  expect(clock.getTimeZone()).toBe('Asia/Tokyo');
});
