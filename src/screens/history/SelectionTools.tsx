import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EdgeStepper } from '@/components/history/EdgeStepper';
import { EraserIcon, ShareIcon, XIcon } from '@/components/ui/icons';
import { LinkButton } from '@/components/ui/LinkButton';
import { useToday } from '@/hooks/use-clock';
import { useExportGpx } from '@/hooks/use-exports';
import { useSelectionTotals } from '@/hooks/use-history';
import type { SelectionControls } from '@/hooks/use-selection';
import { formatDatedWindow, formatWindowEdges } from '@/i18n/format-window';
import { SELECTION_EDGES } from '@/lib/time/selection';
import type { TimeWindow } from '@/lib/time/time-window';
import { DeleteWindowDialog } from '@/screens/shared/DeleteWindowDialog';
import { JobProgress } from '@/screens/shared/JobProgress';

type Props = { window: TimeWindow; selection: SelectionControls };

export function SelectionTools({ window, selection }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const totals = useSelectionTotals(window);
  const exportGpx = useExportGpx();
  const [isDeleting, setIsDeleting] = useState(false);
  if (!totals) {
    return null;
  }

  const extent = totals.extent ?? window;
  const times = formatWindowEdges(extent, totals.utcOffsetsMin, 'HH:mm:ss');
  const gpxName = formatWindowEdges(
    extent,
    totals.utcOffsetsMin,
    t('history.gpxNamePattern'),
  ).startTs;
  const clearSelection = () => selection.setWindow(null);

  return (
    <View className="gap-2 px-5 pb-3.5 pt-1">
      <View className="flex-row gap-2">
        {SELECTION_EDGES.map(edge => (
          <EdgeStepper
            key={edge}
            edge={edge}
            label={times[edge]}
            onStep={selection.stepEdge}
          />
        ))}
      </View>
      {exportGpx.isPending ? (
        <JobProgress />
      ) : (
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <LinkButton
            icon={XIcon}
            label={t('history.deselect')}
            onPress={clearSelection}
          />
          <LinkButton
            icon={ShareIcon}
            label={t('routes.exportGpx')}
            onPress={() => exportGpx.run({ window, name: gpxName })}
          />
          <LinkButton
            icon={EraserIcon}
            color="destructive"
            label={t('history.forget')}
            onPress={() => setIsDeleting(true)}
          />
        </View>
      )}
      {isDeleting && (
        <DeleteWindowDialog
          title={t('history.forgetTitle')}
          period={t('deletion.during', {
            times: formatDatedWindow(extent, totals.utcOffsetsMin, today),
          })}
          window={window}
          onDeleted={clearSelection}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}
