import { useNavigation } from '@react-navigation/native';
import { use, useState } from 'react';
import { View } from 'react-native';

import { StayFigures } from '@/components/stays/StayFigures';
import { StayGroupMarkers } from '@/components/stays/StayGroupMarkers';
import { Card } from '@/components/ui/Card';
import { useTabBarInset } from '@/components/ui/PillTabBar';
import { useMeasuredHeight } from '@/hooks/use-measured-height';
import { useStayExtent, useStayGroups } from '@/hooks/use-stay-groups';
import type { Coordinates } from '@/lib/geo/coordinates';
import { measureDistanceM } from '@/lib/geo/distance';
import { DEFAULT_PLACE_RADIUS_M } from '@/lib/stays/named-place';
import type { StayCriteria } from '@/lib/stays/stay-filter';
import type { StayGroup, StaySummary } from '@/lib/stays/stay-statistics';
import { AppMap, MapViewportContext } from '@/screens/shared/AppMap';

type GroupsProps = { criteria: StayCriteria; onPress(group: StayGroup): void };

function VisibleStayGroups({ criteria, onPress }: GroupsProps) {
  const viewport = use(MapViewportContext);
  const groups = useStayGroups(criteria, viewport).data ?? [];
  return <StayGroupMarkers groups={groups} onPress={onPress} />;
}

export function StaysMap({
  criteria,
  summary,
}: {
  criteria: StayCriteria;
  summary: StaySummary;
}) {
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const [cardHeight, measureCard] = useMeasuredHeight(64);
  const [zoom, setZoom] = useState<{
    criteria: StayCriteria;
    count: number;
    points: Coordinates[];
  } | null>(null);
  const extent = useStayExtent(criteria).data ?? { key: '', points: [] };

  /** Opens a single place, or zooms in on several. */
  function handleGroupPress({ lat, lon, corners }: StayGroup) {
    const isSinglePlace = corners.every(
      corner =>
        measureDistanceM(corner, { lat, lon }) <= DEFAULT_PLACE_RADIUS_M,
    );
    if (isSinglePlace) {
      navigation.navigate('Place', { position: { lat, lon } });
    } else {
      setZoom({
        criteria,
        count: (zoom?.count ?? 0) + 1,
        points: corners,
      });
    }
  }

  return (
    <View className="flex-1 overflow-hidden border-t border-border">
      <AppMap
        camera={
          zoom?.criteria === criteria
            ? { key: `zoom-${zoom.count}`, points: zoom.points }
            : extent
        }
        insets={{ top: 0, bottom: tabBarInset + cardHeight }}
      >
        <VisibleStayGroups criteria={criteria} onPress={handleGroupPress} />
      </AppMap>
      <View
        className="absolute inset-x-4"
        style={{ bottom: tabBarInset }}
        onLayout={measureCard}
      >
        <Card isFloating className="px-4 py-2.5">
          <StayFigures summary={summary} />
        </Card>
      </View>
    </View>
  );
}
