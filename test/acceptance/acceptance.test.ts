import { screen, within } from '@testing-library/react-native';

import { openSqliteRepository } from '@/services/sqliteOutfitRepository';

import {
  addOutfit,
  advanceTime,
  buildOutfit,
  buildWornOutfit,
  getButton,
  getOutfitButton,
  getOutfitLabels,
  getOutfitTitles,
  getWeekCounts,
  longPressHanger,
  openTab,
  openTestDatabase,
  pickDate,
  pressButton,
  pressButtonAndWait,
  pressOutfit,
  queryPinAnimations,
  readTables,
  renderApp,
  swipeRowLeft,
  TODAY,
  TOMORROW,
  typeText,
  waitForPinAnimation,
} from '../support';

describe('check 1: a fresh install', () => {
  test('shows zero counts and an empty rail', async () => {
    await renderApp();

    expect(getWeekCounts()).toEqual({ plannedCount: 0, wornCount: 0 });
    expect(screen.getByText('Nothing hanging yet')).toBeOnTheScreen();
  });

  test.each([
    ['All', 'Your rail is empty. Add a look.'],
    ['Worn', 'Your style diary starts with your first pinned look.'],
  ])('shows the empty state of %s', async (tab, expectedText) => {
    await renderApp();

    await openTab(tab);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('check 2: quick-add', () => {
  test('shows the outfit on the rail and in the counts', async () => {
    await renderApp();

    await addOutfit({ title: 'Blue blazer', occasion: 'Work' });

    expect(getOutfitLabels()).toEqual(['Blue blazer, Work, Today']);
    expect(getOutfitButton('Blue blazer')).toHaveTextContent('WORKBlue blazerToday');
    expect(getWeekCounts()).toEqual({ plannedCount: 1, wornCount: 0 });
  });

  test('lists the outfit in All', async () => {
    await renderApp();

    await addOutfit({ title: 'Blue blazer', occasion: 'Work' });
    await openTab('All');

    expect(getOutfitTitles()).toEqual(['Blue blazer']);
  });
});

test('check 3: a title of three spaces shows an error and disables Save', async () => {
  await renderApp();
  await pressButton('Add outfit');

  await typeText('Title', '   ');

  expect(screen.getByRole('alert')).toHaveTextContent('Give this look a title');
  expect(getButton('Save')).toBeDisabled();
});

test('check 4: the rail shows the five earliest of seven outfits in date order', async () => {
  await renderApp();

  for (const day of [21, 17, 20, 15, 19, 16, 18]) {
    await addOutfit({ title: `Day ${day}`, date: `2027-01-${day}` });
  }

  expect(getOutfitTitles()).toEqual(['Day 15', 'Day 16', 'Day 17', 'Day 18', 'Day 19']);
});

test('check 5: searching "even" lists only Evening outfits', async () => {
  await renderApp({
    outfits: [
      buildOutfit({ title: 'Slip dress', occasion: 'Evening' }),
      buildOutfit({ title: 'Jeans', occasion: 'Casual' }),
    ],
  });
  await openTab('All');

  await typeText('Search', 'even');

  expect(getOutfitTitles()).toEqual(['Slip dress']);
});

test('check 6: Undo restores a swiped and deleted outfit unchanged', async () => {
  const outfit = buildOutfit({ notes: 'Tan belt' });
  const { repository } = await renderApp({ outfits: [outfit] });
  await openTab('All');
  await swipeRowLeft('Blue blazer');
  await pressButton('Delete');
  expect(getOutfitTitles()).toEqual([]);

  await advanceTime(4_900);
  await pressButton('Undo');

  expect(getOutfitTitles()).toEqual(['Blue blazer']);
  expect(repository.outfits).toEqual([outfit]);
  await openTab('Rack');
  expect(getWeekCounts()).toEqual({ plannedCount: 1, wornCount: 0 });
});

test('check 7: a date in the next week moves the row and lowers the planned count', async () => {
  await renderApp({ outfits: [buildOutfit()] });
  await openTab('All');
  await pressOutfit('Blue blazer');

  await pickDate('2027-01-20');

  expect(screen.getByRole('heading', { name: 'Wed 20 Jan' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Today' })).toBeNull();
  await openTab('Rack');
  expect(getWeekCounts().plannedCount).toBe(0);
});

describe('check 8: Mark worn', () => {
  async function markWornFromAll() {
    await renderApp({ outfits: [buildOutfit()] });
    await openTab('All');
    await pressOutfit('Blue blazer');
    await pressButton('Mark worn');
  }

  test('plays the pin animation', async () => {
    await markWornFromAll();

    expect(queryPinAnimations()).toHaveLength(1);
  });

  test('removes the outfit from All', async () => {
    await markWornFromAll();
    await waitForPinAnimation();

    expect(getOutfitTitles()).toEqual([]);
  });

  test('removes the outfit from the rail and raises the worn count', async () => {
    await markWornFromAll();
    await waitForPinAnimation();
    await openTab('Rack');

    expect(getOutfitTitles()).toEqual([]);
    expect(getWeekCounts()).toEqual({ plannedCount: 1, wornCount: 1 });
  });

  test("adds the outfit to Worn with today's date and a star", async () => {
    await markWornFromAll();
    await waitForPinAnimation();
    await openTab('Worn');

    expect(getOutfitLabels()).toEqual(['Blue blazer, Work, Worn Thu 14 Jan']);
    expect(within(getOutfitButton('Blue blazer')).getByTestId('star-badge')).toBeOnTheScreen();
  });
});

test('check 9: wearing a future outfit records today and keeps the planned date', async () => {
  const { repository } = await renderApp({ outfits: [buildOutfit({ plannedDate: TOMORROW })] });
  await longPressHanger('Blue blazer');
  expect(screen.getByText('Wear it today instead of Fri 15 Jan?')).toBeOnTheScreen();

  await pressButton('Wear it today');

  expect(repository.outfits).toMatchObject([
    { status: 'worn', wornDate: TODAY, plannedDate: TOMORROW },
  ]);
});

test('check 10: Unmark worn returns the outfit to All and lowers the worn count', async () => {
  const { repository } = await renderApp({ outfits: [buildWornOutfit()] });
  await openTab('Worn');
  await pressOutfit('Blue blazer');

  await pressButtonAndWait('Unmark worn');

  expect(repository.outfits).toMatchObject([{ status: 'planned', wornDate: null }]);
  await openTab('All');
  expect(getOutfitTitles()).toEqual(['Blue blazer']);
  await openTab('Rack');
  expect(getWeekCounts()).toEqual({ plannedCount: 1, wornCount: 0 });
});

test('check 11: outfits in the SQLite file are unchanged after a force-quit', async () => {
  let database = openTestDatabase();
  const { restartApp } = await renderApp({ openRepository: () => openSqliteRepository(database) });
  await addOutfit({ title: 'Blue blazer', occasion: 'Work' });
  await addOutfit({ title: 'Slip dress', occasion: 'Evening', date: TOMORROW });
  const expectedTables = await readTables(database);

  database = openTestDatabase(database.exportFile());
  await restartApp();

  expect(getOutfitLabels()).toEqual(['Blue blazer, Work, Today', 'Slip dress, Evening, Tomorrow']);
  expect(await readTables(database)).toEqual(expectedTables);
});

test("check 12: on a Sunday, a Sunday week start stops counting Monday's outfit", async () => {
  await renderApp({
    time: '2027-01-17T09:00:00Z',
    outfits: [buildOutfit({ plannedDate: '2027-01-11' })],
  });
  expect(getWeekCounts().plannedCount).toBe(1);

  await pressButton('Settings');
  await pressButton('Sunday');
  await pressButtonAndWait('Close');

  expect(getWeekCounts().plannedCount).toBe(0);
  expect(screen.getByText('17–23 Jan')).toBeOnTheScreen();
});
