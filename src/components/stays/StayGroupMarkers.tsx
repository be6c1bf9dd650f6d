import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { MAP_Z_INDEX, useMapComponents } from '@/components/map/map-context';
import { formatInteger, formatTotalHours } from '@/i18n/format';
import type { StayGroup } from '@/lib/stays/stay-statistics';
import { HOUR_MS } from '@/lib/time/durations';

const MIN_DIAMETER = 30;
const MAX_DIAMETER = 66;

type Props = { groups: StayGroup[]; onPress(group: StayGroup): void };

export function StayGroupMarkers({ groups, onPress }: Props) {
  const { t } = useTranslation();
  const { Marker } = useMapComponents();
  const maxMs = Math.max(...groups.map(group => group.totalMs));

  return groups.map(group => {
    // The cube root keeps short stays distinguishable beside years spent at home.
    const diameter = Math.round(
      MIN_DIAMETER +
        (MAX_DIAMETER - MIN_DIAMETER) * Math.cbrt(group.totalMs / maxMs),
    );
    const hours =
      group.totalMs < HOUR_MS ? '<1' : formatInteger(group.totalMs / HOUR_MS);
    return (
      <Marker
        key={`${group.lat},${group.lon},${diameter},${hours}`}
        position={group}
        anchor="center"
        zIndex={MAP_Z_INDEX.stay}
        accessibilityLabel={t('stays.groupMarker', {
          count: group.stayCount,
          hours: formatTotalHours(group.totalMs),
        })}
        onPress={() => onPress(group)}
      >
        <View className="min-h-11 min-w-11 items-center justify-center">
          <View
            className="items-center justify-center rounded-full border-2 border-white bg-stay/90"
            style={{ minWidth: diameter, height: diameter }}
          >
            <Text
              className="px-0.5 text-caption font-bold text-black"
              allowFontScaling={false}
              numberOfLines={1}
            >
              {t('units.hours', { value: hours })}
            </Text>
          </View>
        </View>
      </Marker>
    );
  });
}
