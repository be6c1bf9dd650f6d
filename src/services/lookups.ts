import type { Coordinates } from '@/lib/geo/coordinates';

export const NEARBY_CATEGORIES = [
  'restaurant',
  'cafe',
  'convenienceStore',
  'gasStation',
  'parking',
  'hospital',
  'pharmacy',
  'atm',
] as const;

export type NearbyCategory = (typeof NEARBY_CATEGORIES)[number];

export type NearbyPlace = Coordinates & {
  name: string | null;
  category: NearbyCategory;
  rating?: number;
};

/** Each function rejects on a network failure, a refusal or a malformed reply. */
export type LookupServices = {
  reverseGeocode(lat: number, lon: number): Promise<{ address: string }>;
  searchNearby(
    lat: number,
    lon: number,
    radiusM: number,
    category: NearbyCategory | 'all',
  ): Promise<NearbyPlace[]>;
  imageryAt(lat: number, lon: number): Promise<{ url: string } | null>;
};

export type ImageryViewProps = {
  /** Navigation is restricted to this URL's origin. */
  url: string;
  onLoad(): void;
  onError(): void;
};
