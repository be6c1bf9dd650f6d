import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { CircleAlertIcon } from './icons';

type Props = {
  title: string;
  detail: string;
  onRetry(): void;
  children?: ReactNode;
};

export function ErrorPage({ title, detail, onRetry, children }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon={CircleAlertIcon}
        title={title}
        detail={detail}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {children}
    </View>
  );
}
