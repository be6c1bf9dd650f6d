import fc from 'fast-check';

import { groupStaysByCell, readPatternGrid } from '@/db/stay-patterns';
import { rankPlaces, searchStays, summarizeStays } from '@/db/stay-search';
import { EMPTY_STAY_FILTER } from '@/lib/stays/stay-filter';
import { findUsualArrival } from '@/lib/stays/usual-arrival';
import { MINUTE_MS } from '@/lib/time/durations';

import { createVisit } from '../support/fixes';
import { createRecordedHistory } from '../support/history-context';
import { listStays } from '../support/tables';

const SLOT_MINUTES = 15;
const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

const visitsArbitrary = fc
  .array(
    fc.record({
      gapSlots: fc.integer({ min: 0, max: 200 }),
      slots: fc.oneof(
        fc.integer({ min: 1, max: 12 }),
        fc.integer({ min: 1, max: 900 }),
      ),
      northM: fc.constantFrom(0, 1000, 2000),
      utcOffsetMin: fc.constantFrom(0, 345, -480, 840),
      address: fc.constantFrom(null, 'Mill Lane', 'Quay Street'),
    }),
    { maxLength: 12 },
  )
  .map(entries => {
    let endS = 0;
    return entries.map(({ gapSlots, slots, northM, ...fields }) => {
      const startS = endS + gapSlots * SLOT_MINUTES * 60;
      endS = startS + slots * SLOT_MINUTES * 60;
      return createVisit(startS, endS, northM, fields);
    });
  });

const minuteArbitrary = fc
  .integer({ min: 0, max: 7 })
  .map(index => index * 195);

const criteriaArbitrary = fc
  .record({
    fromMinute: minuteArbitrary,
    toMinute: minuteArbitrary,
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    matchesOverlap: fc.boolean(),
  })
  .map(fields => ({ ...EMPTY_STAY_FILTER, ...fields }));

function checkSearchProperty(check) {
  return fc.assert(
    fc.asyncProperty(
      visitsArbitrary,
      criteriaArbitrary,
      async (visits, criteria) =>
        check(await createRecordedHistory(visits), criteria),
    ),
  );
}

/** The local weekday and minute of each quarter of an hour in stay. */
function listSlots({ startTs, endTs, utcOffsetMin }) {
  return Array.from({ length: (endTs - startTs) / SLOT_MS }, (_, index) => {
    const date = new Date(startTs + index * SLOT_MS + utcOffsetMin * MINUTE_MS);
    return {
      weekday: date.getUTCDay(),
      minute: date.getUTCHours() * 60 + date.getUTCMinutes(),
    };
  });
}

function isSlotInWindow(
  { weekday, minute },
  { fromMinute, toMinute, weekdays },
) {
  const isChosen = day => weekdays.length === 0 || weekdays.includes(day);
  if (fromMinute > toMinute) {
    return (
      (minute >= fromMinute && isChosen(weekday)) ||
      (minute < toMinute && isChosen((weekday + 6) % 7))
    );
  }
  return (
    isChosen(weekday) &&
    (fromMinute === toMinute || (minute >= fromMinute && minute < toMinute))
  );
}

const sumNumbers = numbers => numbers.reduce((sum, value) => sum + value, 0);

test('each grid cell holds the time spent in that hour of the week', () =>
  checkSearchProperty(async ({ database }, criteria) => {
    const expectedGrid = Array(168).fill(0);
    for (const { weekday, minute } of (
      await searchStays(database, criteria, null, 99)
    ).flatMap(listSlots)) {
      expectedGrid[weekday * 24 + Math.floor(minute / 60)] += SLOT_MS;
    }
    expect(await readPatternGrid(database, criteria)).toEqual(expectedGrid);
  }));

test("the grid adds up to the summary's hours", () =>
  checkSearchProperty(async ({ database }, criteria) => {
    const { totalMs } = await summarizeStays(database, criteria);
    expect(sumNumbers(await readPatternGrid(database, criteria))).toBe(totalMs);
  }));

test("the ranked places add up to the summary's hours", () =>
  checkSearchProperty(async ({ database }, criteria) => {
    const { totalMs } = await summarizeStays(database, criteria);
    const places = await rankPlaces(database, criteria, {
      offset: 0,
      limit: 99,
    });
    expect(sumNumbers(places.map(place => place.totalMs))).toBe(totalMs);
  }));

test('overlap matching finds exactly the stays with time inside the window', () =>
  checkSearchProperty(async (history, criteria) => {
    const expectedStays = (await listStays(history))
      .filter(stay =>
        listSlots(stay).some(slot => isSlotInWindow(slot, criteria)),
      )
      .reverse();
    expect(
      await searchStays(
        history.database,
        { ...criteria, matchesOverlap: true },
        null,
        99,
      ),
    ).toEqual(expectedStays);
  }));

test('a map viewport across longitude 180 holds the stays on both sides', async () => {
  const visits = [179.5, -179.5, 0].map((lon, index) =>
    createVisit(index * 9000, index * 9000 + 900, 0, { lon }),
  );
  const { database } = await createRecordedHistory(visits);
  const viewport = { south: 40, north: 50, west: 179, east: -179 };
  const groups = await groupStaysByCell(database, EMPTY_STAY_FILTER, {
    viewport,
    cellDegrees: 8,
    limit: 9,
  });
  expect(groups.map(group => group.lon).sort()).toEqual([-179.5, 179.5]);
});

test.each([
  [[2, 2], null],
  [[2, 2, 2, 5], { days: 2, hour: 12 }],
  [[1, 2, 3, 4], { days: 'workdays', hour: 12 }],
  [[6, 6, 0, 0, 3], { days: 'weekend', hour: 12 }],
  [[0, 1, 2, 3, 4, 5, 6], { days: null, hour: 12 }],
])('arrivals on weekdays %j give the pattern %j', (weekdays, expected) => {
  expect(
    findUsualArrival(
      weekdays.map(weekday => ({ weekday, hour: 12, count: 1 })),
    ),
  ).toEqual(expected);
});
