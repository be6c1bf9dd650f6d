import { createContext, use } from 'react';

import type { MapComponents } from '@/services/map';

export const MapComponentsContext = createContext<MapComponents | null>(null);

export function useMapComponents(): MapComponents {
  const components = use(MapComponentsContext);
  if (!components) {
    throw new Error(
      'useMapComponents requires a MapComponentsContext provider',
    );
  }
  return components;
}

export const MAP_Z_INDEX = {
  dimmedLine: 1,
  casing: 2,
  line: 3,
  endpoint: 4,
  stay: 5,
  label: 6,
  position: 7,
  pin: 8,
};
