import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from './ActionButton';

export type DialogActionsProps = {
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function DialogActions(props: DialogActionsProps) {
  const { t } = useTranslation();
  return (
    <View className="mt-1 flex-row flex-wrap justify-end gap-2">
      <ActionButton
        variant="plain"
        label={t('common.cancel')}
        onPress={props.onCancel}
        isDisabled={props.isBusy}
      />
      <ActionButton
        variant={props.isDestructive ? 'destructive' : 'primary'}
        label={props.confirmLabel}
        onPress={props.onConfirm}
        isDisabled={props.isDisabled}
        isBusy={props.isBusy}
      />
    </View>
  );
}
