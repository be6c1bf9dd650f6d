import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListIcon, MapIcon, TrophyIcon } from '@/components/ui/icons';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

export type StaysView = 'list' | 'places' | 'map';

export function StaysViewControl({ view }: { view: StaysView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SegmentedControl
      label={t('stays.views.title')}
      options={[
        { value: 'list', label: t('stays.views.list'), icon: ListIcon },
        { value: 'places', label: t('stays.views.places'), icon: TrophyIcon },
        { value: 'map', label: t('stays.views.map'), icon: MapIcon },
      ]}
      value={view}
      onChange={value =>
        navigation.dispatch(CommonActions.setParams({ view: value }))
      }
    />
  );
}
