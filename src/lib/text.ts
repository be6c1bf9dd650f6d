export const MAX_NAME_LENGTH = 60;

type NameError = 'empty' | 'tooLong';

/** The form in which searchable text and search queries are compared. */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      // Lower-casing picks the final sigma by position, so a prefix would not match its word.
      .replaceAll('ς', 'σ')
      // "18 Quay Street" must find "18, Quay Street".
      .replace(/[\s,]+/g, ' ')
      .trim()
  );
}

/** Validates a route or place name: 1 to 60 code points after trimming. */
export function validateName(name: string): NameError | null {
  const codePointCount = Array.from(name.trim()).length;
  if (codePointCount === 0) {
    return 'empty';
  }
  return codePointCount > MAX_NAME_LENGTH ? 'tooLong' : null;
}
