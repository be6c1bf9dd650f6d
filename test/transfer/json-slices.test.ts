import fc from 'fast-check';

import { readJsonSlices } from '@/transfer/input/json-slices';
import { createTextBuffer } from '@/transfer/input/text-buffer';

async function readValuesByKey(text: string, chunkBytes: number) {
  const bytes = Buffer.from(text);
  async function* readChunks() {
    for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
      yield bytes.subarray(offset, offset + chunkBytes);
    }
  }
  const valuesByKey = new Map<string | null, unknown[]>();
  for await (const { key, values } of readJsonSlices(
    createTextBuffer(readChunks()),
  )) {
    valuesByKey.set(key, [...(valuesByKey.get(key) ?? []), ...values]);
  }
  return valuesByKey;
}

function parseValuesByKey(text: string) {
  const root = JSON.parse(text);
  const entries = Array.isArray(root) ? [[null, root]] : Object.entries(root);
  return new Map(
    entries.map(([key, value]) => [
      key,
      Array.isArray(value) ? value : [value],
    ]),
  );
}

// Few distinct keys and strings full of punctuation make false element boundaries likely.
const stringArbitrary = fc.string({
  unit: fc.constantFrom('},{"a"', '],[', '"', '\\', ':', 'é', '🚶'),
  maxLength: 3,
});
const { array, object } = fc.letrec(tie => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.integer(),
    stringArbitrary,
    tie('array'),
    tie('object'),
  ),
  array: fc.array(tie('value'), { maxLength: 6 }),
  object: fc.dictionary(fc.constantFrom('a', 'b', '"}'), tie('value')),
}));
const documentArbitrary = fc
  .tuple(fc.oneof(array, object), fc.constantFrom('', '  ', '\r\t'))
  .map(([root, indent]) => JSON.stringify(root, null, indent));
const chunkBytesArbitrary = fc.integer({ min: 1, max: 300 });

test('slices hold the same values as JSON.parse, at any chunk size', async () => {
  await fc.assert(
    fc.asyncProperty(
      documentArbitrary,
      chunkBytesArbitrary,
      async (text, chunkBytes) => {
        expect(await readValuesByKey(text, chunkBytes)).toEqual(
          parseValuesByKey(text),
        );
      },
    ),
  );
});

test('every proper prefix of a document is refused as truncated', async () => {
  await fc.assert(
    fc.asyncProperty(
      documentArbitrary,
      chunkBytesArbitrary,
      fc.nat(),
      async (text, chunkBytes, length) => {
        const prefix = text.slice(0, length % text.length);
        await expect(readValuesByKey(prefix, chunkBytes)).rejects.toMatchObject(
          { code: 'truncated' },
        );
      },
    ),
  );
});

test('a nested array with the same separator is not cut', async () => {
  const text = '[{"a":0},{"a":1},{"a":[{"a":2},{"a":3}]}]';

  expect(await readValuesByKey(text, 100)).toEqual(parseValuesByKey(text));
});

test.each([
  '[1,]',
  '[,1]',
  '[1 2]',
  '[1}',
  '{"a":1,}',
  '{"a"}',
  '{1:2}',
  '{"a":}',
  '[1]x',
  '[NaN]',
])('refuses %s as malformed', async text => {
  await expect(readValuesByKey(text, 2)).rejects.toMatchObject({
    code: 'malformed',
  });
});
