// Without a JIT, a tokenizer written in JavaScript is ten times slower than handing
// runs of whole array elements to the native JSON.parse.
import { ImportError } from '../import-error';
import {
  findLastElementEnd,
  findValueEnd,
  guessLastElementEnd,
} from './json-boundaries';
import type { TextBuffer } from './text-buffer';

export type JsonSlice = {
  /** A key of the root object, or null if the root is an array. */
  key: string | null;
  /** Consecutive elements of the array at key. Any other value arrives alone. */
  values: unknown[];
};

/** Skips whitespace and returns the next character, or undefined at the end. */
async function peekToken(buffer: TextBuffer) {
  do {
    const text = buffer.getText();
    buffer.consumeText(text.length - text.trimStart().length);
  } while (buffer.getText() === '' && (await buffer.readMore()));
  return buffer.getText()[0];
}

async function takeToken(buffer: TextBuffer, expectedTokens: string) {
  const token = await peekToken(buffer);
  if (token === undefined) {
    throw new ImportError('truncated');
  }
  if (!expectedTokens.includes(token)) {
    throw new ImportError('malformed');
  }
  buffer.consumeText(1);
  return token;
}

/** Reads until the buffer starts with a complete value, and returns its end. */
async function bufferValue(buffer: TextBuffer) {
  do {
    const end = findValueEnd(buffer.getText(), 0);
    if (end !== -1) {
      return end;
    }
  } while (await buffer.readMore());
  throw new ImportError('truncated');
}

/** Consumes the comma-separated values before end. Null if they do not parse. */
function tryTakeValues(buffer: TextBuffer, end: number): unknown[] | null {
  try {
    const values = JSON.parse(`[${buffer.getText().slice(0, end)}]`);
    buffer.consumeText(end);
    return values;
  } catch {
    return null;
  }
}

function takeValues(buffer: TextBuffer, end: number) {
  const values = tryTakeValues(buffer, end);
  if (!values?.length) {
    throw new ImportError('malformed');
  }
  return values;
}

async function takeOneValue(buffer: TextBuffer) {
  return takeValues(buffer, await bufferValue(buffer));
}

async function takeElements(buffer: TextBuffer) {
  const firstEnd = await bufferValue(buffer);
  const text = buffer.getText();
  const guessedEnd = guessLastElementEnd(text, firstEnd);
  const values = guessedEnd === null ? null : tryTakeValues(buffer, guessedEnd);
  return values ?? takeValues(buffer, findLastElementEnd(text, firstEnd));
}

async function* readArray(buffer: TextBuffer, key: string | null) {
  await takeToken(buffer, '[');
  if ((await peekToken(buffer)) === ']') {
    buffer.consumeText(1);
    yield { key, values: [] };
    return;
  }
  // The first element comes alone, so that a file damaged further on is still recognised.
  yield { key, values: await takeOneValue(buffer) };
  while ((await takeToken(buffer, ',]')) === ',') {
    yield { key, values: await takeElements(buffer) };
  }
}

async function* readObject(buffer: TextBuffer) {
  await takeToken(buffer, '{');
  if ((await peekToken(buffer)) === '}') {
    buffer.consumeText(1);
    return;
  }
  do {
    const [key] = await takeOneValue(buffer);
    if (typeof key !== 'string') {
      throw new ImportError('malformed');
    }
    await takeToken(buffer, ':');
    if ((await peekToken(buffer)) === '[') {
      yield* readArray(buffer, key);
    } else {
      yield { key, values: await takeOneValue(buffer) };
    }
  } while ((await takeToken(buffer, ',}')) === ',');
}

/** Streams a JSON document whose root is an object or an array. */
export async function* readJsonSlices(
  buffer: TextBuffer,
): AsyncGenerator<JsonSlice> {
  const isArray = (await peekToken(buffer)) === '[';
  yield* isArray ? readArray(buffer, null) : readObject(buffer);
  if ((await peekToken(buffer)) !== undefined) {
    throw new ImportError('malformed');
  }
}
