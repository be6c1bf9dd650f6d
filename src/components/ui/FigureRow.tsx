import { View } from 'react-native';

import { AppText } from './AppText';

type Props = { figures: { label: string; value: string }[] };

export function FigureRow({ figures }: Props) {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="min-w-[22%] grow"
        >
          <AppText variant="heading">{value}</AppText>
          <AppText variant="secondary">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
