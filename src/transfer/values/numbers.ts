/** Reads a finite number, quoted or not. */
export function parseNumber(value: unknown): number | null {
  const number =
    typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

function normalizeNumeral(text: string) {
  return text.normalize('NFKC').replace('−', '-').replace(/\s/g, '');
}

const DEGREES_PATTERN = /^([NSEW]?)([+-]?\d+(?:[.,]\d+)?)°?([NSEW]?)$/i;

/** Reads decimal degrees such as `-13.4`, `−13,4°` or `13.4 W`. NaN if invalid. */
export function parseDegrees(text = ''): number {
  const plainDegrees = parseNumber(text);
  if (plainDegrees !== null) {
    return plainDegrees;
  }
  const [, prefix, numeral, suffix] =
    DEGREES_PATTERN.exec(normalizeNumeral(text)) ?? [];
  const degrees = Number(numeral?.replace(',', '.'));
  return /[SW]/i.test(prefix || suffix || '') ? -Math.abs(degrees) : degrees;
}

const METRIC_UNIT = /m(\/s|ps)?$/i;

/** Reads metres or metres per second, such as `1,034.5`, `1.034,5` or `8 m`. */
export function parseMeasurement(
  text: string | undefined,
  hasDecimalComma: boolean,
): number | null {
  if (!text) {
    return null;
  }
  const plainNumber = hasDecimalComma ? null : parseNumber(text);
  if (plainNumber !== null) {
    return plainNumber;
  }
  const groupSeparator = hasDecimalComma ? /\.(?=\d{3}\b)/g : /,(?=\d{3}\b)/g;
  return parseNumber(
    normalizeNumeral(text)
      .replace(METRIC_UNIT, '')
      .replace(groupSeparator, '')
      .replace(',', '.'),
  );
}
