import { countCharacters, isBlank, sanitizeNotes, sanitizeTitle, truncateText } from './text';

test('line breaks in a title become spaces', () => {
  expect(sanitizeTitle('Blue\r\nblazer\nand\u2028belt')).toBe('Blue blazer and belt');
});

test('control characters are dropped', () => {
  expect(sanitizeTitle('Blue\u0000 bla\u001bzer\u007f')).toBe('Blue blazer');
});

test('emoji keep their joiners', () => {
  expect(sanitizeTitle('👩‍👩‍👧')).toBe('👩‍👩‍👧');
});

test('notes keep their inner line breaks', () => {
  expect(sanitizeNotes('\n Belt\r\n\nShoes\u0000 \n')).toBe('Belt\n\nShoes');
});

test.each(['', '   ', '\u00a0\u3000', '\u200b\u200d', '\u3164', '\u2800', '\ufe0f', '\u0007'])(
  '%j is blank',
  (text) => {
    expect(isBlank(text)).toBe(true);
  },
);

test.each(['.', '👗', '紺'])('%j is not blank', (text) => {
  expect(isBlank(text)).toBe(false);
});

test('characters are counted as graphemes', () => {
  expect(countCharacters('e\u0301👩‍👩‍👧🇫🇷', sanitizeTitle)).toBe(3);
});

test('text over 10,000 UTF-16 units is not segmented', () => {
  expect(countCharacters(`e${'\u0301'.repeat(10_000)}`, sanitizeTitle)).toBe(Infinity);
});

test('truncation keeps whole graphemes', () => {
  expect(truncateText('👩‍👩‍👧'.repeat(19), 18)).toBe(`${'👩‍👩‍👧'.repeat(18)}…`);
});

test('text at the limit is not truncated', () => {
  expect(truncateText('a'.repeat(18), 18)).toBe('a'.repeat(18));
});
