import { screen } from '@testing-library/react-native';

import { SHEET_DURATION_MS } from '@/constants/durations';

import {
  addOutfit,
  advanceTime,
  buildOutfit,
  deleteRow,
  getOutfitTitles,
  getTitles,
  getWeekCounts,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  suspendUntil,
  TODAY,
} from '../support';

const OUTFITS = [buildOutfit(), buildOutfit({ title: 'Jeans' })];

async function deleteFirstRow(options = {}) {
  const app = await renderApp({ outfits: OUTFITS, ...options });
  await openTab('All');
  await deleteRow('Blue blazer');
  return app;
}

test('Delete sets only deletedAt', async () => {
  const { repository } = await deleteFirstRow();

  expect(repository.outfits[0]).toEqual({ ...OUTFITS[0], deletedAt: Date.now() });
});

test('a deleted outfit leaves the rail and the counts', async () => {
  await deleteFirstRow();

  await openTab('Rack');

  expect(getOutfitTitles()).toEqual(['Jeans']);
  expect(getWeekCounts().plannedCount).toBe(1);
});

test.each([
  [5_000, false],
  [15_000, true],
])(
  'the outfit is purged after %i ms (screen reader: %s)',
  async (timeoutMs, isScreenReaderEnabled) => {
    const { repository } = await deleteFirstRow({ isScreenReaderEnabled });
    await advanceTime(timeoutMs - 1);
    expect(repository.outfits).toHaveLength(2);

    await advanceTime(1);

    expect(getTitles(repository.outfits)).toEqual(['Jeans']);
    expect(queryButton('Undo')).toBeNull();
  },
);

test('Undo survives a tab change', async () => {
  await deleteFirstRow();
  await openTab('Rack');

  await pressButton('Undo');

  expect(getOutfitTitles()).toEqual(['Blue blazer', 'Jeans']);
});

test('a restored outfit is not part of the next delete', async () => {
  await deleteFirstRow();
  await pressButton('Undo');

  await deleteRow('Jeans');

  expect(screen.getByText('Look deleted')).toBeOnTheScreen();
});

describe('a second delete', () => {
  test('is counted in the snackbar', async () => {
    await deleteFirstRow();

    await deleteRow('Jeans');

    expect(screen.getByText('2 looks deleted')).toBeOnTheScreen();
  });

  test('restarts the timer', async () => {
    const { repository } = await deleteFirstRow();
    await advanceTime(4_000);

    await deleteRow('Jeans');
    await advanceTime(4_999);

    expect(repository.outfits).toHaveLength(2);
  });

  test('is restored with the first by one Undo', async () => {
    const { repository } = await deleteFirstRow();
    await deleteRow('Jeans');

    await pressButton('Undo');

    expect(repository.outfits).toEqual(OUTFITS);
  });

  test('restarts the timer before the list has reloaded', async () => {
    const { repository } = await deleteFirstRow();
    await advanceTime(4_900);
    repository.delayListReads(200);

    await deleteRow('Jeans');
    await advanceTime(200);

    expect(screen.getByText('2 looks deleted')).toBeOnTheScreen();
  });
});

test('another message stacks with a pending Undo for its whole timeout', async () => {
  await deleteFirstRow();

  await addOutfit({ title: 'Yoga set' });
  await advanceTime(4_999 - SHEET_DURATION_MS);

  expect(screen.getByText('Hung on the rail')).toBeOnTheScreen();
  expect(screen.getByText('Look deleted')).toBeOnTheScreen();
});

test('an Undo that expired in the background is purged on foreground', async () => {
  const { repository } = await deleteFirstRow();

  await suspendUntil(Date.now() + 60_000);

  expect(queryButton('Undo')).toBeNull();
  expect(getTitles(repository.outfits)).toEqual(['Jeans']);
});

describe('at start', () => {
  const time = `${TODAY}T09:00:00Z`;

  test('an outfit deleted more than 10 s ago is purged', async () => {
    const outfits = [buildOutfit({ deletedAt: Date.parse(time) - 10_001 })];

    const { repository } = await renderApp({ outfits, time });

    expect(repository.outfits).toEqual([]);
  });

  test('a more recently deleted outfit stays stored and hidden', async () => {
    const outfits = [buildOutfit({ deletedAt: Date.parse(time) - 9_000 })];

    const { repository } = await renderApp({ outfits, time });

    expect(repository.outfits).toEqual(outfits);
    expect(getOutfitTitles()).toEqual([]);
  });
});
