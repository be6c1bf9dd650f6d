import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShareIcon } from '@/components/ui/icons';
import { LinkButton } from '@/components/ui/LinkButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { SearchField } from '@/components/ui/SearchField';
import { TabBarScrim } from '@/components/ui/TabBarScrim';
import { TabPage } from '@/components/ui/TabPage';
import { useExportStaysCsv } from '@/hooks/use-exports';
import { useStayCriteria, useStayFilterActions } from '@/hooks/use-stay-filter';
import { useStayOverview } from '@/hooks/use-stay-search';
import { hasActiveConditions } from '@/lib/stays/stay-filter';
import { JobProgress } from '@/screens/shared/JobProgress';

import { StayFilterBar } from './StayFilterBar';
import { StayResultList } from './StayResultList';
import { StaysMap } from './StaysMap';
import { StaySummaryCard } from './StaySummaryCard';
import { type StaysView, StaysViewControl } from './StaysViewControl';

type Props = { route: { params?: { view: StaysView } } };

export function StaysScreen({ route }: Props) {
  const { t } = useTranslation();
  const view = route.params?.view ?? 'list';
  const latestCriteria = useStayCriteria();
  const { criteria, overview } = useStayOverview(latestCriteria);
  const { updateFilter, clearFilter } = useStayFilterActions();
  const exportCsv = useExportStaysCsv();
  const hasMatches = overview !== undefined && overview.summary.stayCount > 0;

  const actions = (
    <>
      {hasActiveConditions(latestCriteria) && (
        <LinkButton label={t('stays.clear')} onPress={clearFilter} />
      )}
      {hasMatches && (
        <RoundButton
          variant="tinted"
          icon={ShareIcon}
          label={t('stays.exportCsv')}
          onPress={() => exportCsv.run(latestCriteria)}
        />
      )}
    </>
  );

  const header = (
    <View className="gap-2.5 pb-2.5">
      <StayFilterBar withoutAddressCount={overview?.withoutAddressCount ?? 0} />
      {hasMatches && <StaysViewControl view={view} />}
      {hasMatches && view !== 'map' && (
        <StaySummaryCard summary={overview.summary} grid={overview.grid} />
      )}
    </View>
  );

  return (
    <TabPage title={t('stays.title')} action={actions}>
      <View className="gap-2 px-4 pb-1.5">
        <JobProgress />
        <SearchField
          label={t('stays.search')}
          value={latestCriteria.addressQuery}
          onChangeText={addressQuery => updateFilter({ addressQuery })}
        />
      </View>
      {view === 'map' && hasMatches ? (
        <>
          <View className="px-4">{header}</View>
          <StaysMap criteria={criteria} summary={overview.summary} />
        </>
      ) : (
        <>
          <StayResultList
            criteria={criteria}
            isRanked={view === 'places'}
            header={header}
          />
          <TabBarScrim color="background" />
        </>
      )}
    </TabPage>
  );
}
