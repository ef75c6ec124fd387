import { screen } from '@testing-library/react-native';

import {
  buildOutfit,
  buildWornOutfit,
  getButton,
  getField,
  InMemoryRepository,
  pressButton,
  renderApp,
  typeText,
} from '../support';

const WORN_OUTFITS = [
  buildWornOutfit({ title: 'navy suit', occasion: 'Casual', wornDate: '2026-12-01' }),
  buildWornOutfit({ title: 'Navy suit', wornDate: '2027-01-04', notes: 'Brogues' }),
  buildWornOutfit({ title: "Robe d'été", occasion: 'Evening', wornDate: '2027-01-05' }),
];

async function openQuickAdd(options = {}) {
  const app = await renderApp({ outfits: WORN_OUTFITS, ...options });
  await pressButton('Add outfit');
  return app;
}

function getSuggestionLabels() {
  return screen.queryAllByLabelText(/^Wear again: /).map(({ props }) => props.accessibilityLabel);
}

test('with no history the row is absent', async () => {
  await openQuickAdd({ outfits: [buildOutfit()] });

  expect(screen.queryByText('Wear again')).toBeNull();
});

test('an empty title shows one chip per title, most often worn first', async () => {
  await openQuickAdd();

  expect(getSuggestionLabels()).toEqual(['Wear again: Navy suit', "Wear again: Robe d'été"]);
});

test('typing narrows the chips as search does', async () => {
  await openQuickAdd();

  await typeText('Title', 'ETE');

  expect(getSuggestionLabels()).toEqual(["Wear again: Robe d'été"]);
});

test('three taps create an outfit from the latest entry', async () => {
  const { repository } = await openQuickAdd();

  await pressButton('Wear again: Navy suit');
  await pressButton('Save');

  expect(repository.outfits.at(-1)).toMatchObject({
    title: 'Navy suit',
    occasion: 'Work',
    notes: 'Brogues',
    status: 'planned',
  });
});

test('saving leaves the diary entries unchanged', async () => {
  const { repository } = await openQuickAdd();

  await pressButton('Wear again: Navy suit');
  await pressButton('Save');

  expect(repository.outfits.slice(0, -1)).toEqual(WORN_OUTFITS);
});

test('a selected chip shows when and how often it was worn', async () => {
  await openQuickAdd();

  await pressButton('Wear again: Navy suit');

  expect(screen.getByText('Last worn Mon 4 Jan · 2 times')).toBeOnTheScreen();
});

test('a chip keeps the chosen date', async () => {
  await openQuickAdd();
  await pressButton('Tomorrow');

  await pressButton('Wear again: Navy suit');

  expect(getButton('Tomorrow')).toBeSelected();
});

test('a chip keeps typed notes', async () => {
  await openQuickAdd();
  await typeText('Notes', 'Red tie');

  await pressButton('Wear again: Navy suit');

  expect(getField('Notes')).toHaveDisplayValue('Red tie');
});

test('a second chip replaces the notes that the first filled in', async () => {
  await openQuickAdd();
  await pressButton('Wear again: Navy suit');
  await typeText('Title', 'robe');

  await pressButton("Wear again: Robe d'été");

  expect(getField('Notes')).toHaveDisplayValue('');
});

test('the sheet opens with the row reserved before the chips load', async () => {
  const repository = new InMemoryRepository(WORN_OUTFITS);
  repository.getWornTitleSummaries = () => new Promise(() => undefined);

  await openQuickAdd({ repository });

  expect(screen.getByText('Wear again')).toBeOnTheScreen();
  expect(getSuggestionLabels()).toEqual([]);
});
