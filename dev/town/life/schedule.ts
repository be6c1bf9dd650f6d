import { UTCDate } from '@date-fns/utc';

import {
  addCalendarDays,
  getCalendarDay,
  getDayStartTs,
} from '@/lib/time/calendar-day';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import type { TimeWindow } from '@/lib/time/time-window';

import { type MeasuredPath, measurePath } from '../geometry';
import type { Random } from '../random';
import {
  createPathFinder,
  type PathFinder,
  type Transport,
} from '../street-graph';
import { type VenueId, VENUES } from '../venues';
import { DAY_PLANNERS, FINAL_OUTING, type PlannedTrip } from './day-plans';

export type ScheduledTrip = PlannedTrip & TimeWindow & { path: MeasuredPath };

export type SchedulePeriod = {
  /** Calendar days, including the one that contains endTs. */
  dayCount: number;
  endTs: number;
  timeZone: string;
};

export const MEAN_SPEEDS_MPS: Record<Transport, number> = {
  walk: 1.35,
  cycle: 4.6,
  drive: 9.5,
};

const DEFAULT_STAY_MIN = 16;
/** Covers the final outing from the farthest venue, and a stay before it. */
const FINAL_OUTING_RESERVE_MS = 2 * HOUR_MS;

function scheduleTrips(
  plan: PlannedTrip[],
  start: { venue: VenueId; timestamp: number },
  findPath: PathFinder,
  random: Random,
): ScheduledTrip[] {
  let origin = start.venue;
  let earliestDepartureTs = start.timestamp;

  return plan.map(trip => {
    const { to, transport, via = [], departureHour = 0 } = trip;
    const waypoints = [origin, ...via, to].map(venue => VENUES[venue]);
    const path = measurePath(
      waypoints
        .slice(1)
        .flatMap((point, index) =>
          findPath(waypoints[index]!, point, transport),
        ),
    );
    const plannedTs =
      start.timestamp +
      (departureHour + random.drawNumber(-0.3, 0.3)) * HOUR_MS;
    const speedMps = MEAN_SPEEDS_MPS[transport] * random.drawNumber(0.9, 1.1);
    const startTs = Math.round(Math.max(plannedTs, earliestDepartureTs));
    const endTs = startTs + Math.round((path.lengthM / speedMps) * SECOND_MS);
    const stayMin =
      (trip.stayMin ?? DEFAULT_STAY_MIN) * random.drawNumber(0.85, 1.25);

    origin = to;
    earliestDepartureTs = endTs + stayMin * MINUTE_MS;
    return { ...trip, path, startTs, endTs };
  });
}

function alignLastArrival(trips: ScheduledTrip[], arrivalTs: number) {
  const shiftMs = arrivalTs - trips[trips.length - 1]!.endTs;
  return trips.map(trip => ({
    ...trip,
    startTs: trip.startTs + shiftMs,
    endTs: trip.endTs + shiftMs,
  }));
}

/** Yields each day's trips. The last trip of the last day arrives at endTs. */
export function* generateSchedule(
  { dayCount, endTs, timeZone }: SchedulePeriod,
  random: Random,
): Generator<ScheduledTrip[]> {
  const findPath = createPathFinder();
  const lastDay = getCalendarDay(endTs, timeZone);
  let venue: VenueId = 'home';

  for (let dayOffset = 1 - dayCount; dayOffset <= 0; dayOffset++) {
    const day = addCalendarDays(lastDay, dayOffset);
    const timestamp = getDayStartTs(day, timeZone);
    const plan = DAY_PLANNERS[new UTCDate(day).getDay()]!(random);
    const trips: ScheduledTrip[] = scheduleTrips(
      plan,
      { venue, timestamp },
      findPath,
      random,
    ).filter(trip => trip.endTs < endTs - FINAL_OUTING_RESERVE_MS);
    venue = trips[trips.length - 1]?.to ?? venue;

    if (day === lastDay) {
      const outing = scheduleTrips(
        FINAL_OUTING,
        { venue, timestamp },
        findPath,
        random,
      );
      trips.push(...alignLastArrival(outing, endTs));
    }
    yield trips;
  }
}
