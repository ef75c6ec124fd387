import { OCCASIONS } from './outfit';
import type { Outfit } from './outfit';

// Search runs in TypeScript because SQLite's LIKE and lower() fold only ASCII.

const PLAIN_ASCII_PATTERN = /^[ -_a-~]*$/;
const APOSTROPHE_PATTERN = /[‘’‛ʼʻ′´`＇]/g;
// In other scripts a combining mark forms a different letter, so it is kept.
const ACCENTED_LETTER_PATTERN = /([\p{Script=Latin}\p{Script=Greek}])\p{M}+/gu;
/** Lowercase letters whose diacritic has no Unicode decomposition. */
const STROKED_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h' };
const STROKED_LETTER_PATTERN = new RegExp(`[${Object.keys(STROKED_LETTERS).join('')}]`, 'g');

/** Printable ASCII without the backtick, which is folded to an apostrophe. */
function isPlainAscii(text: string): boolean {
  return PLAIN_ASCII_PATTERN.test(text);
}

/** Folds case in every script. The round trip through uppercase maps ß to ss. */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/** Folds case, apostrophes, and accents on Latin and Greek letters. */
export function normalizeSearchText(text: string): string {
  // Most titles are ASCII, or are once their accents are gone, and skip the costlier steps.
  if (isPlainAscii(text)) return text.toLowerCase();
  const unaccentedText = text.normalize('NFD').replace(ACCENTED_LETTER_PATTERN, '$1');
  if (isPlainAscii(unaccentedText)) return unaccentedText.toLowerCase();
  return foldCase(unaccentedText.replace(APOSTROPHE_PATTERN, "'"))
    .replace(STROKED_LETTER_PATTERN, (letter) => STROKED_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/**
 * Returns a function that filters `outfits` by a substring of the title or the occasion, and always
 * includes `retainedId`. Titles are normalized on the first query and cached for later keystrokes.
 */
export function createOutfitSearch<T extends Outfit>(
  outfits: T[],
): (query: string, retainedId?: string) => T[] {
  let cachedTitles: string[] | undefined;

  return (query, retainedId) => {
    const term = normalizeSearchText(query.trim());
    if (term === '') return outfits;
    const titles = (cachedTitles ??= outfits.map(({ title }) => normalizeSearchText(title)));
    const occasions = new Set(OCCASIONS.filter((name) => name.toLowerCase().includes(term)));
    return outfits.filter(
      (outfit, index) =>
        titles[index]?.includes(term) || occasions.has(outfit.occasion) || outfit.id === retainedId,
    );
  };
}
