import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips, type FilterField } from '@/components/stays/FilterChips';
import { AppText } from '@/components/ui/AppText';
import { useToday } from '@/hooks/use-clock';
import { useSetting } from '@/hooks/use-settings';
import { useStayFilter, useStayFilterActions } from '@/hooks/use-stay-filter';
import { LookupSetupLink } from '@/screens/place/LookupNotes';

import { StayFilterDialog } from './StayFilterDialog';

export function StayFilterBar({
  withoutAddressCount,
}: {
  withoutAddressCount: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const units = useSetting('units');
  const filter = useStayFilter();
  const { updateFilter } = useStayFilterActions();
  const [editedField, setEditedField] = useState<FilterField | null>(null);

  return (
    <View className="-mb-1">
      <FilterChips
        filter={filter}
        today={today}
        units={units}
        onChange={updateFilter}
        onEditPin={() => navigation.navigate('PinPicker')}
        onEditField={setEditedField}
      />
      {withoutAddressCount > 0 && (
        <View className="py-1">
          <AppText variant="secondary">
            {t('stays.withoutAddress', { count: withoutAddressCount })}
          </AppText>
          <LookupSetupLink name="reverseGeocode" />
        </View>
      )}
      {editedField && (
        <StayFilterDialog
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </View>
  );
}
