import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { SECOND_MS } from '@/lib/time/durations';

import type { Simulator } from './simulator';

const NOTICE_DURATION_MS = 4 * SECOND_MS;

const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });

function subscribeToSeconds(listener: () => void) {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

type SystemOverlayProps = {
  simulator: Simulator;
  onOpenPanel(): void;
};

/** The status bar, its notices and the home indicator. All stay inside the safe-area insets. */
export function SystemOverlay({
  simulator: { clock, device },
  onOpenPanel,
}: SystemOverlayProps) {
  const { isOnline, notice } = useStore(device);
  const time = useSyncExternalStore(subscribeToSeconds, () =>
    timeFormat.format(clock.getTime()),
  );
  const NetworkIcon = isOnline ? Wifi : Plane;

  useEffect(() => {
    const timer = setTimeout(
      () => device.setState({ notice: null }),
      NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [device, notice]);

  return (
    <>
      <div className="status-bar" aria-hidden>
        {/* Generated content, so that a text query for a time in the app cannot match it. */}
        <span data-time={time} />
        <span>
          <NetworkIcon size={17} strokeWidth={2.5} />
          <BatteryFull size={23} />
        </span>
      </div>
      {notice ? (
        <output className="system-notice">
          <strong>{notice.title}</strong>
          {notice.url ? (
            <a href={notice.url} target="_blank" rel="noreferrer">
              {notice.url}
            </a>
          ) : (
            <button onClick={onOpenPanel}>
              Change the permission in the simulator
            </button>
          )}
        </output>
      ) : (
        <button
          className="camera-cutout"
          aria-label="Simulator"
          title="Simulator"
          onClick={onOpenPanel}
        />
      )}
      <div className="home-indicator" />
    </>
  );
}
