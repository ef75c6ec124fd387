import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** Longer input is rejected without segmentation, so a huge paste cannot block the JS thread. */
const MAX_UTF16_LENGTH = 10_000;

const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const CONTROL_CHARACTER_PATTERN = /\p{Cc}/gu;
// U+2800 is the blank Braille cell, which is in neither Unicode property.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

function sanitizeLine(line: string): string {
  return line.replaceAll('\t', ' ').replace(CONTROL_CHARACTER_PATTERN, '');
}

/** Replaces line breaks and tabs with spaces, drops other control characters, and trims. */
export function sanitizeTitle(text: string): string {
  return sanitizeLine(text.replace(LINE_BREAK_PATTERN, ' ')).trim();
}

/** As `sanitizeTitle`, but keeps each line break as `\n`. */
export function sanitizeNotes(text: string): string {
  return text.split(LINE_BREAK_PATTERN).map(sanitizeLine).join('\n').trim();
}

export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER_PATTERN.test(text);
}

/** Counts the graphemes of `sanitize(text)`. Returns Infinity above `MAX_UTF16_LENGTH`. */
export function countCharacters(text: string, sanitize: (text: string) => string): number {
  return text.length > MAX_UTF16_LENGTH ? Infinity : countGraphemes(sanitize(text));
}

/** Keeps the first `maxLength` graphemes and appends an ellipsis if any were removed. */
export function truncateText(text: string, maxLength: number): string {
  const graphemes = collectGraphemes(text);
  return graphemes.length > maxLength
    ? `${graphemes.slice(0, maxLength).join('').trimEnd()}…`
    : text;
}
