import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ArrowLeftIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon={ArrowLeftIcon}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
