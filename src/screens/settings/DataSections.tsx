import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DownloadIcon, UploadIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTimeZone } from '@/hooks/use-clock';
import { useExportBackup } from '@/hooks/use-exports';
import { useSetting } from '@/hooks/use-settings';
import { useStoredCounts } from '@/hooks/use-storage';
import {
  formatTimestampDate,
  formatInteger,
  formatMegabytes,
} from '@/i18n/format';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';

export function BackupSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const lastBackupTs = useSetting('lastBackupTs');
  const exportBackup = useExportBackup();
  const lastBackup =
    lastBackupTs === null
      ? t('preferences.backup.never')
      : t('preferences.backup.last', {
          date: formatTimestampDate(lastBackupTs, timeZone),
        });

  return (
    <RowGroup
      title={t('preferences.backup.title')}
      footer={t('preferences.backup.footer')}
    >
      <ListRow
        icon={UploadIcon}
        title={t('preferences.backup.export')}
        details={[lastBackup]}
        onPress={exportBackup.run}
      />
      <ListRow
        icon={DownloadIcon}
        title={t('importing.title')}
        details={[t('importing.summary')]}
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
    </RowGroup>
  );
}

export function StorageSection() {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const counts = useStoredCounts(UNBOUNDED_WINDOW).data;
  return (
    <RowGroup
      title={t('preferences.storage.title')}
      footer={t('preferences.storage.footer')}
    >
      <ListRow
        title={t('preferences.storage.fixes')}
        value={counts && formatInteger(counts.fixCount)}
      />
      <ListRow
        title={t('stays.title')}
        value={counts && formatInteger(counts.stayCount)}
      />
      <ListRow
        title={t('preferences.storage.since')}
        value={
          counts?.extent
            ? formatTimestampDate(counts.extent.startTs, timeZone)
            : '–'
        }
      />
      <ListRow
        title={t('preferences.storage.size')}
        value={counts && formatMegabytes(counts.sizeBytes)}
      />
    </RowGroup>
  );
}
