import type { ZodType } from 'zod';

import {
  addressSpanSchema,
  BACKUP_SIGNATURE,
  type BackupContents,
  decodeBackupFix,
  namedPlaceSchema,
  portableSettingsSchema,
  savedRouteSchema,
} from '../backup-format';
import { ImportError } from '../import-error';
import { type JsonSlice, readJsonSlices } from '../input/json-slices';
import type { TextOpener } from '../input/text-buffer';
import { MAX_BUFFERED_RECORDS } from '../limits';
import { toObject } from '../values/json-values';
import type { JsonFormat, RecordSink } from './reader';

const LIST_KEYS: JsonSlice['key'][] = [
  'fixes',
  'namedPlaces',
  'savedRoutes',
  'addressSpans',
];

function readFixes(values: unknown[], sink: RecordSink) {
  for (const fix of values.map(decodeBackupFix)) {
    if (fix) {
      sink.addRestoredFix(fix);
    } else {
      sink.countInvalidRecord();
    }
  }
}

function appendValidItems<Item>(
  items: Item[],
  values: unknown[],
  schema: ZodType<Item>,
  sink: RecordSink,
) {
  for (const result of values.map(value => schema.safeParse(value))) {
    if (result.success) {
      items.push(result.data);
    } else {
      sink.countInvalidRecord();
    }
  }
  if (items.length > MAX_BUFFERED_RECORDS) {
    throw new ImportError('tooManyRecords');
  }
}

/** The schema replaces an invalid value with a default, which must not overwrite the owner's. */
function parseSettings(value: unknown, sink: RecordSink) {
  const writtenSettings = toObject(value);
  const entries = Object.entries(
    portableSettingsSchema.parse({ ...writtenSettings }),
  );
  const validEntries = entries.filter(
    ([key, setting]) => setting === writtenSettings[key],
  );
  if (validEntries.length < entries.length) {
    sink.countInvalidRecord();
  }
  return Object.fromEntries(validEntries);
}

async function readRecords(openText: TextOpener, sink: RecordSink) {
  let format: unknown;
  let version: unknown;
  const contents: BackupContents = {
    settings: {},
    namedPlaces: [],
    savedRoutes: [],
    addressSpans: [],
  };

  for await (const { key, values } of readJsonSlices(openText())) {
    switch (key) {
      case 'format':
        [format] = values;
        break;
      case 'version':
        [version] = values;
        break;
      case 'settings':
        contents.settings = parseSettings(values[0], sink);
        break;
      case 'namedPlaces':
        appendValidItems(contents.namedPlaces, values, namedPlaceSchema, sink);
        break;
      case 'savedRoutes':
        appendValidItems(contents.savedRoutes, values, savedRouteSchema, sink);
        break;
      case 'addressSpans':
        appendValidItems(
          contents.addressSpans,
          values,
          addressSpanSchema,
          sink,
        );
        break;
      case 'fixes':
        readFixes(values, sink);
        break;
    }
    const isNewer =
      typeof version === 'number' && version > BACKUP_SIGNATURE.version;
    if (format === BACKUP_SIGNATURE.format && isNewer) {
      throw new ImportError('newerBackup');
    }
  }

  if (format !== BACKUP_SIGNATURE.format) {
    throw new ImportError('unknownFormat');
  }
  if (version !== BACKUP_SIGNATURE.version) {
    throw new ImportError('noBackupVersion');
  }
  sink.addBackupContents(contents);
}

export const backupFormat: JsonFormat = {
  // Keys may come in any order, so the signature can follow millions of fixes.
  matchesSlice: ({ key, values }) =>
    LIST_KEYS.includes(key) || values[0] === BACKUP_SIGNATURE.format,
  readRecords,
};
