import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';

export function OverlapSwitch(props: {
  isOn: boolean;
  onChange(isOn: boolean): void;
}) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t('stays.overlap.title')}
      detail={t('stays.overlap.detail')}
      {...props}
    />
  );
}
