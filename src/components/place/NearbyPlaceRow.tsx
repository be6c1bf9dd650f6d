import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BanknoteIcon,
  CoffeeIcon,
  FuelIcon,
  HospitalIcon,
  type LucideIcon,
  PillIcon,
  ShoppingBasketIcon,
  SquareParkingIcon,
  UtensilsIcon,
} from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { formatLength, type UnitSystem } from '@/i18n/format';
import type { NearbyCategory, NearbyPlace } from '@/services/lookups';

const CATEGORY_ICONS: Record<NearbyCategory, LucideIcon> = {
  restaurant: UtensilsIcon,
  cafe: CoffeeIcon,
  convenienceStore: ShoppingBasketIcon,
  gasStation: FuelIcon,
  parking: SquareParkingIcon,
  hospital: HospitalIcon,
  pharmacy: PillIcon,
  atm: BanknoteIcon,
};

type Props = {
  place: NearbyPlace & { distanceM: number };
  units: UnitSystem;
  onPress(): void;
};

export function NearbyPlaceRow({ place, units, onPress }: Props) {
  const { t } = useTranslation();
  const category = t(`nearby.categories.${place.category}`);
  const detail =
    place.rating === undefined
      ? category
      : t('nearby.ratedCategory', {
          category,
          rating: place.rating.toFixed(1),
        });
  return (
    <View testID="nearby-place" className="border-b border-border py-1">
      <ListRow
        icon={CATEGORY_ICONS[place.category]}
        title={place.name ?? t('nearby.unnamed')}
        details={[detail]}
        value={formatLength(place.distanceM, units)}
        onPress={onPress}
      />
    </View>
  );
}
