import Papa from 'papaparse';

import { ImportError } from '../import-error';
import type { TextBuffer } from './text-buffer';

type CsvRow = { cells: string[]; endIndex: number; hasQuoteError: boolean };

/** Accepts any mix of line ends. A CRLF adds an empty row. */
export function splitCsvRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  // The replacement keeps the length, so endIndex is valid for text.
  Papa.parse<string[]>(text.replaceAll('\r', '\n'), {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) =>
      rows.push({
        cells: data,
        endIndex: meta.cursor,
        hasQuoteError: errors.length > 0,
      }),
  });
  return rows;
}

export function hasContent(cells: string[]): boolean {
  return cells.some(cell => cell.trim() !== '');
}

/** Streams the rows that have content, in batches. */
export async function* readCsvRows(buffer: TextBuffer, delimiter: string) {
  let hasMore = true;
  while (hasMore) {
    hasMore = await buffer.readMore();
    const rows = splitCsvRows(buffer.getText(), delimiter);
    const completeRows = hasMore ? rows.slice(0, -1) : rows;
    // An unbalanced quote absorbs the rows after it, so they could not be counted.
    if (completeRows.some(row => row.hasQuoteError)) {
      throw new ImportError('malformed');
    }
    buffer.consumeText(completeRows.at(-1)?.endIndex ?? 0);
    yield completeRows.map(row => row.cells).filter(hasContent);
  }
}
