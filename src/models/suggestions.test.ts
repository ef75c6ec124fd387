import { buildSuggestionIndex, getOutfitSuggestions } from './suggestions';

const TODAY = '2027-01-14';

function getSuggestedTitles(summaryOverrides, { typedTitle = '', upcomingTitles = [] } = {}) {
  const summaries = summaryOverrides.map((overrides) => ({
    occasion: 'Work',
    notes: null,
    wornDate: '2026-12-01',
    wornCount: 1,
    ...overrides,
  }));
  const suggestionIndex = buildSuggestionIndex(summaries, upcomingTitles);
  return getOutfitSuggestions(suggestionIndex, typedTitle, TODAY).map(({ title }) => title);
}

test('the five most often worn titles are suggested', () => {
  const summaries = [1, 2, 3, 4, 5, 6].map((wornCount) => ({ title: `${wornCount}`, wornCount }));

  expect(getSuggestedTitles(summaries)).toEqual(['6', '5', '4', '3', '2']);
});

test('titles that differ in case count as the latest one', () => {
  const summaries = [
    { title: 'Jeans', wornCount: 2 },
    { title: 'ÉTÉ', wornCount: 2 },
    { title: 'été' },
  ];

  expect(getSuggestedTitles(summaries)).toEqual(['ÉTÉ', 'Jeans']);
});

test('a title worn in the last seven days is omitted', () => {
  const summaries = [
    { title: 'Six days ago', wornDate: '2027-01-08' },
    { title: 'Seven days ago', wornDate: '2027-01-07' },
  ];

  expect(getSuggestedTitles(summaries)).toEqual(['Seven days ago']);
});

test('an upcoming title is omitted', () => {
  const titles = getSuggestedTitles([{ title: 'Jeans' }, { title: 'Suit' }], {
    upcomingTitles: ['JEANS'],
  });

  expect(titles).toEqual(['Suit']);
});

test('typing finds a title that is recent and upcoming', () => {
  const titles = getSuggestedTitles([{ title: 'Jeans', wornDate: TODAY }], {
    typedTitle: 'jea',
    upcomingTitles: ['Jeans'],
  });

  expect(titles).toEqual(['Jeans']);
});
