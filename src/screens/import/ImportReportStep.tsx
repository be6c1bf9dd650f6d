import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { CircleCheckIcon } from '@/components/ui/icons';
import { useTimeZone, useToday } from '@/hooks/use-clock';
import { useSetting } from '@/hooks/use-settings';
import { formatCalendarRange } from '@/i18n/format';
import type { ImportReport } from '@/lib/import-report';
import { EMPTY_STAY_FILTER } from '@/lib/stays/stay-filter';
import { getWindowRange } from '@/lib/time/calendar-day';
import { useOpenTab } from '@/screens/shared/use-open-tab';

import { CountGroup } from './CountGroup';

export function ImportReportStep({
  report,
  onImportMore,
}: {
  report: ImportReport;
  onImportMore(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useTimeZone();
  const isOnboardingDone = useSetting('isOnboardingDone');
  const { openHistoryDay, openStays } = useOpenTab();
  const range = report.window && getWindowRange(report.window, timeZone);
  const addedCounts = {
    fixes: report.addedCount,
    addresses: report.addedAddressCount,
    routes: report.addedRouteCount,
    places: report.addedPlaceCount,
    settings: report.changedSettingCount,
  };
  const hasAddedData = Object.values(addedCounts).some(count => count > 0);

  return (
    <>
      <EmptyState
        icon={CircleCheckIcon}
        title={t(
          hasAddedData
            ? 'importing.report.title'
            : 'importing.report.nothingNew',
        )}
        detail={range ? formatCalendarRange(range, today) : ''}
      />
      <CountGroup title={t('importing.report.added')} counts={addedCounts} />
      <CountGroup
        title={t('importing.report.skipped')}
        counts={report.skippedCounts}
      />
      <View className="gap-2">
        {!isOnboardingDone && (
          <ActionButton
            label={t('common.continue')}
            onPress={navigation.goBack}
          />
        )}
        {isOnboardingDone && range && (
          <>
            <ActionButton
              label={t('importing.report.showDays')}
              onPress={() => openHistoryDay(range.lastDay)}
            />
            <ActionButton
              variant="secondary"
              label={t('importing.report.showStays')}
              onPress={() => openStays(EMPTY_STAY_FILTER)}
            />
          </>
        )}
        <ActionButton
          variant="plain"
          label={t('importing.report.importMore')}
          onPress={onImportMore}
        />
      </View>
    </>
  );
}
