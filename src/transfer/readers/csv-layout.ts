import { ImportError } from '../import-error';
import { hasContent, splitCsvRows } from '../input/csv-rows';
import { parseTime } from '../values/times';

// Matched against a header's lower-case letters, so `Speed (m/s)` is `speedms`.
// A column in other units, such as km/h or feet, matches nothing and is not read.
const COLUMN_PATTERNS = {
  lat: /^(gps|location|position)?(lat|latitude?|breitengrad)(deg|degrees|wgs|ns)?$/,
  lon: /^(gps|location|position)?(lon|lng|long|longitude?|längengrad)(deg|degrees|wgs|ew)?$/,
  latHemisphere: /^ns$/,
  lonHemisphere: /^ew$/,
  accuracy: /^(gps|location)?(h|horizontal)?(acc|accuracy)(m|meters|metres)?$/,
  speed: /^(gps|location)?(speed|velocity)(ms|mps)?$/,
  altitude: /^(gps|location)?(alt|altitude|ele|elevation)(m|meters|metres)?$/,
  mark: /^mark$/,
};
const TIME_PATTERN =
  /^(gps|location|local|utc|unix|iso)?(date|datum|(date|dateand)?time(stamp)?|ts|tst|epoch|utc|(uhr)?zeit|recordedat)(utc|gmt|local|iso|offset|s|ms|seconds|millis)?$/;

export type CsvLayout = {
  delimiter: string;
  /** Rows with content, up to and including the header. */
  headerRowCount: number;
  /** Column indexes; -1 for a column that the file lacks. */
  columns: Record<keyof typeof COLUMN_PATTERNS, number>;
  columnCount: number;
  /** One column, or a date column and a time-of-day column. */
  timeColumns: number[];
  /** The header says that times with no zone are UTC. */
  isUtc: boolean;
};

/** Spreadsheets can write a date column as `2024-06-15 00:00:00`. */
const MIDNIGHT_OF_DATE = /[T ]0?0:00(:00)?(?= \d)/;
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_SAMPLE_ROWS = 100;

/** A cell with a decimal number, such as `Lat: 40.42` in a title, is no header. */
function normalizeHeader(cell: string) {
  return /\d[.,]\d/.test(cell)
    ? ''
    : cell.toLowerCase().replace(/[^a-zä]/g, '');
}

function findColumns(headers: string[]): CsvLayout['columns'] {
  const entries = Object.entries(COLUMN_PATTERNS).map(([column, pattern]) => [
    column,
    headers.findIndex(header => pattern.test(header)),
  ]);
  return Object.fromEntries(entries);
}

export function getTimeText(cells: string[], timeColumns: number[]): string {
  const text = timeColumns.map(index => cells[index]?.trim()).join(' ');
  return timeColumns.length > 1 ? text.replace(MIDNIGHT_OF_DATE, '') : text;
}

function isExactTime(text: string) {
  return typeof parseTime(text)?.utcOffsetMin === 'number';
}

function isReadableTime(text: string) {
  return Boolean(parseTime(text, 'dayFirst') ?? parseTime(text, 'monthFirst'));
}

/** Header names do not tell a date from a time of day, so the values decide. */
function findTimeColumns(headers: string[], sampleRows: string[][]) {
  const indexes = headers.flatMap((header, index) =>
    TIME_PATTERN.test(header) ? [index] : [],
  );
  if (indexes.length === 0) {
    throw new ImportError('noTimeColumn');
  }
  const pairs = indexes
    .slice(1)
    .map((_, rank) => indexes.slice(rank, rank + 2));
  const candidates = [
    ...pairs,
    ...pairs.map(pair => [...pair].reverse()),
    ...indexes.map(index => [index]),
  ];
  const findCandidate = (isMatch: (text: string) => boolean) =>
    candidates.find(timeColumns =>
      sampleRows.some(cells => isMatch(getTimeText(cells, timeColumns))),
    );
  return findCandidate(isExactTime) ?? findCandidate(isReadableTime) ?? indexes;
}

/** Finds the delimiter and the header row, which may lie below a title. */
export function detectCsvLayout(head: string): CsvLayout {
  let hasPartialHeader = false;

  for (const delimiter of DELIMITERS) {
    const rows = splitCsvRows(head, delimiter)
      .map(row => row.cells)
      .filter(hasContent)
      .slice(0, MAX_SAMPLE_ROWS);

    for (const [rowIndex, cells] of rows.entries()) {
      const headers = cells.map(normalizeHeader);
      const columns = findColumns(headers);
      if (columns.lat !== -1 && columns.lon !== -1) {
        const timeColumns = findTimeColumns(headers, rows.slice(rowIndex + 1));
        return {
          delimiter,
          headerRowCount: rowIndex + 1,
          columns,
          columnCount: cells.length,
          timeColumns,
          isUtc: /(utc|gmt)(?!\s*[+-])/i.test(getTimeText(cells, timeColumns)),
        };
      }
      hasPartialHeader ||= columns.lat !== -1 || columns.lon !== -1;
    }
  }
  throw new ImportError(
    hasPartialHeader ? 'noPositionColumns' : 'unknownFormat',
  );
}
