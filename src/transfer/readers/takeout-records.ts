// Google Takeout's Records.json, called Location History.json in older exports.
import { parseCoordinatesE7 } from '../values/e7-coordinates';
import { type JsonObject, toObject } from '../values/json-values';
import { parseNumber } from '../values/numbers';
import { parseTime } from '../values/times';
import { type FilePoint, forEachJsonElement, type JsonFormat } from './reader';

function parseRecord(record: JsonObject): FilePoint {
  return {
    position: parseCoordinatesE7(record),
    time: parseTime(record.timestamp ?? record.timestampMs),
    accuracyM: parseNumber(record.accuracy),
    speedMps: parseNumber(record.velocity),
    altitudeM: parseNumber(record.altitude),
    // Google records almost nothing while the phone is stationary.
    mark: 'rest-after-gap',
  };
}

export const takeoutRecordsFormat: JsonFormat = {
  isTakeout: true,
  // Other apps use the key `locations` too.
  matchesSlice: ({ key, values }) =>
    key === 'locations' &&
    (values.length === 0 ||
      values.some(value => 'latitudeE7' in toObject(value))),
  readRecords: (openText, sink) =>
    forEachJsonElement(openText, (record, key) => {
      if (key === 'locations') {
        sink.addPoint(parseRecord(record));
      }
    }),
};
