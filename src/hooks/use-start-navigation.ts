import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Coordinates } from '@/lib/geo/coordinates';
import { buildNavigationLinks } from '@/lib/geo/navigation-links';

import { showToastMessage } from './toasts';
import { useAction } from './use-action';
import { useRuntime } from './use-runtime';

/** Hands a destination to the maps app, in the travel mode that the owner chose last. */
export function useStartNavigation() {
  const { t } = useTranslation();
  const { services, settings } = useRuntime();
  const { links } = services;
  return useAction(
    (destination: Coordinates) => {
      const { travelMode } = settings.getState();
      const { appUrl, browserUrl } = buildNavigationLinks(
        destination,
        travelMode,
        Platform.OS,
      );
      return links.openUrl(appUrl).catch(() => links.openUrl(browserUrl));
    },
    { onError: () => showToastMessage('error', t('place.navigationFailed')) },
  ).run;
}
