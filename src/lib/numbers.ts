/** Both limits are inclusive. */
export type NumberRange = { min: number; max: number };

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Null unless text is a whole number within range. Full-width digits are accepted. */
export function parseIntegerInRange(
  text: string,
  range: NumberRange,
): number | null {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= range.min && value <= range.max
    ? value
    : null;
}
