// The tracks of GPX 1.0 and 1.1. Waypoints and routes are plans, not history.
import { Parser } from 'saxen';

import { ImportError } from '../import-error';
import type { TextOpener } from '../input/text-buffer';
import { MAX_RECORD_LENGTH } from '../limits';
import { parseDegrees, parseMeasurement } from '../values/numbers';
import { assumeUtc, parseTime } from '../values/times';
import { createSegmentMarker } from './gpx-marks';
import type { FileFormat, FilePoint, RecordSink } from './reader';

/** A trkpt's attributes and the text of its descendants, by local name. */
type PointFields = Record<string, string | undefined>;

// Some writers omit trkseg.
const SEGMENT_PARENTS = ['trkseg', 'trk', 'gpx'];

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
    accuracyM: parseMeasurement(accuracy, hasDecimalComma),
    speedMps: parseMeasurement(fields.speed, hasDecimalComma),
    altitudeM: parseMeasurement(fields.ele, hasDecimalComma),
  };
}

function createTrackParser(sink: RecordSink, onRecordEnd: () => void) {
  let segment = createSegmentMarker(sink.addPoint);
  let fields: PointFields | null = null;
  let elementText = '';

  return new Parser()
    .on('openTag', (name, getAttributes) => {
      elementText = '';
      if (getLocalName(name) === 'trkpt') {
        fields = getAttributes();
      }
    })
    .on('text', text => (elementText += text))
    .on('cdata', text => (elementText += text))
    .on('closeTag', name => {
      const localName = getLocalName(name);
      if (fields && localName === 'trkpt') {
        segment.addPoint(parsePoint(fields));
        fields = null;
      } else if (fields) {
        fields[localName] ??= elementText;
      } else if (SEGMENT_PARENTS.includes(localName)) {
        segment.endSegment();
        segment = createSegmentMarker(sink.addPoint);
      }
      if (!fields) {
        onRecordEnd();
      }
    });
}

async function readRecords(openText: TextOpener, sink: RecordSink) {
  const buffer = openText();
  let hasMore = true;
  let recordLength = 0;

  const parser = createTrackParser(sink, () => {
    recordLength = 0;
  }).on('error', () => {
    throw new ImportError(hasMore ? 'malformed' : 'truncated');
  });

  while (hasMore) {
    hasMore = await buffer.readMore();
    const text = buffer.getText();
    // saxen misreads a tag that is split after a `>` in an attribute value.
    const length = hasMore ? Math.max(0, text.lastIndexOf('<')) : text.length;
    recordLength += length;
    if (recordLength > MAX_RECORD_LENGTH) {
      throw new ImportError('recordTooLarge');
    }
    parser.write(text.slice(0, length));
    buffer.consumeText(length);
  }
  parser.end();
}

export const gpxFormat: FileFormat = { readRecords };
