import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MapComponentsContext } from '@/components/map/map-context';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { useIsDarkMode } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/ToastHost';
import { createQueryClient } from '@/hooks/query-client';
import { useOpenRuntime } from '@/hooks/use-open-runtime';
import { RuntimeContext } from '@/hooks/use-runtime';
import { AppNavigator } from '@/navigation/AppNavigator';
import { DatabaseErrorScreen } from '@/screens/DatabaseErrorScreen';
import type { Services } from '@/services/services';

type Props = { services: Services };

function RuntimeGate({ services }: Props) {
  const { runtime, hasFailed, isNewerDatabase, retry } =
    useOpenRuntime(services);

  useEffect(() => {
    if (runtime || hasFailed) {
      services.hideSplash();
    }
  }, [runtime, hasFailed, services]);

  if (runtime) {
    return (
      <RuntimeContext value={runtime}>
        <MapComponentsContext value={services.map}>
          <AppNavigator />
        </MapComponentsContext>
      </RuntimeContext>
    );
  }
  return (
    hasFailed && (
      <DatabaseErrorScreen
        databaseFile={services.databaseFile}
        isNewerDatabase={isNewerDatabase}
        onRetry={retry}
      />
    )
  );
}

export function App({ services }: Props) {
  const [queryClient] = useState(createQueryClient);
  const isDarkMode = useIsDarkMode();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />
        <QueryClientProvider client={queryClient}>
          <CrashBoundary onError={services.hideSplash}>
            <RuntimeGate services={services} />
          </CrashBoundary>
        </QueryClientProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
