import { ImportError } from '../import-error';
import { MAX_RECORD_LENGTH } from '../limits';

// Absent from React Native's types. The phone entry point polyfills it.
declare const TextDecoder: new () => {
  decode(bytes?: Uint8Array, options?: { stream: boolean }): string;
};

/** A sliding window over a stream of UTF-8. */
export type TextBuffer = {
  /** What has been read and not yet consumed. */
  getText(): string;
  consumeText(length: number): void;
  /**
   * Resolves to false if the stream had nothing left. Call it only when the text
   * holds no complete record: the text's length counts against the record limit.
   */
  readMore(): Promise<boolean>;
};

/** Opens a new buffer at the start of the same file. */
export type TextOpener = () => TextBuffer;

const HEAD_LENGTH = 16 * 1024;

export function createTextBuffer(
  chunks: AsyncIterator<Uint8Array>,
): TextBuffer {
  const decoder = new TextDecoder();
  let text = '';

  return {
    getText: () => text,

    consumeText(length) {
      text = text.slice(length);
    },

    async readMore() {
      const initialLength = text.length;
      if (initialLength > MAX_RECORD_LENGTH) {
        throw new ImportError('recordTooLarge');
      }
      // Doubling keeps the total cost of rescanning a long record linear.
      const targetLength = Math.min(2 * initialLength, MAX_RECORD_LENGTH);
      while (text.length <= targetLength) {
        const chunk = await chunks.next();
        if (chunk.done) {
          text += decoder.decode();
          break;
        }
        text += decoder.decode(chunk.value, { stream: true });
      }
      return text.length > initialLength;
    },
  };
}

/** The start of a file, long enough to recognise its format. */
export async function readHead(openText: TextOpener): Promise<string> {
  const buffer = openText();
  let hasMore = true;
  while (hasMore && buffer.getText().length < HEAD_LENGTH) {
    hasMore = await buffer.readMore();
  }
  return buffer.getText().slice(0, HEAD_LENGTH);
}
