import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { LinkButton } from './LinkButton';

type Props = {
  label: string;
  percent: number;
  onCancel?(): void;
  className?: string;
};

export function ProgressCard({ label, percent, onCancel, className }: Props) {
  const { t } = useTranslation();
  return (
    <Card className={cx('flex-row items-center gap-4 px-4 py-2', className)}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="min-h-11 flex-1 justify-center gap-2"
      >
        <View className="flex-row justify-between gap-2">
          <AppText variant="secondaryLabel" className="shrink">
            {label}
          </AppText>
          <AppText variant="secondary">
            {t('units.percent', { value: percent })}
          </AppText>
        </View>
        <View className="h-1.5 overflow-hidden rounded-full bg-muted">
          <View
            className="h-full rounded-full bg-primary"
            style={{ width: `${percent}%` }}
          />
        </View>
      </View>
      {onCancel && <LinkButton label={t('common.cancel')} onPress={onCancel} />}
    </Card>
  );
}
