import type { Random } from '../random';
import type { Transport } from '../street-graph';
import type { VenueId } from '../venues';

export type PlannedTrip = {
  to: VenueId;
  transport: Transport;
  via?: VenueId[];
  /** The earliest departure, in hours since local midnight. */
  departureHour?: number;
  /** The minimum time spent at the destination. */
  stayMin?: number;
  /** The most recent trip with this name becomes a saved route. */
  routeName?: string;
};

const LUNCH_VENUES = ['noodleBar', 'deli', 'trattoria', 'heronCafe'] as const;

function planEvening(random: Random): PlannedTrip[] {
  return random.drawItem<PlannedTrip[]>([
    [],
    [
      { to: 'beaconHill', transport: 'walk', departureHour: 19.3 },
      { to: 'home', transport: 'walk', via: ['lindenPark'] },
    ],
    [
      { to: 'lindenPark', transport: 'walk', departureHour: 20 },
      { to: 'home', transport: 'walk', via: ['library'] },
    ],
    [
      { to: 'pub', transport: 'walk', departureHour: 19.5, stayMin: 100 },
      { to: 'home', transport: 'walk' },
    ],
    [
      { to: 'friend', transport: 'drive', departureHour: 19.2, stayMin: 120 },
      { to: 'home', transport: 'drive' },
    ],
    [
      { to: 'cinema', transport: 'cycle', departureHour: 19.4, stayMin: 125 },
      { to: 'home', transport: 'cycle' },
    ],
  ]);
}

function planStudioDay(random: Random): PlannedTrip[] {
  const transport = random.drawBoolean(0.8) ? 'walk' : 'cycle';
  const afternoonVenue = random.drawItem([
    'printShop',
    'abbeyGardens',
  ] as const);
  return [
    { to: 'heronCafe', transport, departureHour: 8 },
    { to: 'studio', transport },
    {
      to: random.drawItem(LUNCH_VENUES),
      transport: 'walk',
      departureHour: 12.2,
      stayMin: 40,
    },
    { to: 'studio', transport: 'walk' },
    { to: afternoonVenue, transport: 'walk', departureHour: 15.2 },
    { to: 'studio', transport: 'walk' },
    random.drawBoolean(0.5)
      ? { to: 'gym', transport, departureHour: 17.4, stayMin: 60 }
      : { to: 'grocer', transport, departureHour: 17.8 },
    { to: 'home', transport, stayMin: 35 },
    ...planEvening(random),
  ];
}

function planClientDay(random: Random): PlannedTrip[] {
  return [
    {
      to: 'client',
      transport: 'drive',
      departureHour: 8.6,
      routeName: 'Drive to the foundry',
    },
    { to: 'deli', transport: 'drive', departureHour: 12.3, stayMin: 45 },
    { to: 'studio', transport: 'drive' },
    { to: 'supermarket', transport: 'drive', departureHour: 17.5, stayMin: 35 },
    { to: 'home', transport: 'drive', stayMin: 45 },
    ...planEvening(random),
  ];
}

function planSaturday(random: Random): PlannedTrip[] {
  return [
    { to: 'bakery', transport: 'walk', departureHour: 9.2, stayMin: 30 },
    {
      to: 'market',
      transport: 'walk',
      via: ['millMeadows', 'pub'],
      stayMin: 50,
      routeName: 'Meadows to the market',
    },
    {
      to: random.drawItem(['noodleBar', 'deli'] as const),
      transport: 'walk',
      stayMin: 60,
    },
    {
      to: random.drawItem(['library', 'beaconHill'] as const),
      transport: 'walk',
      stayMin: 55,
    },
    {
      to: 'home',
      transport: 'walk',
      via: ['lindenPark'],
      routeName: 'Home through Linden Park',
    },
    ...planEvening(random),
  ];
}

function planSunday(random: Random): PlannedTrip[] {
  return [
    {
      to: 'boathouse',
      transport: 'cycle',
      via: ['southShore', 'eastShore'],
      departureHour: 10,
      stayMin: 50,
      routeName: 'Ride around the mere',
    },
    { to: 'beaconHill', transport: 'cycle', stayMin: 25 },
    { to: 'home', transport: 'cycle' },
    { to: 'millMeadows', transport: 'walk', departureHour: 15.5, stayMin: 30 },
    { to: 'grocer', transport: 'walk' },
    { to: 'home', transport: 'walk' },
    ...planEvening(random),
  ];
}

/** Indexed by weekday, from Sunday. Each plan starts and ends at home. */
export const DAY_PLANNERS = [
  planSunday,
  planStudioDay,
  planStudioDay,
  planClientDay,
  planStudioDay,
  planStudioDay,
  planSaturday,
];

/** Ends the sample. Plausible at any hour, so that today always has a track. */
export const FINAL_OUTING: PlannedTrip[] = [
  { to: 'diner', transport: 'cycle', stayMin: 25 },
  { to: 'lindenPark', transport: 'walk' },
  { to: 'market', transport: 'walk' },
];
