// Formats are recognised by content, because Google translates its file names.
import { ImportError } from '../import-error';
import { readJsonSlices } from '../input/json-slices';
import { readHead, type TextOpener } from '../input/text-buffer';
import { backupFormat } from './backup';
import { createCsvFormat } from './csv';
import { detectCsvLayout } from './csv-layout';
import { googleTimelineFormat } from './google-timeline';
import { gpxFormat } from './gpx';
import type { FileFormat } from './reader';
import { takeoutMonthFormat } from './takeout-month';
import { takeoutRecordsFormat } from './takeout-records';

const JSON_FORMATS = [
  backupFormat,
  googleTimelineFormat,
  takeoutRecordsFormat,
  takeoutMonthFormat,
];

const JSON_START = /^\s*(\{|\[\s*([[\]{"]|$))/;
const GPX_ROOT = /<(\w+:)?gpx[\s>]/i;
const MAX_UNRECOGNIZED_SLICES = 50;

async function detectJsonFormat(openText: TextOpener) {
  let sliceCount = 0;
  for await (const slice of readJsonSlices(openText())) {
    const format = JSON_FORMATS.find(({ matchesSlice }) => matchesSlice(slice));
    if (format) {
      return format;
    }
    if (slice.key === 'deviceSettings') {
      throw new ImportError('takeoutSettings');
    }
    if (++sliceCount > MAX_UNRECOGNIZED_SLICES) {
      break;
    }
  }
  throw new ImportError('unknownFormat');
}

/** Throws an ImportError that says why no format fits. */
export async function detectFormat(openText: TextOpener): Promise<FileFormat> {
  const head = await readHead(openText);
  if (head.trim() === '') {
    throw new ImportError('emptyFile');
  }
  if (JSON_START.test(head)) {
    return detectJsonFormat(openText);
  }
  if (GPX_ROOT.test(head)) {
    return gpxFormat;
  }
  // A stray NUL occurs in text; binary files and UTF-16 have many.
  if (head.split('\0', 5).length === 5) {
    throw new ImportError('notText');
  }
  return createCsvFormat(detectCsvLayout(head));
}
