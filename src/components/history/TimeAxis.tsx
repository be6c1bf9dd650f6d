import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SLIDER_PADDING } from '@/components/ui/SliderSurface';
import { getWindowFraction } from '@/lib/progress';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { formatLocalTime } from '@/lib/time/local-time';
import type { TimeWindow } from '@/lib/time/time-window';

const MAX_TICK_COUNT = 4.5;
const TICK_INTERVALS_MS = [
  ...[1, 2, 5, 10, 15, 30].map(count => count * MINUTE_MS),
  ...[1, 2, 3, 6, 12].map(count => count * HOUR_MS),
  ...[1, 2, 4, 7].map(count => count * DAY_MS),
];

type Props = { extent: TimeWindow; utcOffsetMin: number };

/** Round local times above a slider. */
export function TimeAxis({ extent, utcOffsetMin }: Props) {
  const { t } = useTranslation();
  const durationMs = extent.endTs - extent.startTs;
  const intervalMs =
    TICK_INTERVALS_MS.find(
      candidate => durationMs / candidate <= MAX_TICK_COUNT,
    ) ?? durationMs;
  const pattern = intervalMs < DAY_MS ? 'HH:mm' : t('datePatterns.day');
  const offsetMs = utcOffsetMin * MINUTE_MS;
  const firstTickTs =
    Math.ceil((extent.startTs + offsetMs) / intervalMs) * intervalMs - offsetMs;
  const ticksTs: number[] = [];
  for (let tickTs = firstTickTs; tickTs <= extent.endTs; tickTs += intervalMs) {
    ticksTs.push(tickTs);
  }

  return (
    <View
      aria-hidden
      className="h-4"
      style={{ marginHorizontal: SLIDER_PADDING }}
    >
      {ticksTs.map(tickTs => (
        <AppText
          key={tickTs}
          variant="small"
          className="absolute -ml-7 w-14 text-center"
          style={{ left: `${getWindowFraction(extent, tickTs) * 100}%` }}
        >
          {formatLocalTime(tickTs, utcOffsetMin, pattern)}
        </AppText>
      ))}
    </View>
  );
}
