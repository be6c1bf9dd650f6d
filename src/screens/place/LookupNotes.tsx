import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ServerIcon, WifiOffIcon } from '@/components/ui/icons';
import { LinkButton } from '@/components/ui/LinkButton';
import { useIsLookupConfigured, useServerUrl } from '@/hooks/use-lookups';
import type { LookupName } from '@/lookups/lookup-client';

/** Credits the data of a configured server. */
export function LookupAttribution({
  name,
  className,
}: {
  name: LookupName;
  className?: string;
}) {
  const { t } = useTranslation();
  return (
    useServerUrl(name) !== null && (
      <AppText variant="small" className={className}>
        {t(`services.${name}.attribution`)}
      </AppText>
    )
  );
}

export function LookupSetupLink({ name }: { name: LookupName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    !useIsLookupConfigured(name) && (
      <LinkButton
        icon={ServerIcon}
        label={t(`services.${name}.setUp`)}
        onPress={() => navigation.navigate('Services')}
      />
    )
  );
}

type FailureProps = { name: LookupName; title: string; onRetry(): void };

/** Offers a retry, or the way to set the service up if it has no server. */
export function LookupFailure({ name, title, onRetry }: FailureProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useIsLookupConfigured(name) ? (
    <EmptyState
      icon={WifiOffIcon}
      title={title}
      detail={t('services.failure')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : (
    <EmptyState
      icon={ServerIcon}
      title={title}
      detail={t('services.notConfigured')}
      action={{
        label: t(`services.${name}.setUp`),
        onPress: () => navigation.navigate('Services'),
      }}
    />
  );
}
