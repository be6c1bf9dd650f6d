import type { AppDatabase } from '@/db/database';
import { insertStagedFixes } from '@/db/staged-fixes';
import type { IncomingFix } from '@/lib/tracks/fix';
import { getHourStartTs } from '@/lib/tracks/hour-summary';
import type { Clock } from '@/services/clock';
import type { ReadableFile } from '@/services/files';

import {
  attachFileName,
  ImportError,
  type ImportErrorCode,
} from '../import-error';
import { limitChunkSize } from '../input/byte-source';
import { createTextBuffer } from '../input/text-buffer';
import type { ProgressReporter } from '../job';
import { MAX_BUFFERED_RECORDS } from '../limits';
import { createTimeResolver, type TimeResolver } from '../values/time-resolver';
import {
  combineSummaries,
  type FileSummary,
  findUnusableCause,
} from './file-summary';
import { type InputFile, listInputFiles, sumSizeBytes } from './input-files';
import { createRecordSink } from './record-sink';

/** Without a JIT, the slowest format parses this much in about 30 ms. */
const PARSE_STEP_BYTES = 64 * 1024;
const FIXES_PER_WRITE = 4000;

const NOTHING_USABLE_CODES: ImportErrorCode[] = [
  'noAccuratePositions',
  'noRecords',
  'noTimes',
  'noValidPositions',
  'unreadableTimes',
];

type StagingContext = {
  resolveTime: TimeResolver;
  nowTs: number;
  writeFixes(fixes: IncomingFix[]): Promise<void>;
  reportBytesRead(byteCount: number): Promise<void>;
};

/**
 * A source is one device's record. Sources merge one after another, so two records
 * of one walk do not interleave. Takeout comes last, as it covers nearly all times.
 */
function groupIntoSources(files: InputFile[]): InputFile[][] {
  const takeoutFiles = files.filter(file => file.format.isTakeout);
  const otherFiles = files.filter(file => !file.format.isTakeout);
  const sources = [...otherFiles.map(file => [file]), takeoutFiles];
  return sources.filter(source => source.length > 0);
}

function createFixWriter(database: AppDatabase, sourceIndex: number) {
  const fixCountsByHour = new Map<number, number>();

  return (fixes: IncomingFix[]) => {
    for (const fix of fixes) {
      const hourTs = getHourStartTs(fix.arrivedTs);
      const fixCount = (fixCountsByHour.get(hourTs) ?? 0) + 1;
      if (fixCount > MAX_BUFFERED_RECORDS) {
        throw new ImportError('tooManyRecords');
      }
      fixCountsByHour.set(hourTs, fixCount);
    }
    return database.runTransaction(transaction =>
      insertStagedFixes(transaction, sourceIndex, fixes),
    );
  };
}

async function stageFile(
  file: InputFile,
  { resolveTime, nowTs, writeFixes, reportBytesRead }: StagingContext,
) {
  const { sink, summary, pendingFixes } = createRecordSink(resolveTime, nowTs);

  // Writing between chunks bounds memory and keeps the readers free of I/O.
  async function* readChunks() {
    let byteCount = 0;
    for await (const chunk of limitChunkSize(
      file.readChunks(),
      PARSE_STEP_BYTES,
    )) {
      if (pendingFixes.length >= FIXES_PER_WRITE) {
        await writeFixes(pendingFixes.splice(0));
      }
      await reportBytesRead(byteCount);
      byteCount += chunk.length;
      yield chunk;
    }
  }

  await file.format.readRecords(() => createTextBuffer(readChunks()), sink);
  const cause = findUnusableCause(summary);
  if (cause) {
    throw new ImportError(cause);
  }
  await writeFixes(pendingFixes);
  return summary;
}

/** An empty month, or a zip entry with nothing usable, does not block the other files. */
function isSkippable(error: unknown, file: InputFile) {
  const codes = file.isZipEntry ? NOTHING_USABLE_CODES : ['noRecords'];
  return error instanceof ImportError && codes.includes(error.code);
}

/**
 * Streams files into the staging table and returns a summary for each source, by
 * source index. On an error, the caller clears the table.
 */
export async function stageFiles(
  { database, clock }: { database: AppDatabase; clock: Clock },
  pickedFiles: ReadableFile[],
  reportProgress: ProgressReporter,
): Promise<FileSummary[]> {
  const files = await listInputFiles(pickedFiles, reportProgress);
  const totalBytes = sumSizeBytes(files);
  const resolveTime = createTimeResolver(clock.getTimeZone());
  const sourceSummaries: FileSummary[] = [];
  const refusals: unknown[] = [];
  let stagedBytes = 0;

  for (const [sourceIndex, sourceFiles] of groupIntoSources(files).entries()) {
    const context: StagingContext = {
      resolveTime,
      nowTs: clock.getTime(),
      writeFixes: createFixWriter(database, sourceIndex),
      reportBytesRead: byteCount =>
        reportProgress((stagedBytes + byteCount) / totalBytes),
    };
    const summaries: FileSummary[] = [];
    for (const file of sourceFiles) {
      try {
        summaries.push(
          await attachFileName(file.name, stageFile(file, context)),
        );
      } catch (error) {
        if (!isSkippable(error, file)) {
          throw error;
        }
        refusals.push(error);
      }
      stagedBytes += file.sizeBytes;
    }
    sourceSummaries.push(combineSummaries(summaries));
  }

  if (refusals.length === files.length) {
    throw refusals[0];
  }
  return sourceSummaries;
}
