import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SliderHandle } from '@/components/ui/SliderHandle';
import { SliderSurface } from '@/components/ui/SliderSurface';
import { getWindowFraction } from '@/lib/progress';
import {
  findNearestEdge,
  moveSelectionEdge,
  SELECTION_EDGES,
  type SelectionEdge,
} from '@/lib/time/selection';
import type { TimeWindow } from '@/lib/time/time-window';

import { TimelineBands, type TimelineBandsProps } from './TimelineBands';

/** Each handle lies outside the selection, so both stay visible when it is short. */
const HANDLE_CLASSES = {
  startTs: 'mr-3 rounded-l-lg',
  endTs: 'ml-3 rounded-r-lg',
};

type Props = TimelineBandsProps & {
  edgeLabels: Record<SelectionEdge, string>;
  onChange(selection: TimeWindow): void;
  onStep(edge: SelectionEdge, direction: 1 | -1): void;
};

export function TrimSlider({ edgeLabels, onChange, onStep, ...bands }: Props) {
  const { t } = useTranslation();
  const { extent, selection } = bands;
  const drag = useRef<{ edge: SelectionEdge; offsetMs: number }>({
    edge: 'startTs',
    offsetMs: 0,
  });
  const startFraction = getWindowFraction(extent, selection.startTs);
  const endFraction = getWindowFraction(extent, selection.endTs);

  const getTimestamp = (fraction: number) =>
    Math.round(extent.startTs + fraction * (extent.endTs - extent.startTs));

  function startDrag(fraction: number) {
    const edge = findNearestEdge(selection, getTimestamp(fraction));
    drag.current = { edge, offsetMs: selection[edge] - getTimestamp(fraction) };
  }

  function continueDrag(fraction: number) {
    const { edge, offsetMs } = drag.current;
    onChange(
      moveSelectionEdge(
        selection,
        edge,
        getTimestamp(fraction) + offsetMs,
        extent,
      ),
    );
  }

  function moveNearestEdge(fraction: number) {
    const timestamp = getTimestamp(fraction);
    onChange(
      moveSelectionEdge(
        selection,
        findNearestEdge(selection, timestamp),
        timestamp,
        extent,
      ),
    );
  }

  return (
    <SliderSurface
      onTap={moveNearestEdge}
      onDragStart={startDrag}
      onDrag={continueDrag}
    >
      <TimelineBands {...bands} />
      <View
        className="absolute h-10 border-y-[3px] border-primary"
        style={{
          left: `${startFraction * 100}%`,
          width: `${(endFraction - startFraction) * 100}%`,
        }}
      />
      {SELECTION_EDGES.map(edge => (
        <SliderHandle
          key={edge}
          label={t(`history.edges.${edge}.name`)}
          valueText={edgeLabels[edge]}
          fraction={edge === 'startTs' ? startFraction : endFraction}
          onStep={direction => onStep(edge, direction)}
        >
          <View
            className={`h-10 w-3.5 items-center justify-center bg-primary ${HANDLE_CLASSES[edge]}`}
          >
            <View className="h-4 w-0.5 rounded-full bg-on-primary" />
          </View>
        </SliderHandle>
      ))}
    </SliderSurface>
  );
}
