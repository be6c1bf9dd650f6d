import { warpGridPoint } from './grid';

/** Where the sample owner goes. */
export const VENUES = {
  home: warpGridPoint([11.12, 21.5]),
  studio: warpGridPoint([19.5, 12.14]),
  client: warpGridPoint([27.12, 3.5]),
  printShop: warpGridPoint([24.5, 9.12]),
  gym: warpGridPoint([21.12, 24.5]),
  heronCafe: warpGridPoint([15.12, 15.5]),
  bakery: warpGridPoint([9.12, 18.5]),
  noodleBar: warpGridPoint([23.5, 17.12]),
  deli: warpGridPoint([15.12, 9.5]),
  trattoria: warpGridPoint([18.5, 16.88]),
  pub: warpGridPoint([11.5, 12.14]),
  diner: warpGridPoint([21.12, 19.5]),
  cinema: warpGridPoint([20.88, 14.5]),
  grocer: warpGridPoint([10.5, 17.12]),
  supermarket: warpGridPoint([31.5, 23.12]),
  market: warpGridPoint([17.5, 14.1]),
  library: warpGridPoint([14.88, 18.5]),
  friend: warpGridPoint([8.88, 5.5]),
  lindenPark: warpGridPoint([17, 21]),
  abbeyGardens: warpGridPoint([23.5, 13]),
  millMeadows: warpGridPoint([7, 13.5]),
  beaconHill: warpGridPoint([29.5, 19.5]),
  boathouse: warpGridPoint([41, 15.6]),
  eastShore: warpGridPoint([46.45, 11.5]),
  southShore: warpGridPoint([41, 7.1]),
};

export type VenueId = keyof typeof VENUES;
