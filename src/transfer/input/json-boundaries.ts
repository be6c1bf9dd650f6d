// Finds where JSON values end without validating them; JSON.parse does that.

const ELEMENT_SEPARATOR = /^[\]}]\s*,\s*(?:\[|\{\s*"[^"]*")/;

/** The index of the quote that closes the string opened at openIndex, or -1. */
function findStringEnd(text: string, openIndex: number): number {
  for (let index = openIndex + 1; index < text.length; index++) {
    if (text[index] === '"') {
      return index;
    }
    if (text[index] === '\\') {
      index++;
    }
  }
  return -1;
}

/** The index of the `,`, `:`, `]` or `}` after the value at startIndex, or -1. */
export function findValueEnd(text: string, startIndex: number): number {
  let depth = 0;
  for (let index = startIndex; index < text.length; index++) {
    const character = text[index];
    if (character === '"') {
      index = findStringEnd(text, index);
      if (index === -1) {
        break;
      }
    } else if (character === '{' || character === '[') {
      depth++;
    } else if (character === '}' || character === ']') {
      if (depth === 0) {
        return index;
      }
      depth--;
    } else if (depth === 0 && (character === ',' || character === ':')) {
      return index;
    }
  }
  return -1;
}

/** The end of the last complete array element in text, given the end of the first. */
export function findLastElementEnd(text: string, firstEnd: number): number {
  let end = firstEnd;
  while (text[end] === ',') {
    const nextEnd = findValueEnd(text, end + 1);
    if (nextEnd === -1) {
      break;
    }
    end = nextEnd;
  }
  return end;
}

/**
 * Estimates findLastElementEnd without a scan: finds the last repeat of the text
 * between the first two elements, such as `}, {"time"`. That can also lie inside an
 * element, in which case the text before it does not parse. Null if none repeats.
 */
export function guessLastElementEnd(text: string, firstEnd: number) {
  const bracketIndex = text.slice(0, firstEnd).trimEnd().length - 1;
  const separator = ELEMENT_SEPARATOR.exec(text.slice(bracketIndex))?.[0];
  const lastIndex = separator ? text.lastIndexOf(separator) : -1;
  return lastIndex > bracketIndex ? lastIndex + 1 : null;
}
