import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { usePalette } from '@/components/ui/theme';
import { convertSpeed, type UnitSystem } from '@/i18n/format';
import { SPEED_BANDS } from '@/lib/tracks/speed-bands';

export function SpeedLegend({ units }: { units: UnitSystem }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const limits = SPEED_BANDS.map(band => convertSpeed(band.minKmh, units));
  return (
    <Card
      isFloating
      className="flex-row flex-wrap items-center gap-x-2.5 px-3 py-1.5"
    >
      {SPEED_BANDS.map(({ color }, index) => (
        <View key={color} className="flex-row items-center gap-1">
          <View
            className="h-1.5 w-3 rounded-full"
            style={{ backgroundColor: palette[color] }}
          />
          <AppText variant="small" color="foreground">
            {index + 1 < limits.length
              ? `${limits[index]}–${limits[index + 1]}`
              : `${limits[index]}+`}
          </AppText>
        </View>
      ))}
      <AppText variant="small">{t(`units.speed.${units}`)}</AppText>
    </Card>
  );
}
