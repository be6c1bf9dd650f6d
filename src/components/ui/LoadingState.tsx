import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from './theme';

export function LoadingState() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="items-center justify-center p-10">
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={palette.primary}
        size="large"
      />
    </View>
  );
}
