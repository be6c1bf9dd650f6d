import type { ZodObject } from 'zod';

import { readAddressSpans } from '@/db/address-spans';
import type { AppDatabase } from '@/db/database';
import { readHistoryExtent } from '@/db/fixes';
import { readNamedPlaces } from '@/db/places';
import { readSavedRoutes } from '@/db/saved-routes';
import { getCalendarDay } from '@/lib/time/calendar-day';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import type { Clock } from '@/services/clock';
import type { Settings, SettingsStore } from '@/stores/settings';

import {
  addressSpanSchema,
  BACKUP_SIGNATURE,
  encodeBackupFix,
  namedPlaceSchema,
  portableSettingsSchema,
  savedRouteSchema,
} from '../backup-format';
import { type JobOptions, splitIntoBatches } from '../job';
import {
  type ExportChunk,
  type ExportService,
  writeAndShareFile,
} from './export-file';
import { readFixPages } from './fix-pages';

type BackupDependencies = {
  database: AppDatabase;
  clock: Clock;
  settings: SettingsStore;
  files: ExportService;
};

type Page = { values: unknown[]; fraction: number };

const ITEMS_PER_PAGE = 1000;

/** Keeps only the fields that schema names, so ids local to this phone stay out. */
function* paginateItems(items: Record<string, unknown>[], schema: ZodObject) {
  const keys = Object.keys(schema.shape);
  for (const batch of splitIntoBatches(items, ITEMS_PER_PAGE)) {
    const values = batch.map(item =>
      Object.fromEntries(keys.map(key => [key, item[key]])),
    );
    yield { values, fraction: 0 };
  }
}

async function* paginateAddressSpans(database: AppDatabase) {
  const readPage = (startTs: number) =>
    readAddressSpans(
      database,
      { ...UNBOUNDED_WINDOW, startTs },
      ITEMS_PER_PAGE,
    );
  let spans = await readPage(0);
  while (spans.length > 0) {
    yield* paginateItems(spans, addressSpanSchema);
    spans = await readPage(spans.at(-1)!.endTs);
  }
}

async function* paginateFixes(database: AppDatabase) {
  const window = (await readHistoryExtent(database)) ?? UNBOUNDED_WINDOW;
  for await (const { fixes, fraction } of readFixPages(database, window)) {
    yield { values: fixes.map(encodeBackupFix), fraction };
  }
}

async function* formatList(
  key: string,
  pages: Iterable<Page> | AsyncIterable<Page>,
) {
  yield { text: `,\n"${key}":[`, fraction: 0 };
  let separator = '\n';
  for await (const { values, fraction } of pages) {
    const lines = values.map(value => JSON.stringify(value));
    yield { text: separator + lines.join(',\n'), fraction };
    separator = ',\n';
  }
  yield { text: '\n]', fraction: 0 };
}

async function* formatBackup(
  database: AppDatabase,
  settings: Settings,
): AsyncGenerator<ExportChunk> {
  const header = JSON.stringify({
    ...BACKUP_SIGNATURE,
    settings: portableSettingsSchema.parse(settings),
  });
  // The root object stays open for the lists.
  yield { text: header.slice(0, -1), fraction: 0 };

  const places = await readNamedPlaces(database);
  yield* formatList('namedPlaces', paginateItems(places, namedPlaceSchema));
  const routes = (await readSavedRoutes(database)).reverse();
  yield* formatList('savedRoutes', paginateItems(routes, savedRouteSchema));
  yield* formatList('addressSpans', paginateAddressSpans(database));
  yield* formatList('fixes', paginateFixes(database));
  yield { text: '}\n', fraction: 1 };
}

/** Resolves to false if the owner cancels. Otherwise records the time of the backup. */
export async function exportBackup(
  { database, clock, settings, files }: BackupDependencies,
  options?: JobOptions,
): Promise<boolean> {
  const nowTs = clock.getTime();
  const content = {
    title: `Yesterway backup ${getCalendarDay(nowTs, clock.getTimeZone())}`,
    extension: 'json',
    mimeType: 'application/json',
    chunks: formatBackup(database, settings.getState()),
  };
  const isShared = await writeAndShareFile(files, content, options);
  if (isShared) {
    await settings.updateState({ lastBackupTs: nowTs });
  }
  return isShared;
}
