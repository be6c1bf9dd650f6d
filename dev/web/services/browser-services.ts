import type { Services } from '@/services/services';

import { MapCanvas } from '../map/MapCanvas';
import { MapMarker } from '../map/MapMarker';
import { MapCircle, MapLine } from '../map/MapShapes';
import type { Simulator } from '../simulator/simulator';
import { browserDatabaseFile } from './database-file';
import { browserFiles } from './files';
import { ImageryFrame } from './ImageryFrame';

export function createBrowserServices({
  clock,
  device,
  positionSource,
  lookups,
}: Simulator): Services {
  return {
    clock,
    databaseFile: browserDatabaseFile,
    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    positionSource,
    files: browserFiles,
    isOnline: {
      getValue: () => device.getState().isOnline,
      subscribe: listener =>
        device.subscribe((current, previous) => {
          if (current.isOnline !== previous.isOnline) {
            listener();
          }
        }),
    },
    isForeground: {
      getValue: () => !document.hidden,
      subscribe(listener) {
        document.addEventListener('visibilitychange', listener);
        return () => document.removeEventListener('visibilitychange', listener);
      },
    },
    links: {
      // Recorded instead of opened: the preview contacts no other host by itself.
      async openUrl(url) {
        const { hasMapsApp, openedUrls } = device.getState();
        if (!hasMapsApp && !url.startsWith('https:')) {
          throw new Error(`No app handles ${url}`);
        }
        device.setState({
          openedUrls: [...openedUrls, url],
          notice: { title: 'Opens in another app', url },
        });
      },
      openSystemSettings: async () =>
        device.setState({ notice: { title: 'Opens system settings' } }),
    },
    copyToClipboard: text => navigator.clipboard.writeText(text),
    triggerHaptic: () =>
      device.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })),
    // The browser shows no splash screen.
    hideSplash: () => {},
    map: {
      Canvas: MapCanvas,
      Line: MapLine,
      Circle: MapCircle,
      Marker: MapMarker,
    },
    ImageryView: ImageryFrame,
    fallbackLookups: lookups,
  };
}
