// One month of Google Takeout's Semantic Location History.
import { parseCoordinatesE7 } from '../values/e7-coordinates';
import { type JsonObject, toArray, toObject } from '../values/json-values';
import { parseNumber } from '../values/numbers';
import { parseTime } from '../values/times';
import { forEachJsonElement, type JsonFormat, type RecordSink } from './reader';

function parseBoundaryTime(item: JsonObject, boundary: 'start' | 'end') {
  const duration = toObject(item.duration);
  return parseTime(
    duration[`${boundary}Timestamp`] ?? duration[`${boundary}TimestampMs`],
  );
}

function joinLines(value: unknown) {
  return typeof value === 'string' ? value.trim().replace(/\r?\n/g, ', ') : '';
}

/** Starts with the place's name, so that a search for either finds the stay. */
function composeAddress(location: JsonObject) {
  const name = joinLines(location.name);
  const address = joinLines(location.address);
  const parts = address.includes(name) ? [address] : [name, address];
  return parts.filter(Boolean).join(', ') || null;
}

/** childVisits are not read: they lie inside their parent's time. */
function readVisit(visit: JsonObject, sink: RecordSink) {
  const location = toObject(visit.location);
  sink.addVisit({
    position: parseCoordinatesE7('latitudeE7' in location ? location : visit),
    time: parseBoundaryTime(visit, 'start'),
    endTime: parseBoundaryTime(visit, 'end'),
    address: composeAddress(location),
  });
}

function readActivityEnds(activity: JsonObject, sink: RecordSink) {
  for (const boundary of ['start', 'end'] as const) {
    sink.addPoint({
      position: parseCoordinatesE7(toObject(activity[`${boundary}Location`])),
      time: parseBoundaryTime(activity, boundary),
    });
  }
}

/** waypointPath is not read: it has no times. */
function readRawPath(item: JsonObject, sink: RecordSink) {
  const { points } = toObject(item.simplifiedRawPath);
  for (const point of toArray(points).map(toObject)) {
    sink.addPoint({
      position: parseCoordinatesE7(point),
      time: parseTime(point.timestamp ?? point.timestampMs),
      accuracyM: parseNumber(point.accuracyMeters),
    });
  }
}

export const takeoutMonthFormat: JsonFormat = {
  isTakeout: true,
  matchesSlice: ({ key }) => key === 'timelineObjects',
  readRecords: (openText, sink) =>
    forEachJsonElement(openText, ({ placeVisit, activitySegment }) => {
      if (placeVisit) {
        readVisit(toObject(placeVisit), sink);
      }
      if (activitySegment) {
        readActivityEnds(toObject(activitySegment), sink);
      }
      readRawPath(toObject(placeVisit ?? activitySegment), sink);
    }),
};
