import { screen, within } from '@testing-library/react-native';

import {
  buildOutfit,
  buildWornOutfit,
  getButton,
  getOutfitTitles,
  InMemoryRepository,
  openTab,
  pressButton,
  pressButtonAndWait,
  renderApp,
  TOMORROW,
  typeText,
} from '../support';

function getDayLabels() {
  return screen.getAllByLabelText(/day \d+ January\./).map(({ props }) => props.accessibilityLabel);
}

function getMarkerTypes(dayName) {
  return within(getButton(dayName))
    .queryAllByTestId(/-marker$/)
    .map(({ props }) => props.testID);
}

test('each of seven days announces its date and contents', async () => {
  await renderApp({
    outfits: [buildOutfit(), buildWornOutfit({ title: 'Jeans', wornDate: '2027-01-12' })],
  });

  expect(getDayLabels()).toEqual([
    'Monday 11 January. Nothing planned',
    'Tuesday 12 January. Worn: Jeans',
    'Wednesday 13 January. Nothing planned',
    'Today, Thursday 14 January. Planned: Blue blazer',
    'Friday 15 January. Nothing planned',
    'Saturday 16 January. Nothing planned',
    'Sunday 17 January. Nothing planned',
  ]);
});

test('the strip starts on the configured week start', async () => {
  const repository = new InMemoryRepository();
  await repository.updateSettings({ weekStart: 'sunday' });

  await renderApp({ repository });

  expect(getDayLabels()[0]).toMatch(/^Sunday 10 January/);
});

test('a star marks the worn date, not the planned date', async () => {
  await renderApp({ outfits: [buildWornOutfit({ plannedDate: TOMORROW })] });

  expect(getMarkerTypes(/^Today,/)).toEqual(['worn-marker']);
  expect(getMarkerTypes(/^Friday/)).toEqual([]);
});

test('a full day shows three markers, of both kinds', async () => {
  await renderApp({ outfits: [buildOutfit(), buildOutfit(), buildOutfit(), buildWornOutfit()] });

  expect(getMarkerTypes(/^Today,/)).toEqual(['planned-marker', 'planned-marker', 'worn-marker']);
});

test('an empty day opens quick-add on that date', async () => {
  await renderApp();

  await pressButton(/^Saturday/);

  expect(getButton('Choose date, Sat 16 Jan')).toBeOnTheScreen();
});

test('a day with a planned outfit opens All at that date', async () => {
  const earlierOutfits = Array.from({ length: 100 }, () => buildOutfit());
  await renderApp({
    outfits: [...earlierOutfits, buildOutfit({ title: 'Jeans', plannedDate: '2027-01-16' })],
  });

  await pressButtonAndWait(/^Saturday/);

  expect(screen.getByText('All looks')).toBeOnTheScreen();
  expect(getOutfitTitles()).toContain('Jeans');
});

test('opening All at a date clears an earlier search', async () => {
  await renderApp({ outfits: [buildOutfit()] });
  await openTab('All');
  await typeText('Search', 'tuxedo');
  await openTab('Rack');

  await pressButtonAndWait(/^Today,/);

  expect(getOutfitTitles()).toEqual(['Blue blazer']);
});

test('a day with only worn outfits opens the detail of the latest', async () => {
  await renderApp({
    outfits: [
      buildWornOutfit({ title: 'Latest', updatedAt: 2_000 }),
      buildWornOutfit({ title: 'Earlier', updatedAt: 1_000 }),
    ],
  });

  await pressButton(/^Today,/);

  expect(screen.getByText('Latest')).toBeOnTheScreen();
  expect(getButton('Unmark worn')).toBeOnTheScreen();
});
