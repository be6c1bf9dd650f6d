import { clampNumber } from '@/lib/numbers';
import type { TimeWindow } from '@/lib/time/time-window';

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** How far through window timestamp lies, clamped to [0, 1]. */
export function getWindowFraction(window: TimeWindow, timestamp: number) {
  const durationMs = Math.max(window.endTs - window.startTs, 1);
  return clampNumber((timestamp - window.startTs) / durationMs, 0, 1);
}
