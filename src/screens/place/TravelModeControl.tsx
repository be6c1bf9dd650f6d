import { useTranslation } from 'react-i18next';

import { CarIcon, FootprintsIcon } from '@/components/ui/icons';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';

export function TravelModeControl() {
  const { t } = useTranslation();
  const travelMode = useSetting('travelMode');
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('place.travelMode')}
      options={[
        { value: 'driving', label: t('place.driving'), icon: CarIcon },
        { value: 'walking', label: t('place.walking'), icon: FootprintsIcon },
      ]}
      value={travelMode}
      onChange={value => updateSettings({ travelMode: value })}
    />
  );
}
