import { NEARBY_CATEGORIES, type NearbyCategory } from '@/services/lookups';

import type { TownPoint } from './geometry';
import { listIntegers } from './grid';
import { createRandom } from './random';
import { STREETS } from './streets';
import { VENUES } from './venues';

type Business = {
  name: string | null;
  category: NearbyCategory;
  point: TownPoint;
  rating?: number;
};

const VISITED_BUSINESSES: Business[] = [
  {
    name: 'Heron Café',
    category: 'cafe',
    point: VENUES.heronCafe,
    rating: 4.7,
  },
  { name: 'Early Crumb', category: 'cafe', point: VENUES.bakery, rating: 4.8 },
  { name: 'Boathouse', category: 'cafe', point: VENUES.boathouse, rating: 4.4 },
  { name: 'Paper Lantern', category: 'restaurant', point: VENUES.noodleBar },
  { name: 'Pickle & Rye', category: 'restaurant', point: VENUES.deli },
  { name: 'Trattoria Lina', category: 'restaurant', point: VENUES.trattoria },
  { name: 'The Eel and Anchor', category: 'restaurant', point: VENUES.pub },
  { name: 'All Hours Diner', category: 'restaurant', point: VENUES.diner },
  { name: 'Corner Larder', category: 'convenienceStore', point: VENUES.grocer },
];

/** A generated name is the first word of the street, then one of the suffixes. */
const TEMPLATES: Record<
  NearbyCategory,
  { count: number; suffixes: (string | null)[] }
> = {
  restaurant: { count: 26, suffixes: ['Kitchen', 'Grill', 'Bistro', 'Tavern'] },
  cafe: { count: 24, suffixes: ['Coffee', 'Espresso', 'Tea Room', 'Roasters'] },
  convenienceStore: {
    count: 16,
    suffixes: ['Stores', 'Mini Market', 'Pantry'],
  },
  gasStation: { count: 6, suffixes: ['Fuel', 'Service Station'] },
  parking: { count: 14, suffixes: ['Car Park', 'Garage', null] },
  hospital: { count: 4, suffixes: ['Hospital', 'Infirmary'] },
  pharmacy: { count: 12, suffixes: ['Pharmacy', 'Chemist'] },
  atm: { count: 14, suffixes: ['Bank', 'Savings', null] },
};

const SETBACK_M = 14;

const random = createRandom(11);

const sites = STREETS.filter(({ kind }) => kind === 'residential').flatMap(
  ({ name, points }) => points.map(point => ({ streetName: name, point })),
);

/** Repeats central sites, so that businesses cluster around the centre. */
const weightedSites = [600, 900, 1300, 2200].flatMap(radiusM =>
  sites.filter(({ point }) => Math.hypot(point.x, point.y) < radiusM),
);

function generateBusiness(category: NearbyCategory): Business {
  const { streetName, point } = random.drawItem(weightedSites);
  const suffix = random.drawItem(TEMPLATES[category].suffixes);
  const rating = Math.round(random.drawNumber(34, 49)) / 10;
  return {
    name: suffix && `${streetName.split(' ')[0]} ${suffix}`,
    category,
    point: { x: point.x + SETBACK_M, y: point.y + SETBACK_M },
    ...(suffix && random.drawBoolean(0.65) && { rating }),
  };
}

export const BUSINESSES: Business[] = [
  ...VISITED_BUSINESSES,
  ...NEARBY_CATEGORIES.flatMap(category =>
    listIntegers(1, TEMPLATES[category].count).map(() =>
      generateBusiness(category),
    ),
  ),
];
