import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/components/ui/theme';
import { formatWeekday } from '@/i18n/format';
import type { PatternGrid } from '@/lib/stays/stay-statistics';
import { applyOpacity } from '@/lib/theme/palette';
import { HOUR_MS } from '@/lib/time/durations';
import { WEEKDAYS_FROM_MONDAY } from '@/lib/time/time-of-day';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const AXIS_HOURS = [0, 6, 12, 18];
const EMPTY_OPACITY = 0.08;
const MIN_OPACITY = 0.2;

type Props = {
  grid: PatternGrid;
  onPressCell(weekday: number, hour: number): void;
};

export function PatternGridView({ grid, onPressCell }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const maxMs = Math.max(...grid);
  // Shading starts at the emptiest hour: unfiltered, every hour is nearly full.
  const minMs = Math.min(...grid);
  const hoursUnit = t('stays.pattern.hoursUnit');

  function getCellColor(totalMs: number) {
    const intensity = maxMs > minMs ? (totalMs - minMs) / (maxMs - minMs) : 1;
    const opacity =
      totalMs > 0
        ? MIN_OPACITY + (1 - MIN_OPACITY) * intensity ** 2
        : EMPTY_OPACITY;
    return applyOpacity(palette.stay, opacity);
  }

  return (
    <View role="group" aria-label={t('stays.pattern.title')}>
      <AppText variant="small" className="mb-1">
        {t('stays.pattern.caption')}
      </AppText>
      {WEEKDAYS_FROM_MONDAY.map(weekday => {
        const weekdayName = formatWeekday(weekday, 'long');
        return (
          <View key={weekday} className="flex-row items-center">
            <AppText
              aria-hidden
              variant="small"
              className="w-4"
              allowFontScaling={false}
            >
              {formatWeekday(weekday, 'initial')}
            </AppText>
            {HOURS.map(hour => {
              const totalMs = grid[weekday * 24 + hour]!;
              return (
                <Pressable
                  key={hour}
                  role="button"
                  aria-label={`${weekdayName} ${hour}:00, ${(totalMs / HOUR_MS).toFixed(1)} ${hoursUnit}`}
                  onPress={() => onPressCell(weekday, hour)}
                  className="h-4 flex-1 rounded border border-card"
                  style={{ backgroundColor: getCellColor(totalMs) }}
                />
              );
            })}
          </View>
        );
      })}
      <View aria-hidden className="ml-4 mt-1 flex-row">
        {AXIS_HOURS.map(hour => (
          <AppText key={hour} variant="small" className="flex-1">
            {hour}
          </AppText>
        ))}
        <AppText variant="small" className="absolute right-0">
          24
        </AppText>
      </View>
    </View>
  );
}
