import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { TimeAxis } from '@/components/history/TimeAxis';
import { TrimSlider } from '@/components/history/TrimSlider';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { PlayIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { showToastMessage } from '@/hooks/toasts';
import { type RangeView, useSelectionTotals } from '@/hooks/use-history';
import type { SelectionControls } from '@/hooks/use-selection';
import { useSetting } from '@/hooks/use-settings';
import { formatLength, formatTimeSpan } from '@/i18n/format';
import { formatWindowEdges } from '@/i18n/format-window';
import type { TimeWindow } from '@/lib/time/time-window';
import { splitAtWindow } from '@/lib/tracks/clipping';
import { createKeyframes } from '@/lib/tracks/playback';
import { MIN_ROUTE_FIX_COUNT } from '@/lib/tracks/saved-route';
import type { Player } from '@/stores/player';

import { SaveRouteDialog } from './SaveRouteDialog';

const MIN_REGULAR_WIDTH = 375;

type Props = {
  view: RangeView;
  extent: TimeWindow;
  selection: SelectionControls;
  player: Player;
  onShowTools(): void;
};

export function TrimPanel({
  view,
  extent,
  selection,
  player,
  onShowTools,
}: Props) {
  const { t } = useTranslation();
  const units = useSetting('units');
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const [windowToSave, setWindowToSave] = useState<TimeWindow | null>(null);
  const window = selection.window ?? extent;
  const totals = useSelectionTotals(selection.window) ?? view.totals;
  const pattern = view.timeline ? 'HH:mm' : t('datePatterns.day');
  const edgeLabels = formatWindowEdges(
    totals.extent ?? window,
    totals.utcOffsetsMin,
    pattern,
  );
  const times = `${edgeLabels.startTs}–${edgeLabels.endTs}`;

  function showTools() {
    selection.setWindow(window);
    onShowTools();
  }

  function startPlayback() {
    player.open(
      createKeyframes(
        splitAtWindow(view.segments, window).inside,
        view.stays,
        window,
      ),
    );
  }

  function startSaving() {
    if (totals.fixCount < MIN_ROUTE_FIX_COUNT) {
      showToastMessage('error', t('routes.tooShort'));
    } else {
      setWindowToSave(window);
    }
  }

  return (
    <View className="pt-2">
      <TimeAxis
        extent={extent}
        utcOffsetMin={view.totals.utcOffsetsMin.endTs}
      />
      <TrimSlider
        extent={extent}
        selection={window}
        segments={view.segments}
        stays={view.stays}
        edgeLabels={edgeLabels}
        onChange={selection.setWindow}
        onStep={selection.stepEdge}
      />
      <View className="mt-1 flex-row items-center gap-1.5">
        <Pressable
          role="button"
          testID="selection-summary"
          accessibilityHint={t('history.trimHint')}
          onPress={showTools}
          className="min-h-11 flex-1 justify-center active:opacity-60"
        >
          <AppText variant={isNarrow ? 'secondaryLabel' : 'label'}>
            {`${formatLength(totals.distanceMm / 1000, units)} · ${formatTimeSpan(totals.elapsedMs)}`}
          </AppText>
          <AppText variant={isNarrow ? 'small' : 'secondary'}>
            {selection.window
              ? t('history.selected', { times })
              : t('history.untrimmed')}
          </AppText>
        </Pressable>
        <RoundButton
          variant="tinted"
          icon={PlayIcon}
          label={t('playback.play')}
          onPress={startPlayback}
        />
        <ActionButton
          label={t('routes.save')}
          isCompact={isNarrow}
          className="max-w-[45%]"
          onPress={startSaving}
        />
      </View>
      {windowToSave && (
        <SaveRouteDialog
          window={windowToSave}
          onClose={() => setWindowToSave(null)}
        />
      )}
    </View>
  );
}
