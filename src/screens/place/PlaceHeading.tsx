import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type DescribedPosition, getPlaceLabel } from '@/lib/stays/place-label';

import { LookupAttribution, LookupSetupLink } from './LookupNotes';

type Props = { position: DescribedPosition; hasLookupFailed: boolean };

export function PlaceHeading({ position, hasLookupFailed }: Props) {
  const { t } = useTranslation();
  const status = t(
    hasLookupFailed ? 'place.addressUnavailable' : 'place.addressLoading',
  );
  const { title, subtitle } = getPlaceLabel({
    ...position,
    address: position.address ?? status,
  });
  return (
    <View className="flex-1 gap-0.5">
      <AppText variant="heading" role="heading" selectable>
        {title}
      </AppText>
      {subtitle !== '' && (
        <AppText color="muted-foreground" selectable>
          {subtitle}
        </AppText>
      )}
      {position.address ? (
        <LookupAttribution name="reverseGeocode" />
      ) : (
        <LookupSetupLink name="reverseGeocode" />
      )}
    </View>
  );
}
