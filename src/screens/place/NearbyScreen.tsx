import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NearbyPlaceRow } from '@/components/place/NearbyPlaceRow';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { StoreIcon } from '@/components/ui/icons';
import { LoadingState } from '@/components/ui/LoadingState';
import { PageList } from '@/components/ui/PageList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackPage } from '@/components/ui/StackPage';
import { useNearbyPlaces } from '@/hooks/use-lookups';
import { useSetting } from '@/hooks/use-settings';
import { formatRadius } from '@/i18n/format';
import { type DescribedPosition, getPlaceLabel } from '@/lib/stays/place-label';
import { NEARBY_CATEGORIES, type NearbyPlace } from '@/services/lookups';

import { LookupAttribution, LookupFailure } from './LookupNotes';

const CATEGORIES = ['all', ...NEARBY_CATEGORIES] as const;
const RADII_M = [500, 1000, 3000];
const DEFAULT_RADIUS_M = 1000;

export function NearbyScreen({
  route,
}: StaticScreenProps<{ position: DescribedPosition }>) {
  const { position } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const units = useSetting('units');
  const [category, setCategory] = useState<(typeof CATEGORIES)[number]>('all');
  const [radiusM, setRadiusM] = useState(DEFAULT_RADIUS_M);
  const query = useNearbyPlaces(position, radiusM, category);

  function openPlace({ lat, lon, name }: NearbyPlace) {
    navigation.navigate('Place', {
      position: { lat, lon },
      venueName: name ?? undefined,
    });
  }

  const filters = (
    <View className="gap-2 pb-1">
      <ChipGroup>
        {CATEGORIES.map(option => (
          <Chip
            key={option}
            label={t(`nearby.categories.${option}`)}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipGroup>
      <SegmentedControl
        label={t('nearby.radius')}
        options={RADII_M.map(value => ({
          value,
          label: formatRadius(value, units),
        }))}
        value={radiusM}
        onChange={setRadiusM}
      />
    </View>
  );

  const placeholder = (
    <View className="pt-2">
      {query.isPending && <LoadingState />}
      {query.isError && (
        <LookupFailure
          name="searchNearby"
          title={t('nearby.offline')}
          onRetry={query.refetch}
        />
      )}
      {query.isSuccess && (
        <EmptyState
          icon={StoreIcon}
          title={t('nearby.empty')}
          detail={t('nearby.emptyDetail')}
        />
      )}
    </View>
  );

  return (
    <StackPage
      title={t('nearby.title')}
      subtitle={getPlaceLabel(position).title}
      onBack={navigation.goBack}
    >
      <PageList
        data={query.data}
        renderItem={({ item }) => (
          <NearbyPlaceRow
            place={item}
            units={units}
            onPress={() => openPlace(item)}
          />
        )}
        ListHeaderComponent={filters}
        ListEmptyComponent={placeholder}
        ListFooterComponent={
          <LookupAttribution name="searchNearby" className="py-4 text-center" />
        }
        bottomInset={insets.bottom}
      />
    </StackPage>
  );
}
