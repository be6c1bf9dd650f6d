// A table with a header row that names a time, a latitude and a longitude.
import type { FixMark } from '@/lib/tracks/fix';

import { readCsvRows } from '../input/csv-rows';
import type { TextOpener } from '../input/text-buffer';
import type { DateOrder } from '../values/dates';
import { parseDegrees, parseMeasurement } from '../values/numbers';
import { assumeUtc, parseTime } from '../values/times';
import { detectDateOrder } from './csv-date-order';
import { type CsvLayout, getTimeText } from './csv-layout';
import type { FileFormat, FilePoint } from './reader';

async function* readDataRows(openText: TextOpener, layout: CsvLayout) {
  let rowsToSkip = layout.headerRowCount;
  for await (const rows of readCsvRows(openText(), layout.delimiter)) {
    yield rows.slice(rowsToSkip);
    rowsToSkip = Math.max(0, rowsToSkip - rows.length);
  }
}

async function* readTimeTexts(openText: TextOpener, layout: CsvLayout) {
  for await (const rows of readDataRows(openText, layout)) {
    yield rows.map(cells => getTimeText(cells, layout.timeColumns));
  }
}

function parseMark(text: string): FixMark | null {
  const mark = text.trim().toLowerCase();
  return mark === 'rest' || mark === 'resume' ? mark : null;
}

/** Unquoted decimal commas turn 52,52 into a latitude of 52 and a longitude of 52. */
function hasSplitNumbers(cells: string[], layout: CsvLayout) {
  return (
    cells.length > layout.columnCount &&
    !/[.,]/.test(cells[layout.columns.lat] ?? '')
  );
}

function parseRow(
  cells: string[],
  { columns, timeColumns, isUtc }: CsvLayout,
  dateOrder: DateOrder | undefined,
): FilePoint {
  const getCell = (index: number) => (index === -1 ? '' : (cells[index] ?? ''));
  const hasDecimalComma = getCell(columns.lat).includes(',');
  const getNumber = (index: number) =>
    parseMeasurement(getCell(index), hasDecimalComma);
  const time = parseTime(getTimeText(cells, timeColumns), dateOrder);
  return {
    position: {
      lat: parseDegrees(getCell(columns.lat) + getCell(columns.latHemisphere)),
      lon: parseDegrees(getCell(columns.lon) + getCell(columns.lonHemisphere)),
    },
    time: isUtc ? assumeUtc(time) : time,
    accuracyM: getNumber(columns.accuracy),
    speedMps: getNumber(columns.speed),
    altitudeM: getNumber(columns.altitude),
    mark: parseMark(getCell(columns.mark)),
  };
}

export function createCsvFormat(layout: CsvLayout): FileFormat {
  return {
    async readRecords(openText, sink) {
      const dateOrder = await detectDateOrder(readTimeTexts(openText, layout));
      for await (const rows of readDataRows(openText, layout)) {
        for (const cells of rows) {
          if (hasSplitNumbers(cells, layout)) {
            sink.countInvalidRecord();
          } else {
            sink.addPoint(parseRow(cells, layout, dateOrder));
          }
        }
      }
    },
  };
}
