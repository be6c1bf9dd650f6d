// The messages in i18n/en/import-errors.ts quote these values.

export const MAX_UNPACKED_BYTES = 8 * 1024 ** 3;

/** In UTF-16 code units, which equal bytes for ASCII. */
export const MAX_RECORD_LENGTH = 16 * 1024 ** 2;

/** Bounds what is held in memory: one hour's fixes, or one list of a backup. */
export const MAX_BUFFERED_RECORDS = 200_000;
