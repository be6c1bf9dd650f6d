import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';

import { type DateOrder, parseDate } from './dates';

/** A time as a file gives it, before its position decides the zone. */
export type ParsedTime = {
  /** The written date and time of day, read as if in UTC. */
  wallClockMs: number;
  /** 0 for UTC, null if the file gives no zone. */
  utcOffsetMin: number | null;
};

const MAX_UTC_OFFSET_MIN = 14 * 60;

// Days after the 28th are left out because Date.parse accepts 30 February.
const PLAIN_UTC = /^\d{4}-\d\d-(?:[01]\d|2[0-8])T\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
// No exponent: a spreadsheet's 1.71845E+12 has lost the time of day.
const EPOCH = /^\d{9,19}(?:[.,]\d+)?$/;
const DATE_AND_CLOCK =
  /^(.{6,20}?)(?:T|,?\s+)(上午|下午)?\s?(\d\d?):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?\s*([AP]M)?\s*(\S*)$/i;
const ZONE = /^(?:Z|UTC|GMT)?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i;

/** Since 2000, seconds, milliseconds, microseconds and nanoseconds differ in magnitude. */
function convertEpochToMs(epoch: number) {
  let epochMs = epoch * SECOND_MS;
  while (epochMs >= 1e14) {
    epochMs /= 1000;
  }
  return Math.round(epochMs);
}

/** NaN if invalid. */
function parseHour(hourText = '', dayPeriod = '') {
  const hour = Number(hourText);
  if (dayPeriod === '' || hour > 12) {
    return hour < 24 ? hour : NaN;
  }
  return (hour % 12) + (/PM|下午/i.test(dayPeriod) ? 12 : 0);
}

/** NaN if invalid. */
function parseUtcOffsetMin(zoneText: string) {
  const match = ZONE.exec(zoneText);
  if (!match) {
    return NaN;
  }
  const [, sign, hours = '0', minutes = '0'] = match;
  const offsetMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? -offsetMin : offsetMin;
}

function parseDateAndClock(text: string, dateOrder?: DateOrder) {
  const [, date = '', periodBefore, hour, minute, second, periodAfter, zone] =
    DATE_AND_CLOCK.exec(text) ?? [];
  const midnightMs = parseDate(date, dateOrder);
  if (midnightMs === null) {
    return null;
  }
  const wallClockMs =
    midnightMs +
    parseHour(hour, periodBefore ?? periodAfter) * HOUR_MS +
    Number(minute) * MINUTE_MS +
    Math.round(Number(second?.replace(',', '.') ?? 0) * SECOND_MS);
  const utcOffsetMin = zone ? parseUtcOffsetMin(zone) : null;
  return Number.isNaN(wallClockMs) || Number.isNaN(utcOffsetMin)
    ? null
    : { wallClockMs, utcOffsetMin };
}

/** Reads a Unix time or a date with a time of day. Null for anything else. */
export function parseTime(
  value: unknown,
  dateOrder?: DateOrder,
): ParsedTime | null {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return null;
  }
  const text = String(value).trim();
  const plainUtcMs = PLAIN_UTC.test(text) ? Date.parse(text) : NaN;
  if (!Number.isNaN(plainUtcMs)) {
    return { wallClockMs: plainUtcMs, utcOffsetMin: 0 };
  }
  if (EPOCH.test(text)) {
    const epoch = Number(text.replace(',', '.'));
    return { wallClockMs: convertEpochToMs(epoch), utcOffsetMin: 0 };
  }
  return parseDateAndClock(text, dateOrder);
}

/** Exact if time has a zone, and otherwise within 14 hours. */
export function estimateTimestamp({ wallClockMs, utcOffsetMin }: ParsedTime) {
  return wallClockMs - (utcOffsetMin ?? 0) * MINUTE_MS;
}

/** Reads a time that has no zone as UTC. */
export function assumeUtc(time: ParsedTime | null): ParsedTime | null {
  return time?.utcOffsetMin === null ? { ...time, utcOffsetMin: 0 } : time;
}

export function isValidUtcOffset(
  offsetMin: number | null,
): offsetMin is number {
  return (
    offsetMin !== null &&
    Number.isInteger(offsetMin) &&
    Math.abs(offsetMin) <= MAX_UTC_OFFSET_MIN
  );
}
