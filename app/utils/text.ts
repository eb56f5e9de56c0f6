import { formatNumber } from './plural';

/** Maximum lengths in code points. The backend enforces the same values. */
export const TEXT_LIMITS = { note: 2000, title: 120, description: 2000, outcome: 200 } as const;

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

// PostgreSQL rejects U+0000, serde_json rejects lone surrogates, and iOS dictation leaves U+FFFC.
// The group keeps valid pairs; Babel's translation of the `u` flag misses some lone surrogates.
const UNSUPPORTED_CHARACTERS =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\u0000-\u0008\u000E-\u001F\u007F-\u009F\uD800-\uDFFF\uFEFF\uFFFC]/g;

const INVISIBLE_TEXT = /^[\s\u200B-\u200F\u2060]*$/;

/** Normalizes line breaks, removes unsupported characters and trims. Invisible text becomes empty. */
export function cleanText(text: string): string {
  const cleaned = text.replace(LINE_BREAKS, '\n').replace(UNSUPPORTED_CHARACTERS, '$1').trim();
  return INVISIBLE_TEXT.test(cleaned) ? '' : cleaned;
}

/** Like `cleanText`, and collapses each run of whitespace to one space. */
export function cleanSingleLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text` to at most `maxLength` code points, including the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Returns the message for a cleaned `text` that exceeds `maxLength` code points. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessLength = countCodePoints(text) - maxLength;
  if (excessLength <= 0) return undefined;
  return `The limit is ${formatNumber(maxLength)} characters. Remove ${formatNumber(excessLength)}.`;
}
