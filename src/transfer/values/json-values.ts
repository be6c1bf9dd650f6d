// Narrowing for per-record paths, where a zod schema would cost more than the parse.

export type JsonObject = Readonly<Record<string, unknown>>;

const EMPTY_OBJECT: JsonObject = {};

/** Any other value becomes an object with no keys. */
export function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null
    ? (value as JsonObject)
    : EMPTY_OBJECT;
}

export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}
