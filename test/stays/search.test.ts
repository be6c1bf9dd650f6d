import { deleteNamedPlace, saveNamedPlace } from '@/db/places';
import {
  countStaysWithoutAddress,
  rankPlaces,
  searchStays,
  summarizeStays,
} from '@/db/stay-search';
import { EMPTY_STAY_FILTER } from '@/lib/stays/stay-filter';
import { HOUR_MS } from '@/lib/time/durations';
import { recordFixes } from '@/location/record-fixes';

import { BASE_TS, createVisit, getPosition } from '../support/fixes';
import { createHistoryContext } from '../support/history-context';

let history;

beforeEach(async () => {
  history = await createHistoryContext({ timeZone: 'America/Los_Angeles' });
});

/** localStart is a day of June 2025, whose 2nd is a Monday, and a time: "02T09:00". */
function addStay(
  address,
  localStart,
  { hours = 1, northM = 0, utcOffsetMin = 0 } = {},
) {
  const startS =
    (Date.parse(`2025-06-${localStart}Z`) - BASE_TS) / 1000 - utcOffsetMin * 60;
  const visit = createVisit(startS, startS + hours * 3600, northM, {
    address,
    utcOffsetMin,
    mark: 'resume',
  });
  return recordFixes(history, [visit]);
}

function addPlace(name, northM, radiusM = 100) {
  return history.database.runTransaction(transaction =>
    saveNamedPlace(transaction, { ...getPosition(northM), name, radiusM }),
  );
}

async function findMatches(criteria, field = 'address') {
  const stays = await searchStays(
    history.database,
    { ...EMPTY_STAY_FILTER, ...criteria },
    null,
    100,
  );
  return stays.map(stay => stay[field]).reverse();
}

const getTimeWindow = (fromHour, toHour) => ({
  fromMinute: fromHour * 60,
  toMinute: toHour * 60,
});

describe('time', () => {
  test('weekdays select by the day of arrival', async () => {
    await addStay('Monday', '02T09:00');
    await addStay('Saturday', '07T09:00');
    expect(await findMatches({ weekdays: [1, 2, 3, 4, 5] })).toEqual([
      'Monday',
    ]);
  });

  test('a window includes its start and excludes its end', async () => {
    await addStay('at start', '02T09:00');
    await addStay('at end', '02T17:00');
    expect(await findMatches(getTimeWindow(9, 17))).toEqual(['at start']);
  });

  test('a window may wrap midnight', async () => {
    await addStay('noon', '02T12:00');
    await addStay('late', '02T23:30');
    await addStay('early', '03T05:59');
    expect(await findMatches(getTimeWindow(22, 6))).toEqual(['late', 'early']);
  });

  test('dates match every stay that overlaps them', async () => {
    await addStay('long', '01T20:00', { hours: 80 });
    await addStay('last minute', '06T23:59');
    await addStay('after', '07T02:00');
    const dates = { firstDay: '2025-06-05', lastDay: '2025-06-06' };
    expect(await findMatches({ dates })).toEqual(['long', 'last minute']);
  });

  test('the minimum duration is inclusive', async () => {
    await addStay('short', '02T09:00', { hours: 0.99 });
    await addStay('exact', '02T12:00');
    expect(await findMatches({ minMinutes: 60 })).toEqual(['exact']);
  });

  test('a stay in Tokyo matches by Tokyo time on a phone in Los Angeles', async () => {
    await addStay('breakfast', '03T07:00', { utcOffsetMin: 540 });
    const dates = { firstDay: '2025-06-03', lastDay: '2025-06-03' };
    expect(
      await findMatches({ dates, weekdays: [2], ...getTimeWindow(7, 8) }),
    ).toEqual(['breakfast']);
  });

  test('overlap matching finds a stay that was already under way', async () => {
    await addStay('left at nine', '02T08:00');
    await addStay('early arrival', '03T08:55', { hours: 8 });
    expect(
      await findMatches({ ...getTimeWindow(9, 17), matchesOverlap: true }),
    ).toEqual(['early arrival']);
  });
});

describe('location', () => {
  test('a pin matches centres within its radius', async () => {
    await addStay('inside', '02T09:00', { northM: 49.9 });
    await addStay('outside', '03T09:00', { northM: 50.1 });
    expect(await findMatches({ pin: getPosition(0), radiusM: 50 })).toEqual([
      'inside',
    ]);
  });

  test('with a pin and text, either may match', async () => {
    await addStay('near', '02T09:00');
    await addStay('Quay Street', '03T09:00', { northM: 5000 });
    await addStay('neither', '04T09:00', { northM: 9000 });
    expect(
      await findMatches({ pin: getPosition(0), addressQuery: 'quay' }),
    ).toEqual(['near', 'Quay Street']);
  });

  test.each([
    ['ТВЕРСКАЯ', 'Тверская улица'],
    ['ｶﾌｪ１', 'カフェ1'],
    ['CAFE\u0301', 'Café Row'],
    ['ΟΔΟΣ', 'Οδοσήμανση'],
    [' 18 quay ', '18, Quay Street'],
    ['%', '100% Street'],
    ['_', 'Unit_4'],
    ["o'c", "O'Connell Street"],
  ])('the text %j matches only %j', async (addressQuery, address) => {
    await addStay(address, '02T09:00');
    await addStay('Mill Lane', '03T09:00');
    expect(await findMatches({ addressQuery })).toEqual([address]);
  });

  test('stays with no address to match are counted', async () => {
    await addStay(null, '02T09:00');
    await addStay('Mill Lane', '03T09:00');
    expect(
      await countStaysWithoutAddress(history.database, {
        ...EMPTY_STAY_FILTER,
        addressQuery: 'x',
      }),
    ).toBe(1);
  });
});

describe('named places', () => {
  test('a name is found on past and future stays that have no address', async () => {
    await addStay(null, '02T09:00');
    await addPlace('Client', 0);
    await addStay(null, '03T09:00');
    expect(await findMatches({ addressQuery: 'CLIENT' }, 'placeName')).toEqual([
      'Client',
      'Client',
    ]);
  });

  test('the nearest centre wins where circles overlap', async () => {
    await addPlace('Campus', 300, 1000);
    await addPlace('Library', 0);
    await addStay(null, '02T09:00', { northM: 90 });
    await addStay(null, '03T09:00', { northM: 110 });
    expect(await findMatches({}, 'placeName')).toEqual(['Library', 'Campus']);
  });

  test('removing a place removes its name from stays', async () => {
    await addPlace('Home', 0);
    await addStay(null, '02T09:00');
    await history.database.runTransaction(transaction =>
      deleteNamedPlace(transaction, 1),
    );
    expect(await findMatches({}, 'placeId')).toEqual([null]);
  });

  test('they can be left out', async () => {
    await addPlace('Home', 0);
    await addStay('home', '02T09:00');
    await addStay('restaurant', '02T19:00', { northM: 900 });
    expect(await findMatches({ excludesNamedPlaces: true })).toEqual([
      'restaurant',
    ]);
  });
});

describe('results', () => {
  beforeEach(async () => {
    await addStay('Mill Lane', '02T09:00');
    await addStay('Quay Street', '04T09:00', { hours: 3, northM: 900 });
    await addStay('Mill Lane', '05T09:00');
  });

  test('a tie for the most common weekday goes to the one with more hours', async () => {
    expect(await summarizeStays(history.database, EMPTY_STAY_FILTER)).toEqual({
      stayCount: 3,
      totalMs: 5 * HOUR_MS,
      mostCommonWeekday: 3,
    });
  });

  test('places are ranked by hours', async () => {
    expect(
      await rankPlaces(history.database, EMPTY_STAY_FILTER, {
        offset: 0,
        limit: 9,
      }),
    ).toMatchObject([
      { address: 'Quay Street', stayCount: 1 },
      {
        address: 'Mill Lane',
        stayCount: 2,
        lastStartTs: Date.parse('2025-06-05T09:00Z'),
      },
    ]);
  });

  test('a page continues after the last stay of the one before', async () => {
    const firstPage = await searchStays(
      history.database,
      EMPTY_STAY_FILTER,
      null,
      2,
    );
    expect(
      await searchStays(history.database, EMPTY_STAY_FILTER, firstPage[1], 2),
    ).toMatchObject([{ weekday: 1 }]);
  });
});
