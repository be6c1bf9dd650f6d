import { NEARBY_CATEGORIES } from '@/services/lookups';

import { createLookupStandIns } from '../../dev/stand-ins/lookups';
import { convertToCoordinates, TOWN_CENTER } from '../../dev/town/geometry';
import { VENUES } from '../../dev/town/venues';

test('an address names the street, the ward and the town', async () => {
  const { lat, lon } = convertToCoordinates(VENUES.studio);

  const { address } = await createLookupStandIns().reverseGeocode(lat, lon);

  expect(address).toMatch(/^\d+ Quay Street, Harbour Ward, Eastmere$/);
});

test.each([
  ['inside', TOWN_CENTER],
  ['outside', { lat: -36.85, lon: 174.76 }],
])(
  'nearby search finds every category %s the town',
  async (_, { lat, lon }) => {
    const places = await createLookupStandIns().searchNearby(
      lat,
      lon,
      3000,
      'all',
    );

    expect(new Set(places.map(place => place.category))).toEqual(
      new Set(NEARBY_CATEGORIES),
    );
  },
);
