import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionTile } from '@/components/place/ActionTile';
import { AppText } from '@/components/ui/AppText';
import {
  BinocularsIcon,
  CopyIcon,
  NavigationIcon,
  PencilIcon,
  StoreIcon,
  TagIcon,
  XIcon,
} from '@/components/ui/icons';
import { LinkButton } from '@/components/ui/LinkButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet, SheetHandle } from '@/components/ui/Sheet';
import { useBackButton } from '@/components/ui/use-back-button';
import { showToastMessage } from '@/hooks/toasts';
import { useAddress } from '@/hooks/use-lookups';
import { useNamedPlaces } from '@/hooks/use-named-places';
import { useRuntime } from '@/hooks/use-runtime';
import { useStartNavigation } from '@/hooks/use-start-navigation';
import { formatCoordinates } from '@/lib/geo/coordinates';
import {
  DEFAULT_PLACE_RADIUS_M,
  findContainingPlace,
} from '@/lib/stays/named-place';
import type { DescribedPosition } from '@/lib/stays/place-label';
import { NamePlaceDialog } from '@/screens/shared/NamePlaceDialog';

import { PlaceHeading } from './PlaceHeading';
import { PlaceStaysRow } from './PlaceStaysRow';
import { TravelModeControl } from './TravelModeControl';

export const ESTIMATED_SHEET_HEIGHT = 380;

type Props = {
  position: DescribedPosition;
  /** The name of a nearby result. It takes precedence over a named place around it. */
  venueName?: string;
  onLayout(event: LayoutChangeEvent): void;
  onClose(): void;
};

export function PlaceDetailSheet({
  position,
  venueName,
  onLayout,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { services } = useRuntime();
  const startNavigation = useStartNavigation();
  const [isNaming, setIsNaming] = useState(false);
  const { address, isError } = useAddress(position, 'placeDetail');
  const namedPlace = findContainingPlace(useNamedPlaces().data ?? [], position);
  const editablePlace =
    venueName && venueName !== namedPlace?.name ? null : namedPlace;
  const { lat, lon } = position;
  const area = editablePlace ?? {
    lat,
    lon,
    name: venueName ?? '',
    radiusM: DEFAULT_PLACE_RADIUS_M,
  };
  const described = { lat, lon, address, placeName: area.name };
  useBackButton(onClose, useIsFocused());

  function copyCoordinates() {
    services.copyToClipboard(formatCoordinates(position));
    showToastMessage('success', t('place.copied'));
  }

  return (
    <Sheet enablePanDownToClose topInset={insets.top} onClose={onClose}>
      <BottomSheetScrollView>
        <View
          role="region"
          aria-label={t('place.title')}
          className="px-5"
          style={{ paddingBottom: insets.bottom + 8 }}
          onLayout={onLayout}
        >
          <SheetHandle />
          <View className="flex-row gap-2">
            <PlaceHeading position={described} hasLookupFailed={isError} />
            <View className="-mr-2.5 -mt-2.5">
              <RoundButton
                variant="plain"
                icon={XIcon}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
          <View className="mb-1 flex-row flex-wrap items-center justify-between">
            <View className="flex-row items-center">
              <AppText selectable>{formatCoordinates(position)}</AppText>
              <RoundButton
                variant="plain"
                icon={CopyIcon}
                label={t('place.copy')}
                onPress={copyCoordinates}
              />
            </View>
            <LinkButton
              icon={editablePlace ? PencilIcon : TagIcon}
              label={t(editablePlace ? 'namedPlaces.edit' : 'namedPlaces.add')}
              onPress={() => setIsNaming(true)}
            />
          </View>
          <View className="mb-3 flex-row gap-2">
            <ActionTile
              icon={StoreIcon}
              label={t('nearby.title')}
              onPress={() =>
                navigation.navigate('Nearby', { position: described })
              }
            />
            <ActionTile
              icon={BinocularsIcon}
              label={t('place.streetView')}
              onPress={() =>
                navigation.navigate('StreetView', { position: described })
              }
            />
            <ActionTile
              isPrimary
              icon={NavigationIcon}
              label={t('place.navigate')}
              onPress={() => startNavigation(position)}
            />
          </View>
          <TravelModeControl />
          <PlaceStaysRow area={area} />
        </View>
      </BottomSheetScrollView>
      {isNaming && (
        <NamePlaceDialog place={area} onClose={() => setIsNaming(false)} />
      )}
    </Sheet>
  );
}
