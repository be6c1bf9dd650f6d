import { clampNumber } from '@/lib/numbers';
import type { ProgressListener } from '@/lib/progress';

export type JobOptions = {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
  yieldToEventLoop?(): Promise<unknown>;
};

export class JobCancelledError extends Error {
  constructor() {
    super('Job cancelled through its abort signal');
  }
}

/** Throws JobCancelledError once the job's signal is aborted. */
export type ProgressReporter = (fraction: number) => Promise<void>;

const MAX_BLOCKING_MS = 30;

/**
 * A long job awaits the reporter between steps. It yields to the event loop
 * periodically, because resolved promises alone never let a touch or a render run.
 */
export function createProgressReporter({
  signal,
  onProgress,
  yieldToEventLoop,
}: JobOptions): ProgressReporter {
  let lastYieldTs = 0;
  let maxFraction = 0;

  return async fraction => {
    maxFraction = clampNumber(fraction, maxFraction, 1);
    // The absolute difference keeps the job yielding after the clock is set back.
    if (Math.abs(Date.now() - lastYieldTs) >= MAX_BLOCKING_MS) {
      onProgress?.(maxFraction);
      await yieldToEventLoop?.();
      lastYieldTs = Date.now();
    }
    if (signal?.aborted) {
      throw new JobCancelledError();
    }
  };
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number) {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
