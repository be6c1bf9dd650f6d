import type { AppDatabase } from '@/db/database';
import type { TimeWindow } from '@/lib/time/time-window';
import type { StoredFix } from '@/lib/tracks/fix';
import { measureStepMm } from '@/lib/tracks/step';

import type { JobOptions } from '../job';
import {
  type ExportChunk,
  type ExportService,
  writeAndShareFile,
} from './export-file';
import { readFixPages } from './fix-pages';

const FORBIDDEN_IN_XML = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(text: string) {
  return text
    .replace(FORBIDDEN_IN_XML, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** XML decimals allow no exponent, which String uses below 1e-6. */
function formatDecimal(value: number) {
  const text = String(value);
  return text.includes('e') ? value.toFixed(15) : text;
}

function formatHeader(name: string) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Yesterway" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
<trk>
<name>${escapeXml(name)}</name>
<trkseg>
`;
}

function formatPoint(
  { lat, lon, altitudeM, speedMps }: StoredFix,
  timestamp: number,
) {
  const elevation =
    altitudeM === null ? '' : `<ele>${formatDecimal(altitudeM)}</ele>`;
  const time = `<time>${new Date(timestamp).toISOString()}</time>`;
  const extensions =
    speedMps === null
      ? ''
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>${formatDecimal(speedMps)}</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt lat="${formatDecimal(lat)}" lon="${formatDecimal(lon)}">${elevation}${time}${extensions}</trkpt>\n`;
}

/** A fix that spans time is two points: its arrival and its departure. */
function formatFix(
  fix: StoredFix,
  previousFix: StoredFix | null,
  window: TimeWindow,
) {
  const isAfterGap = previousFix && measureStepMm(previousFix, fix) === null;
  // A fix may start at the instant another ends, but readers drop a repeated time.
  const minTs = previousFix ? previousFix.timestamp + 1 : window.startTs;
  const arrivalTs = Math.max(fix.arrivedTs, minTs);
  const departureTs = Math.min(fix.timestamp, window.endTs);
  return (
    (isAfterGap ? '</trkseg>\n<trkseg>\n' : '') +
    formatPoint(fix, arrivalTs) +
    (departureTs > arrivalTs
      ? formatPoint({ ...fix, speedMps: null }, departureTs)
      : '')
  );
}

async function* formatGpx(
  database: AppDatabase,
  window: TimeWindow,
  name: string,
): AsyncGenerator<ExportChunk> {
  yield { text: formatHeader(name), fraction: 0 };
  let previousFix: StoredFix | null = null;
  for await (const { fixes, fraction } of readFixPages(database, window)) {
    let text = '';
    for (const fix of fixes) {
      text += formatFix(fix, previousFix, window);
      previousFix = fix;
    }
    yield { text, fraction };
  }
  yield { text: '</trkseg>\n</trk>\n</gpx>\n', fraction: 1 };
}

/** Shares the track in window as GPX 1.1. Resolves to false if the owner cancels. */
export function exportGpx(
  { database, files }: { database: AppDatabase; files: ExportService },
  { window, name }: { window: TimeWindow; name: string },
  options?: JobOptions,
): Promise<boolean> {
  const content = {
    title: name,
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    chunks: formatGpx(database, window, name),
  };
  return writeAndShareFile(files, content, options);
}
