import { expect, type Page } from '@playwright/test';

import type { LookupModes } from '../../dev/stand-ins/lookups';
import type {
  InjectedPosition,
  SimulatedSourceState,
} from '../../dev/stand-ins/position-source';
import type { DeviceState } from '../../dev/web/simulator/simulator';

/** Where the clock starts unless a flow passes another time: a Friday evening. */
const DEFAULT_NOW = '2026-06-12T18:30:00+02:00';

type OpenOptions = { now?: string };

export type SimulatorDriver = ReturnType<typeof createSimulatorDriver>;

export function createSimulatorDriver(page: Page) {
  async function waitForApp() {
    await page.getByTitle('Simulator').waitFor();
  }

  async function openInstall(query: string, now = DEFAULT_NOW) {
    await page.goto(`/?${query}&now=${encodeURIComponent(now)}`);
    await waitForApp();
  }

  return {
    /** An empty install before onboarding, with the permission undetermined. */
    openFresh: ({ now }: OpenOptions = {}) => openInstall('fresh', now),

    /** Onboarded and recording, with no history and no GPS signal: only injected positions are stored. */
    openOnboarded: ({ now }: OpenOptions = {}) => openInstall('days=0', now),

    /** Onboarded, recording and walking, after dayCount days of sample history. */
    openSample: ({
      now,
      dayCount = 8,
    }: OpenOptions & { dayCount?: number } = {}) =>
      openInstall(`days=${dayCount}`, now),

    async reloadApp() {
      await page.reload();
      await waitForApp();
    },

    /** Resolves once the recorder has stored positions and removed them from the queue. */
    async injectPositions(positions: InjectedPosition[]) {
      await page.evaluate(
        entries => window.simulator.positionSource.injectPositions(entries),
        positions,
      );
      await expect
        .poll(() =>
          page.evaluate(() => window.simulator.positionSource.readQueue(1)),
        )
        .toEqual([]);
    },

    /** Sets the permission, precision, prompt answer, signal, rest or position. */
    setLocationState: (changes: Partial<SimulatedSourceState>) =>
      page.evaluate(
        state => window.simulator.positionSource.state.setState(state),
        changes,
      ),

    readLocationState: () =>
      page.evaluate(() => window.simulator.positionSource.state.getState()),

    /** Sets the connection or the presence of a maps app. */
    setDeviceState: (changes: Partial<DeviceState>) =>
      page.evaluate(state => window.simulator.device.setState(state), changes),

    setLookupModes: (changes: Partial<LookupModes>) =>
      page.evaluate(
        modes => window.simulator.lookups.modes.setState(modes),
        changes,
      ),

    /** page.clock is no substitute: it replaces Date, which breaks the Date subclasses of date-fns. */
    advanceClock: (durationMs: number) =>
      page.evaluate(
        stepMs =>
          window.simulator.device.setState(({ clockOffsetMs }) => ({
            clockOffsetMs: clockOffsetMs + stepMs,
          })),
        durationMs,
      ),

    readOpenedUrls: () =>
      page.evaluate(() => window.simulator.device.getState().openedUrls),

    readHapticCount: () =>
      page.evaluate(() => window.simulator.device.getState().hapticCount),

    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
}
