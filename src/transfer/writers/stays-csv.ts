import Papa from 'papaparse';

import type { Stay } from '@/lib/stays/stay';
import { HOUR_MS } from '@/lib/time/durations';
import { formatLocalTime } from '@/lib/time/local-time';

import type { JobOptions } from '../job';
import {
  type ExportChunk,
  type ExportService,
  writeAndShareFile,
} from './export-file';

const COLUMNS = [
  'place',
  'arrival',
  'departure',
  'weekday',
  'hours',
  'latitude',
  'longitude',
] as const;

type Column = (typeof COLUMNS)[number];
type Row = Record<Column, string | number>;

type StaysExport = {
  name: string;
  /** The column titles, and the departure text of an open stay. */
  labels: Record<Column | 'ongoing', string>;
  stayCount: number;
  /** The stays that follow lastStay in the list, or the first ones. Empty at the end. */
  readPage(lastStay: Stay | null): Promise<Stay[]>;
};

/** Spreadsheets in every locale read this as a date and time. */
const DATE_TIME_PATTERN = 'yyyy-MM-dd HH:mm';

// papaparse's default pattern misses a formula that contains a line break.
const FORMULA_START = /^\s*[=+\-@]/;

function createRow(stay: Stay, ongoingLabel: string): Row {
  const { startTs, endTs, utcOffsetMin } = stay;
  return {
    place: stay.placeName ?? stay.address ?? '',
    arrival: formatLocalTime(startTs, utcOffsetMin, DATE_TIME_PATTERN),
    departure:
      stay.status === 'open'
        ? ongoingLabel
        : formatLocalTime(endTs, utcOffsetMin, DATE_TIME_PATTERN),
    weekday: formatLocalTime(startTs, utcOffsetMin, 'EEEE'),
    hours: Number(((endTs - startTs) / HOUR_MS).toFixed(2)),
    latitude: Number(stay.lat.toFixed(6)),
    longitude: Number(stay.lon.toFixed(6)),
  };
}

function formatRows(rows: Row[]) {
  const table = rows.map(row => COLUMNS.map(column => row[column]));
  return `${Papa.unparse(table, { escapeFormulae: FORMULA_START })}\r\n`;
}

async function* formatStays({
  labels,
  stayCount,
  readPage,
}: StaysExport): AsyncGenerator<ExportChunk> {
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  yield { text: Papa.BYTE_ORDER_MARK + formatRows([labels]), fraction: 0 };
  let rowCount = 0;
  let stays = await readPage(null);
  while (stays.length > 0) {
    rowCount += stays.length;
    const rows = stays.map(stay => createRow(stay, labels.ongoing));
    yield { text: formatRows(rows), fraction: rowCount / stayCount };
    stays = await readPage(stays.at(-1)!);
  }
}

/** Shares a list of stays as a timesheet. Resolves to false if the owner cancels. */
export function exportStaysCsv(
  files: ExportService,
  staysExport: StaysExport,
  options?: JobOptions,
): Promise<boolean> {
  const content = {
    title: staysExport.name,
    extension: 'csv',
    mimeType: 'text/csv',
    chunks: formatStays(staysExport),
  };
  return writeAndShareFile(files, content, options);
}
