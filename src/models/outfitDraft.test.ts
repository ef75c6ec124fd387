import {
  convertDraftToFields,
  createEmptyDraft,
  getValidFields,
  validateDraft,
} from './outfitDraft';

const TODAY = '2027-01-14';

function buildDraft(overrides) {
  return { ...createEmptyDraft(TODAY), title: 'Jeans', ...overrides };
}

test.each([
  ['a 60-character title with surrounding spaces', { title: ` ${'a'.repeat(60)} ` }],
  ['a title of 60 emoji', { title: '👩‍👩‍👧'.repeat(60) }],
  ['500-character notes', { notes: 'a'.repeat(500) }],
  ['a date 365 days back', { plannedDate: '2026-01-14', dateSelectedOn: TODAY }],
  ['a date 365 days ahead', { plannedDate: '2028-01-14', dateSelectedOn: TODAY }],
  ['an unchanged date outside the window', { plannedDate: '2020-01-01' }],
])('%s is valid', (_name, overrides) => {
  expect(validateDraft(buildDraft(overrides))).toEqual({});
});

test.each([
  ['an invisible title', { title: '\u200b ' }, 'title'],
  ['a 61-character title', { title: 'a'.repeat(61) }, 'title'],
  ['501-character notes', { notes: 'a'.repeat(501) }, 'notes'],
  ['a million-character paste', { notes: 'a'.repeat(1_000_000) }, 'notes'],
  ['an unknown occasion', { occasion: 'Brunch' }, 'occasion'],
  ['a date that does not exist', { plannedDate: '2027-02-29' }, 'plannedDate'],
  ['a date 366 days back', { plannedDate: '2026-01-13', dateSelectedOn: TODAY }, 'plannedDate'],
  ['a date 366 days ahead', { plannedDate: '2028-01-15', dateSelectedOn: TODAY }, 'plannedDate'],
])('%s is invalid', (_name, overrides, expectedField) => {
  expect(Object.keys(validateDraft(buildDraft(overrides)))).toEqual([expectedField]);
});

test.each([' \n ', '\u200b'])('blank notes %j are stored as null', (notes) => {
  expect(convertDraftToFields(buildDraft({ notes })).notes).toBeNull();
});

test('getValidFields omits only the invalid field', () => {
  expect(getValidFields(buildDraft({ title: '', notes: 'Belt' }))).toStrictEqual({
    occasion: 'Casual',
    plannedDate: TODAY,
    notes: 'Belt',
  });
});
