import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { ImageOffIcon } from '@/components/ui/icons';
import { LoadingState } from '@/components/ui/LoadingState';
import { StackPage } from '@/components/ui/StackPage';
import { useImagery, useIsLookupConfigured } from '@/hooks/use-lookups';
import { useRuntime } from '@/hooks/use-runtime';
import { type DescribedPosition, getPlaceLabel } from '@/lib/stays/place-label';

import { LookupAttribution, LookupFailure } from './LookupNotes';

function ImageryPage({ url }: { url: string }) {
  const { t } = useTranslation();
  const { ImageryView } = useRuntime().services;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  if (status === 'failed') {
    return (
      <LookupFailure
        name="imageryAt"
        title={t('imagery.offline')}
        onRetry={() => setStatus('loading')}
      />
    );
  }
  return (
    <View className="flex-1">
      <ImageryView
        url={url}
        onLoad={() =>
          setStatus(current => (current === 'loading' ? 'loaded' : current))
        }
        onError={() => setStatus('failed')}
      />
      <LookupAttribution name="imageryAt" className="py-2 text-center" />
      {status === 'loading' && (
        <View className="absolute inset-0 justify-center bg-background">
          <LoadingState />
        </View>
      )}
    </View>
  );
}

export function StreetViewScreen({
  route,
}: StaticScreenProps<{ position: DescribedPosition }>) {
  const { position } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const query = useImagery(position);
  const isConfigured = useIsLookupConfigured('imageryAt');

  return (
    <StackPage
      title={t('place.streetView')}
      subtitle={getPlaceLabel(position).title}
      onBack={navigation.goBack}
    >
      <View
        className="flex-1 justify-center"
        style={{ paddingBottom: insets.bottom }}
      >
        {query.isPending && <LoadingState />}
        {query.isError && (
          <LookupFailure
            name="imageryAt"
            title={t(isConfigured ? 'imagery.offline' : 'imagery.empty')}
            onRetry={query.refetch}
          />
        )}
        {query.data === null && (
          <EmptyState
            icon={ImageOffIcon}
            title={t('imagery.empty')}
            detail={t('imagery.emptyDetail')}
          />
        )}
        {query.data && <ImageryPage url={query.data.url} />}
      </View>
    </StackPage>
  );
}
