/** How to read a numeric date whose year comes last. */
export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)[-. ]+([a-z]{3,9})[-., ]+(\d{4}|\d\d)$/i;
const NAME_THEN_DAY = /^([a-z]{3,9})[-. ]+(\d\d?)[-, ]+(\d{4}|\d\d)$/i;

function getMidnightMs(yearText = '', monthText = '', dayText = '') {
  const year = Number(yearText.padStart(4, '20'));
  const monthIndex = /\d/.test(monthText)
    ? Number(monthText) - 1
    : MONTH_NAMES.indexOf(monthText.slice(0, 3).toLowerCase());
  const midnightMs = Date.UTC(year, monthIndex, Number(dayText));
  // Date.UTC rolls 30 February over into March.
  return new Date(midnightMs).getUTCMonth() === monthIndex ? midnightMs : null;
}

/** Returns the date's midnight as if in UTC. Null if it is invalid or needs dateOrder. */
export function parseDate(text: string, dateOrder?: DateOrder): number | null {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    return getMidnightMs(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const yearLast = YEAR_LAST.exec(text);
  const dayFirst =
    (dateOrder === 'dayFirst' && yearLast) || DAY_THEN_NAME.exec(text);
  if (dayFirst) {
    return getMidnightMs(dayFirst[3], dayFirst[2], dayFirst[1]);
  }
  const monthFirst =
    (dateOrder === 'monthFirst' && yearLast) || NAME_THEN_DAY.exec(text);
  return monthFirst
    ? getMidnightMs(monthFirst[3], monthFirst[1], monthFirst[2])
    : null;
}
