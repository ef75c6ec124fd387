import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildWornOutfit,
  getButton,
  getOutfitTitles,
  openTab,
  pressButton,
  pressButtonAndWait,
  pressOutfit,
  queryButton,
  queryField,
  renderApp,
  typeText,
} from '../support';

const WORN_OUTFITS = [
  buildWornOutfit({
    title: 'Velvet jacket',
    occasion: 'Evening',
    wornDate: '2026-12-31',
    plannedDate: '2026-12-30',
    notes: 'Patent loafers',
  }),
  buildWornOutfit({ title: 'Pinned last', wornDate: '2027-01-12', updatedAt: 2_000 }),
  buildWornOutfit({ title: 'Pinned first', wornDate: '2027-01-12', updatedAt: 1_000 }),
];

async function openWorn() {
  const app = await renderApp({ outfits: WORN_OUTFITS });
  await openTab('Worn');
  return app;
}

test('rows sort by worn date, then by update time, newest first', async () => {
  await openWorn();

  expect(getOutfitTitles()).toEqual(['Pinned last', 'Pinned first', 'Velvet jacket']);
});

test('rows are grouped by month', async () => {
  await openWorn();

  const [, firstHeader, secondHeader] = screen.getAllByRole('heading');
  expect(firstHeader).toHaveTextContent('January 20272 looks');
  expect(secondHeader).toHaveTextContent('December 20261 look');
});

test.each(['VELV', 'even'])('searching "%s" matches the title or the occasion', async (query) => {
  await openWorn();

  await typeText('Search', query);

  expect(getOutfitTitles()).toEqual(['Velvet jacket']);
});

test('a search without matches can be cleared', async () => {
  await openWorn();
  await typeText('Search', 'tuxedo');
  expect(screen.getByText("No looks match 'tuxedo'")).toBeOnTheScreen();

  await pressButton('Clear');

  expect(getOutfitTitles()).toHaveLength(3);
});

test('the detail shows the dates and the notes, read-only', async () => {
  await openWorn();

  await pressOutfit('Velvet jacket');

  expect(screen.getByText('Worn Thu 31 Dec 2026')).toBeOnTheScreen();
  expect(screen.getByText('Planned for Wed 30 Dec')).toBeOnTheScreen();
  expect(screen.getByText('Patent loafers')).toBeOnTheScreen();
  expect(queryField('Notes')).toBeNull();
});

test('Undo after Unmark worn restores the same worn date', async () => {
  const { repository } = await openWorn();
  await pressOutfit('Velvet jacket');
  await pressButtonAndWait('Unmark worn');
  expect(getOutfitTitles()).not.toContain('Velvet jacket');

  await pressButton('Undo');

  expect(repository.outfits[0]).toMatchObject({ status: 'worn', wornDate: '2026-12-31' });
});

test('Undo after Delete in the detail restores the entry unchanged', async () => {
  const { repository } = await openWorn();
  await pressOutfit('Velvet jacket');
  await pressButtonAndWait('Delete');
  expect(getOutfitTitles()).not.toContain('Velvet jacket');

  await pressButton('Undo');

  expect(repository.outfits).toEqual(WORN_OUTFITS);
});

test('Undo after Unmark worn lasts 5 s', async () => {
  await openWorn();
  await pressOutfit('Velvet jacket');
  await pressButton('Unmark worn');
  await advanceTime(4_999);
  expect(getButton('Undo')).toBeOnTheScreen();

  await advanceTime(1);

  expect(queryButton('Undo')).toBeNull();
});
