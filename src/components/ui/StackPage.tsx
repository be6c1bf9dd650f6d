import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ArrowLeftIcon } from './icons';
import { RoundButton } from './RoundButton';

type Props = {
  title: string;
  subtitle?: string;
  onBack(): void;
  children: ReactNode;
};

export function StackPage({ title, subtitle, onBack, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center gap-1 pl-1.5 pr-4">
        <RoundButton
          variant="plain"
          icon={ArrowLeftIcon}
          label={t('common.back')}
          onPress={onBack}
        />
        <View className="flex-1">
          <AppText variant="heading" role="heading" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

export function PageScrollView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View className="gap-6 px-4 pb-6 pt-2">{children}</View>
    </ScrollView>
  );
}
