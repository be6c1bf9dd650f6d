// The tracks of GPX 1.0 and 1.1. Waypoints and routes are plans, not history.
import { Parser } from 'saxen';

import type { Coordinates } from '@/lib/geo/coordinates';

import { ImportError } from '../import-error';
import type { TextOpener } from '../input/text-buffer';
import { MAX_RECORD_LENGTH } from '../limits';
import { parseDegrees, parseLocalizedNumber } from '../values/numbers';
import { assumeUtc, parseTime } from '../values/times';
import type { FileFormat, FilePoint, RecordSink } from './reader';

/** A trkpt's attributes and the text of its descendants, by local name. */
type PointFields = Record<string, string | undefined>;

/** Extensions put the same elements under many namespace prefixes. */
function getLocalName(name: string) {
  return name.slice(name.indexOf(':') + 1).toLowerCase();
}

function parsePoint(fields: PointFields): FilePoint {
  const hasDecimalComma = fields.lat?.includes(',') ?? false;
  const accuracy = fields.accuracy ?? fields.hacc;
  return {
    position: { lat: parseDegrees(fields.lat), lon: parseDegrees(fields.lon) },
    // GPX defines a time with no zone as UTC.
    time: assumeUtc(parseTime(fields.time)),
    accuracyM: parseLocalizedNumber(accuracy, hasDecimalComma),
    speedMps: parseLocalizedNumber(fields.speed, hasDecimalComma),
    altitudeM: parseLocalizedNumber(fields.ele, hasDecimalComma),
  };
}

function createTrackParser(onPoint: (point: FilePoint) => void) {
  let fields: PointFields | null = null;
  let elementText = '';
  let previousPosition: Coordinates | null = null;
  let isSegmentStart = false;

  function getMark({ lat, lon }: Coordinates) {
    if (previousPosition && isSegmentStart) {
      return 'resume';
    }
    const isRepeat =
      lat === previousPosition?.lat && lon === previousPosition.lon;
    return isRepeat ? 'rest' : null;
  }

  function emitPoint(point: FilePoint) {
    if (point.time) {
      point.mark = getMark(point.position);
      previousPosition = point.position;
      isSegmentStart = false;
    }
    onPoint(point);
  }

  return new Parser()
    .on('openTag', (name, getAttributes) => {
      const localName = getLocalName(name);
      elementText = '';
      if (localName === 'trkpt') {
        fields = getAttributes();
      } else if (localName === 'trkseg') {
        isSegmentStart = true;
      }
    })
    .on('text', text => (elementText += text))
    .on('cdata', text => (elementText += text))
    .on('closeTag', name => {
      const localName = getLocalName(name);
      if (fields && localName === 'trkpt') {
        emitPoint(parsePoint(fields));
        fields = null;
      } else if (fields) {
        fields[localName] ??= elementText;
      }
    });
}

async function readRecords(openText: TextOpener, sink: RecordSink) {
  const buffer = openText();
  let hasMore = true;
  let lengthSincePoint = 0;

  const parser = createTrackParser(point => {
    lengthSincePoint = 0;
    sink.addPoint(point);
  }).on('error', () => {
    throw new ImportError(hasMore ? 'malformed' : 'truncated');
  });

  while (hasMore) {
    hasMore = await buffer.readMore();
    const text = buffer.getText();
    // saxen misreads a tag that is split after a `>` in an attribute value.
    const length = hasMore ? Math.max(0, text.lastIndexOf('<')) : text.length;
    lengthSincePoint += length;
    if (lengthSincePoint > MAX_RECORD_LENGTH) {
      throw new ImportError('recordTooLarge');
    }
    parser.write(text.slice(0, length));
    buffer.consumeText(length);
  }
  parser.end();
}

export const gpxFormat: FileFormat = { readRecords };
