import type { importErrors } from '@/i18n/en/import-errors';

export type ImportErrorCode = keyof typeof importErrors;

/** Interpolated into the message for the code. */
type ImportErrorValues = { fileName?: string; example?: string };

/** A refusal with a known cause. History is unchanged. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly values: ImportErrorValues;

  constructor(code: ImportErrorCode, values: ImportErrorValues = {}) {
    super(`Import refused: ${code}`);
    this.code = code;
    this.values = values;
  }
}

/** Adds fileName to any ImportError from task, so that parsers need not know it. */
export async function attachFileName<Result>(
  fileName: string,
  task: Promise<Result>,
): Promise<Result> {
  try {
    return await task;
  } catch (error) {
    throw error instanceof ImportError
      ? new ImportError(error.code, { fileName, ...error.values })
      : error;
  }
}
