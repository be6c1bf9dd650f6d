import type { LatLng, Map as LeafletMap } from 'leaflet';

import type { Coordinates } from '@/lib/geo/coordinates';

const LONG_PRESS_DELAY_MS = 500;

type PressListeners = Record<
  'onPress' | 'onLongPress',
  (position: Coordinates) => void
>;

function convertLatLng(latLng: LatLng): Coordinates {
  return { lat: latLng.lat, lon: latLng.wrap().lng };
}

/** Leaflet has no long-press event for a mouse. The listeners last until the map is removed. */
export function addPressListeners(
  map: LeafletMap,
  { onPress, onLongPress }: PressListeners,
): void {
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true };
  let timer: number | undefined;
  let isLongPress = false;

  const cancelTimer = () => clearTimeout(timer);

  function startTimer(event: PointerEvent) {
    cancelTimer();
    isLongPress = false;
    if (event.isPrimary) {
      timer = window.setTimeout(() => {
        isLongPress = true;
        onLongPress(convertLatLng(map.mouseEventToLatLng(event)));
      }, LONG_PRESS_DELAY_MS);
    }
  }

  map.getContainer().addEventListener('pointerdown', startTimer, options);
  window.addEventListener('pointerup', cancelTimer, options);
  window.addEventListener('pointercancel', cancelTimer, options);
  map.on({
    dragstart: cancelTimer,
    // A long touch would otherwise open the browser's menu.
    contextmenu: event => event.originalEvent.preventDefault(),
    click(event) {
      const target = event.originalEvent.target as Element;
      if (!isLongPress && !target.closest('.map-marker')) {
        onPress(convertLatLng(event.latlng));
      }
    },
    unload() {
      cancelTimer();
      controller.abort();
    },
  });
}
