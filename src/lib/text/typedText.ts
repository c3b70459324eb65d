import { splitGraphemes } from 'unicode-segmenter/grapheme';

export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** Cuts to `limit` code points, but only between characters as a reader sees them. */
function clip(text: string, limit: number): string {
  if (text.length <= limit) return text;
  let kept = '';
  let room = limit;
  // A code point takes two units at most, so nothing further on can matter.
  for (const character of splitGraphemes(text.slice(0, 2 * limit + 2))) {
    room -= lengthOf(character);
    if (room < 0) break;
    kept += character;
  }
  return kept;
}

const ONLY_INVISIBLE = /^[\s\u00ad\u200b-\u200f\u2060]*$/;

/** One line with single spaces, or empty when there is nothing to see. */
export function tidyLine(text: string, limit: number): string {
  const line = text.replace(/[\s\0]+/g, ' ').trim();
  return ONLY_INVISIBLE.test(line) ? '' : clip(line, limit).trimEnd();
}

export function tidyParagraphs(text: string, limit: number): string {
  return clip(text.replace(/\0/g, '').trim(), limit);
}

/** Keeps an edit within the limit by cutting what was just typed or pasted, never the text after the cursor. */
export function clipEdit(before: string, after: string, limit: number): string {
  if (clip(after, limit) === after) return after;
  let tail = '';
  for (const character of Array.from(splitGraphemes(before)).reverse()) {
    if (!after.endsWith(character, after.length - tail.length)) break;
    tail = character + tail;
  }
  return clip(after.slice(0, after.length - tail.length), Math.max(0, limit - lengthOf(tail))) + tail;
}
