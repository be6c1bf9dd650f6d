// Translates a stay filter to SQL. Every time is compared at the stay's own UTC offset.
import { UTCDate } from '@date-fns/utc';

import { computeMinDotProduct, computeUnitVector } from '@/lib/geo/unit-vector';
import type { StayCriteria } from '@/lib/stays/stay-filter';
import { foldText } from '@/lib/text';
import {
  DAY_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  WEEK_MS,
} from '@/lib/time/durations';
import type { SqlValue } from '@/services/sql-connection';

export type SqlFragment = { sql: string; params: SqlValue[] };

type ConditionBuilder = (criteria: StayCriteria) => SqlFragment | null;

/** The epoch was a Thursday, so a Sunday began four days before it. */
const EPOCH_WEEK_OFFSET_MS = 4 * DAY_MS;

const LOCAL_START = `(start_ts + utc_offset_min * ${MINUTE_MS})`;
const LOCAL_END = `(end_ts + utc_offset_min * ${MINUTE_MS})`;

/** Local milliseconds since a Sunday midnight. */
export const START_SINCE_SUNDAY = `(${LOCAL_START} + ${EPOCH_WEEK_OFFSET_MS})`;
export const END_SINCE_SUNDAY = `(${LOCAL_END} + ${EPOCH_WEEK_OFFSET_MS})`;

function joinConditions(
  operator: 'AND' | 'OR',
  candidates: (SqlFragment | null)[],
): SqlFragment | null {
  const conditions = candidates.filter(condition => condition !== null);
  if (conditions.length === 0) {
    return null;
  }
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    params: conditions.flatMap(({ params }) => params),
  };
}

const buildPinCondition: ConditionBuilder = ({ pin, radiusM }) => {
  if (!pin) {
    return null;
  }
  const { unitX, unitY, unitZ } = computeUnitVector(pin);
  return {
    sql: 'unit_x * ? + unit_y * ? + unit_z * ? >= ?',
    params: [unitX, unitY, unitZ, computeMinDotProduct(radiusM)],
  };
};

const buildTextCondition: ConditionBuilder = ({ addressQuery }) => {
  const query = foldText(addressQuery);
  if (query === '') {
    return null;
  }
  return {
    sql: `instr(folded_address, ?)
      OR place_id IN (SELECT id FROM places WHERE instr(folded_name, ?))`,
    params: [query, query],
  };
};

const buildDateCondition: ConditionBuilder = ({ dates }) => {
  if (!dates) {
    return null;
  }
  const fromTs = new UTCDate(dates.firstDay).getTime();
  const toTs = new UTCDate(dates.lastDay).getTime() + DAY_MS;
  // The first line only narrows the scan; no offset reaches a whole day.
  return {
    sql: `start_ts BETWEEN coalesce((SELECT max(start_ts) FROM stays WHERE start_ts <= ?), 0) AND ?
      AND ${LOCAL_END} > ? AND ${LOCAL_START} < ?`,
    params: [fromTs - DAY_MS, toTs + DAY_MS, fromTs, toTs],
  };
};

const buildStartTimeCondition: ConditionBuilder = ({
  fromMinute,
  toMinute,
}) => {
  if (fromMinute === toMinute) {
    return null;
  }
  const operator = fromMinute < toMinute ? 'AND' : 'OR';
  return {
    sql: `start_minute >= ? ${operator} start_minute < ?`,
    params: [fromMinute, toMinute],
  };
};

const buildStartWeekdayCondition: ConditionBuilder = ({ weekdays }) =>
  weekdays.length > 0
    ? {
        sql: `weekday IN (${weekdays.map(() => '?').join()})`,
        params: weekdays,
      }
    : null;

/**
 * The time window repeats daily, or weekly for each chosen weekday. A stay overlaps it
 * if the last repetition to open before the stay ends is still open when the stay starts.
 */
const buildOverlapCondition: ConditionBuilder = ({
  fromMinute,
  toMinute,
  weekdays,
}) => {
  const isAllDay = fromMinute === toMinute;
  const openingMs = isAllDay ? 0 : fromMinute * MINUTE_MS;
  const lengthMs = isAllDay
    ? DAY_MS
    : ((toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY) * MINUTE_MS;
  const periodMs = weekdays.length > 0 ? WEEK_MS : DAY_MS;
  const dayIndexes = weekdays.length > 0 ? weekdays : [0];
  return joinConditions(
    'OR',
    dayIndexes.map(dayIndex => ({
      sql: `(${END_SINCE_SUNDAY} - 1 - ?) % ? < ? + end_ts - 1 - start_ts`,
      params: [dayIndex * DAY_MS + openingMs, periodMs, lengthMs],
    })),
  );
};

/** A WHERE expression over `stays`. */
export function buildStayCondition(criteria: StayCriteria): SqlFragment {
  const timeConditions = criteria.matchesOverlap
    ? [buildOverlapCondition(criteria)]
    : [buildStartWeekdayCondition(criteria), buildStartTimeCondition(criteria)];
  return joinConditions('AND', [
    buildDateCondition(criteria),
    ...timeConditions,
    {
      sql: 'end_ts - start_ts >= ?',
      params: [criteria.minMinutes * MINUTE_MS],
    },
    criteria.excludesNamedPlaces
      ? { sql: 'place_id IS NULL', params: [] }
      : null,
    joinConditions('OR', [
      buildPinCondition(criteria),
      buildTextCondition(criteria),
    ]),
  ])!;
}
