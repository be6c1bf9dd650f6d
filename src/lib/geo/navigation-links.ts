import type { Coordinates } from './coordinates';

type NavigationMode = 'driving' | 'walking';

const MODE_CODES = { driving: 'd', walking: 'w' };

/** appUrl opens the platform's maps app; browserUrl is for when no app handles it. */
export function buildNavigationLinks(
  { lat, lon }: Coordinates,
  mode: NavigationMode,
  platform: string,
) {
  const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return {
    appUrl:
      platform === 'ios'
        ? `https://maps.apple.com/?daddr=${destination}&dirflg=${MODE_CODES[mode]}`
        : `google.navigation:q=${destination}&mode=${MODE_CODES[mode]}`,
    browserUrl: `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}&travelmode=${mode}`,
  };
}
