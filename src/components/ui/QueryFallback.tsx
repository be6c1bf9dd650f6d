import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { CircleAlertIcon } from './icons';
import { LoadingState } from './LoadingState';

type Props = { query: { isError: boolean; refetch(): unknown } };

/** Shown in place of data that is loading or failed to load. */
export function QueryFallback({ query }: Props) {
  const { t } = useTranslation();
  if (!query.isError) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={CircleAlertIcon}
      title={t('errors.readTitle')}
      detail={t('errors.readDetail')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
