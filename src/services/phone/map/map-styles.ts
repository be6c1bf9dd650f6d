import type { MapStyleElement } from 'react-native-maps';

function createRule(featureType: string, elementType: string, color: string) {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Muted, so that blue trips and orange stays stand out. */
export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  { stylers: [{ saturation: -40 }] },
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  createRule('all', 'geometry', '#1a2123'),
  createRule('all', 'labels.text.fill', '#a1adaf'),
  createRule('all', 'labels.text.stroke', '#121617'),
  createRule('administrative', 'geometry.stroke', '#4a5557'),
  createRule('poi.park', 'geometry', '#1a2c24'),
  createRule('road', 'geometry', '#2d3638'),
  createRule('road.highway', 'geometry', '#3d484b'),
  createRule('transit.line', 'geometry', '#2d3638'),
  createRule('water', 'geometry', '#102a36'),
  {
    elementType: 'labels.icon',
    stylers: [{ saturation: -60 }, { lightness: -30 }],
  },
];
