import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChevronLeftIcon, ChevronRightIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import type { SelectionEdge } from '@/lib/time/selection';

type Props = {
  edge: SelectionEdge;
  label: string;
  onStep(edge: SelectionEdge, direction: 1 | -1): void;
};

/** Moves one end of the selection a fix at a time. */
export function EdgeStepper({ edge, label, onStep }: Props) {
  const { t } = useTranslation();
  return (
    <View
      collapsable={false}
      className="flex-1 flex-row items-center rounded-row bg-muted"
    >
      <RoundButton
        variant="plain"
        icon={ChevronLeftIcon}
        label={t(`history.edges.${edge}.earlier`)}
        onPress={() => onStep(edge, -1)}
      />
      <AppText
        variant="secondaryLabel"
        className="-z-10 -mx-3 flex-1 text-center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
      <RoundButton
        variant="plain"
        icon={ChevronRightIcon}
        label={t(`history.edges.${edge}.later`)}
        onPress={() => onStep(edge, 1)}
      />
    </View>
  );
}
