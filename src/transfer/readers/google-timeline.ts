// Google Timeline as exported on a phone. Android writes an object with
// `semanticSegments` and `rawSignals`; iPhone writes the segments as the root array.
import type { Coordinates } from '@/lib/geo/coordinates';
import { MINUTE_MS } from '@/lib/time/durations';

import { type JsonObject, toArray, toObject } from '../values/json-values';
import { parseNumber } from '../values/numbers';
import { isValidUtcOffset, type ParsedTime, parseTime } from '../values/times';
import { forEachJsonElement, type JsonFormat, type RecordSink } from './reader';

const SEGMENT_KEYS = ['visit', 'activity', 'timelinePath', 'timelineMemory'];

/** Reads `48.85°, 2.35°` or `geo:48.85,2.35`, bare or under the key `latLng`. */
function parsePosition(value: unknown): Coordinates {
  const text = toObject(value).latLng ?? value;
  const [lat, lon] =
    typeof text === 'string' ? text.replace(/geo:|°/g, '').split(',') : [];
  return { lat: parseNumber(lat) ?? NaN, lon: parseNumber(lon) ?? NaN };
}

function addMinutes(time: ParsedTime, minutes: number): ParsedTime {
  const wallClockMs = time.wallClockMs + Math.round(minutes * MINUTE_MS);
  return { wallClockMs, utcOffsetMin: time.utcOffsetMin };
}

/** Android may give the offset at the place separately; it overrides the one in the text. */
function parseSegmentTime(segment: JsonObject, key: 'startTime' | 'endTime') {
  const time = parseTime(segment[key]);
  const utcOffsetMin = parseNumber(segment[`${key}TimezoneUtcOffsetMinutes`]);
  if (!time || time.utcOffsetMin === null || !isValidUtcOffset(utcOffsetMin)) {
    return time;
  }
  return {
    ...addMinutes(time, utcOffsetMin - time.utcOffsetMin),
    utcOffsetMin,
  };
}

function parsePathTime(point: JsonObject, startTime: ParsedTime | null) {
  const minutes = parseNumber(point.durationMinutesOffsetFromStartTime);
  return startTime && minutes !== null
    ? addMinutes(startTime, minutes)
    : parseTime(point.time);
}

function readSegment(segment: JsonObject, sink: RecordSink) {
  const startTime = parseSegmentTime(segment, 'startTime');
  const endTime = parseSegmentTime(segment, 'endTime');

  if (segment.visit) {
    const { placeLocation } = toObject(toObject(segment.visit).topCandidate);
    const position = parsePosition(placeLocation);
    sink.addVisit({ position, time: startTime, endTime });
  }
  if (segment.activity) {
    const { start, end } = toObject(segment.activity);
    sink.addPoint({ position: parsePosition(start), time: startTime });
    sink.addPoint({ position: parsePosition(end), time: endTime });
  }
  for (const point of toArray(segment.timelinePath).map(toObject)) {
    sink.addPoint({
      position: parsePosition(point.point),
      time: parsePathTime(point, startTime),
    });
  }
}

function readRawPosition(signal: JsonObject, sink: RecordSink) {
  sink.addPoint({
    position: parsePosition(signal.LatLng ?? signal.latLng),
    time: parseTime(signal.timestamp),
    accuracyM: parseNumber(signal.accuracyMeters),
    speedMps: parseNumber(signal.speedMetersPerSecond),
    altitudeM: parseNumber(signal.altitudeMeters),
  });
}

function isSegment(value: unknown) {
  const object = toObject(value);
  return 'startTime' in object && SEGMENT_KEYS.some(key => key in object);
}

export const googleTimelineFormat: JsonFormat = {
  matchesSlice: ({ key, values }) =>
    key === 'semanticSegments' ||
    key === 'rawSignals' ||
    (key === null && values.some(isSegment)),
  readRecords: (openText, sink) =>
    forEachJsonElement(openText, (element, key) => {
      if (key === 'semanticSegments' || key === null) {
        readSegment(element, sink);
      } else if (key === 'rawSignals' && element.position) {
        readRawPosition(toObject(element.position), sink);
      }
    }),
};
