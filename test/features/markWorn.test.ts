import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildOutfit,
  dispatchEvent,
  getButton,
  getOutfitButton,
  getOutfitTitles,
  getWeekCounts,
  longPressHanger,
  openTab,
  pressButton,
  pressButtonAndWait,
  pressOutfit,
  queryButton,
  queryPinAnimations,
  renderApp,
  setSystemReduceMotion,
  TODAY,
  TOMORROW,
  waitForPinAnimation,
} from '../support';

async function renderAndMarkWorn(options = {}) {
  const app = await renderApp({ outfits: [buildOutfit()], ...options });
  await longPressHanger('Blue blazer');
  return app;
}

test('the write precedes the animation', async () => {
  const { repository } = await renderAndMarkWorn();

  expect(repository.outfits).toMatchObject([{ status: 'worn', wornDate: TODAY }]);
  expect(queryPinAnimations()).toHaveLength(1);
});

test('the hanger stays drawn and inert for 800 ms', async () => {
  await renderAndMarkWorn();
  await advanceTime(799);
  expect(getOutfitButton('Blue blazer')).toBeDisabled();

  await advanceTime(1);

  expect(getOutfitTitles()).toEqual([]);
});

test('the worn count rises when the animation ends', async () => {
  await renderAndMarkWorn();

  await waitForPinAnimation();

  expect(getWeekCounts()).toEqual({ plannedCount: 1, wornCount: 1 });
});

test('the haptic plays once, as the pin clasps', async () => {
  const { playHaptic } = await renderAndMarkWorn();
  await advanceTime(399);
  expect(playHaptic).not.toHaveBeenCalled();

  await waitForPinAnimation();

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('a force-quit during the animation loses nothing', async () => {
  const { restartApp } = await renderAndMarkWorn();

  await restartApp();

  expect(getWeekCounts().wornCount).toBe(1);
});

test('Worn lists the outfit when opened during the animation', async () => {
  await renderAndMarkWorn();

  await openTab('Worn');

  expect(getOutfitTitles()).toEqual(['Blue blazer']);
});

test('two overlapping pins both finish', async () => {
  await renderAndMarkWorn({ outfits: [buildOutfit(), buildOutfit({ title: 'Jeans' })] });
  await advanceTime(500);

  await longPressHanger('Jeans');
  await waitForPinAnimation();

  expect(getOutfitTitles()).toEqual([]);
  expect(getWeekCounts().wornCount).toBe(2);
});

test('after two overlapping pins, Undo reverts the later one', async () => {
  await renderAndMarkWorn({ outfits: [buildOutfit(), buildOutfit({ title: 'Jeans' })] });
  await advanceTime(500);
  await longPressHanger('Jeans');
  await waitForPinAnimation();

  await pressButton('Undo');

  expect(getOutfitTitles()).toEqual(['Jeans']);
});

test("Undo closes the outfit's open diary entry", async () => {
  await renderAndMarkWorn();
  await waitForPinAnimation();
  await pressButton(/^Today,/);

  await pressButtonAndWait('Undo');

  expect(queryButton('Unmark worn')).toBeNull();
});

test('Undo returns the outfit to the rail', async () => {
  const { repository } = await renderAndMarkWorn();
  await waitForPinAnimation();

  await pressButton('Undo');

  expect(getOutfitButton('Blue blazer')).toBeEnabled();
  expect(repository.outfits).toMatchObject([{ status: 'planned', wornDate: null }]);
});

test('Undo lasts 5 s', async () => {
  await renderAndMarkWorn({ isReduceMotionEnabled: true });
  await advanceTime(4_999);
  expect(getButton('Undo')).toBeOnTheScreen();

  await advanceTime(1);

  expect(queryButton('Undo')).toBeNull();
});

test('the worn date is read from the clock at the press', async () => {
  const { repository } = await renderApp({ outfits: [buildOutfit()] });
  await pressOutfit('Blue blazer');
  jest.setSystemTime(new Date(`${TOMORROW}T00:05:00Z`));

  await pressButton('Mark worn');

  expect(repository.outfits).toMatchObject([{ plannedDate: TODAY, wornDate: TOMORROW }]);
});

describe('a future outfit', () => {
  const outfits = [buildOutfit({ plannedDate: '2027-01-20' })];

  test('stays planned when the prompt is declined', async () => {
    const { repository } = await renderAndMarkWorn({ outfits });

    await pressButton('Not yet');

    expect(repository.outfits).toEqual(outfits);
  });

  test("from next week does not raise this week's worn count", async () => {
    await renderAndMarkWorn({ outfits });

    await pressButton('Wear it today');
    await waitForPinAnimation();

    expect(getWeekCounts()).toEqual({ plannedCount: 0, wornCount: 0 });
  });
});

describe('Reduce motion', () => {
  test.each([
    ["the phone's setting", () => setSystemReduceMotion(true)],
    [
      "the app's setting",
      async () => {
        await pressButton('Settings');
        await dispatchEvent(screen.getByRole('switch', { name: 'Reduce motion' }), 'press');
        await pressButtonAndWait('Close');
      },
    ],
  ])('from %s skips the pin and still changes the state', async (_name, enableReduceMotion) => {
    await renderApp({ outfits: [buildOutfit()] });
    await enableReduceMotion();

    await longPressHanger('Blue blazer');

    expect(queryPinAnimations()).toHaveLength(0);
    expect(getWeekCounts().wornCount).toBe(1);
  });
});
