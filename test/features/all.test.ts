import { screen } from '@testing-library/react-native';

import {
  addOutfit,
  buildOutfit,
  buildWornOutfit,
  deleteRow,
  getButton,
  getOutfitButtons,
  getOutfitTitles,
  pressButton,
  queryButton,
  renderAllTab,
  swipeRowLeft,
  TODAY,
  TOMORROW,
  typeText,
} from '../support';

const TWO_OUTFITS = [buildOutfit(), buildOutfit({ title: 'Jeans', occasion: 'Casual' })];

test('rows sort by date, then by creation time', async () => {
  await renderAllTab([
    buildOutfit({ title: 'Third', plannedDate: TOMORROW }),
    buildOutfit({ title: 'Second', createdAt: 2_000 }),
    buildOutfit({ title: 'First', createdAt: 1_000 }),
  ]);

  expect(getOutfitTitles()).toEqual(['First', 'Second', 'Third']);
});

test.each([
  ['2027-01-08', 'Fri 8 JanOverdue'],
  [TODAY, 'TodayThu 14 Jan'],
  ['2027-01-16', 'Sat 16 Jan'],
  ['2028-01-03', 'Mon 3 Jan 2028'],
])('the header for %s reads "%s"', async (plannedDate, expectedText) => {
  await renderAllTab([buildOutfit({ plannedDate })]);

  expect(screen.getAllByRole('heading').at(-1)).toHaveTextContent(expectedText);
});

test('worn outfits are not listed', async () => {
  await renderAllTab([buildOutfit(), buildWornOutfit({ title: 'Jeans' })]);

  expect(getOutfitTitles()).toEqual(['Blue blazer']);
});

test('a search without matches names the query', async () => {
  await renderAllTab(TWO_OUTFITS);

  await typeText('Search', ' tuxedo ');

  expect(screen.getByText("No looks match 'tuxedo'")).toBeOnTheScreen();
});

test('Clear shows every row again', async () => {
  await renderAllTab(TWO_OUTFITS);
  await typeText('Search', 'tuxedo');

  await pressButton('Clear');

  expect(getOutfitTitles()).toEqual(['Blue blazer', 'Jeans']);
});

test('deleting the last outfit clears the search', async () => {
  await renderAllTab([buildOutfit()]);
  await typeText('Search', 'blazer');
  await deleteRow('Blue blazer');

  await addOutfit({ title: 'Jeans' });

  expect(getOutfitTitles()).toEqual(['Jeans']);
});

test('fewer than 40 of 5,000 rows are mounted', async () => {
  await renderAllTab(Array.from({ length: 5_000 }, () => buildOutfit()));

  expect(screen.getByText('5,000 looks waiting')).toBeOnTheScreen();
  expect(getOutfitButtons().length).toBeGreaterThan(0);
  expect(getOutfitButtons().length).toBeLessThan(40);
});

test("a recycled row does not show another outfit's Delete button", async () => {
  await renderAllTab(TWO_OUTFITS);
  await swipeRowLeft('Blue blazer');
  expect(getButton('Delete')).toBeOnTheScreen();

  await typeText('Search', 'jeans');

  expect(getOutfitTitles()).toEqual(['Jeans']);
  expect(queryButton('Delete')).toBeNull();
});
