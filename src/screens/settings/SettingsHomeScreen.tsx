import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ServerIcon, ShieldCheckIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { PageScrollView, StackPage } from '@/components/ui/StackPage';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { JobProgress } from '@/screens/shared/JobProgress';
import {
  SAMPLING_INTERVALS_S,
  SAMPLING_MODES,
} from '@/services/position-source';
import { UNIT_SYSTEMS } from '@/stores/settings';

import { BackupSection, StorageSection } from './DataSections';
import { DeletionSection } from './DeletionSection';
import { StayDetectionSection } from './StayDetectionSection';

export function SettingsHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const samplingMode = useSetting('samplingMode');
  const units = useSetting('units');
  const updateSettings = useUpdateSettings();

  return (
    <StackPage title={t('preferences.title')} onBack={navigation.goBack}>
      <JobProgress className="mx-4 mb-2" />
      <PageScrollView>
        <RowGroup
          title={t('preferences.sampling.title')}
          footer={t('preferences.sampling.footer')}
        >
          {SAMPLING_MODES.map(mode => (
            <ListRow
              key={mode}
              title={t(`preferences.sampling.${mode}`)}
              details={[
                t('preferences.sampling.interval', {
                  seconds: SAMPLING_INTERVALS_S[mode],
                }),
              ]}
              isChecked={mode === samplingMode}
              onPress={() => updateSettings({ samplingMode: mode })}
            />
          ))}
        </RowGroup>
        <StayDetectionSection />
        <RowGroup title={t('preferences.units.title')}>
          {UNIT_SYSTEMS.map(option => (
            <ListRow
              key={option}
              title={t(`preferences.units.${option}`)}
              isChecked={option === units}
              onPress={() => updateSettings({ units: option })}
            />
          ))}
        </RowGroup>
        <BackupSection />
        <RowGroup title={t('preferences.connections')}>
          <ListRow
            icon={ServerIcon}
            title={t('services.title')}
            details={[t('services.summary')]}
            hasChevron
            onPress={() => navigation.navigate('Services')}
          />
          <ListRow
            icon={ShieldCheckIcon}
            title={t('privacy.title')}
            details={[t('privacy.summary')]}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <StorageSection />
        <DeletionSection />
      </PageScrollView>
    </StackPage>
  );
}
