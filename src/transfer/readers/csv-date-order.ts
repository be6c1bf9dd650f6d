import { ImportError } from '../import-error';
import type { DateOrder } from '../values/dates';
import { parseTime } from '../values/times';

const MAX_EXAMPLE_LENGTH = 40;
const DOTTED_DATE = /^\d+\.\d+\.\d+/;
const FOUR_DIGIT_YEAR = /^\d+\D\d+\D\d{4}/;

/** What one time value reveals about the order of day and month. */
function classifyTimeText(text: string) {
  if (parseTime(text)) {
    return 'explicit';
  }
  const asDayFirst = parseTime(text, 'dayFirst');
  const asMonthFirst = parseTime(text, 'monthFirst');
  if (!asDayFirst) {
    return asMonthFirst ? 'monthFirst' : 'unreadable';
  }
  // No locale writes month.day.year, whereas 24/06/15 could also be year first.
  if (DOTTED_DATE.test(text) || (!asMonthFirst && FOUR_DIGIT_YEAR.test(text))) {
    return 'dayFirst';
  }
  const isSymmetric = asDayFirst.wallClockMs === asMonthFirst?.wallClockMs;
  return isSymmetric ? 'symmetric' : 'ambiguous';
}

/**
 * Reads time values until one settles the order. Returns undefined if the
 * file's dates need none, and throws if they are ambiguous or all unreadable.
 */
export async function detectDateOrder(
  timeTextBatches: AsyncIterable<string[]>,
): Promise<DateOrder | undefined> {
  const examples = new Map<ReturnType<typeof classifyTimeText>, string>();

  for await (const timeTexts of timeTextBatches) {
    for (const text of timeTexts.filter(timeText => timeText.trim() !== '')) {
      const kind = classifyTimeText(text);
      if (kind === 'explicit') {
        return undefined;
      }
      if (kind === 'dayFirst' || kind === 'monthFirst') {
        return kind;
      }
      if (!examples.has(kind)) {
        examples.set(kind, text.slice(0, MAX_EXAMPLE_LENGTH));
      }
    }
  }

  if (examples.has('ambiguous')) {
    const example = examples.get('ambiguous');
    throw new ImportError('ambiguousDate', { example });
  }
  if (examples.has('unreadable') && !examples.has('symmetric')) {
    const example = examples.get('unreadable');
    throw new ImportError('unreadableTimes', { example });
  }
  return 'dayFirst';
}
