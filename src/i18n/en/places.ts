export const place = {
  title: 'Place detail',
  addressLoading: 'Finding the address…',
  addressUnavailable: 'Address unavailable offline',
  copy: 'Copy coordinates',
  copied: 'Coordinates copied',
  streetView: 'Street view',
  navigate: 'Navigate here',
  navigationFailed: 'No maps app or browser could open the directions',
  travelMode: 'Travel mode',
  driving: 'Driving',
  walking: 'Walking',
  noStays: 'No stays here yet',
  stayCount_one: '{{count}} stay here',
  stayCount_other: '{{count, number}} stays here',
  usually: {
    weekday: 'Usually {{weekday}}s around {{time}}',
    workdays: 'Usually weekdays around {{time}}',
    weekend: 'Usually weekends around {{time}}',
    anyDay: 'Usually from around {{time}}',
  },
} as const;

export const namedPlaces = {
  title: 'Named places',
  add: 'Name this place',
  edit: 'Edit place',
  remove: 'Remove name',
  placeholder: 'Home, work, a client…',
  empty: 'No named places yet',
  instruction:
    'To add one, open a stay or press and hold the map, then tap Name this place.',
} as const;

export const nearby = {
  title: 'Nearby',
  radius: 'Radius',
  unnamed: 'Unnamed place',
  ratedCategory: '{{category}} · ★ {{rating}}',
  empty: 'No places found in this radius',
  emptyDetail: 'Try a wider radius or another category.',
  offline: 'Search needs a connection',
  categories: {
    all: 'All',
    restaurant: 'Restaurant',
    cafe: 'Cafe',
    convenienceStore: 'Convenience store',
    gasStation: 'Gas station',
    parking: 'Parking',
    hospital: 'Hospital',
    pharmacy: 'Pharmacy',
    atm: 'ATM',
  },
} as const;

export const imagery = {
  empty: 'No imagery here',
  emptyDetail: 'Try a point on a nearby street.',
  offline: 'Street view needs a connection',
} as const;
