import { screen } from '@testing-library/react-native';

import {
  addOutfit,
  buildOutfit,
  buildWornOutfit,
  deleteAllData,
  dispatchEvent,
  getButton,
  getField,
  getOutfitTitles,
  getWeekCounts,
  InMemoryRepository,
  openTab,
  pressButton,
  pressButtonAndWait,
  pressOutfit,
  queryButton,
  renderApp,
  typeText,
} from '../support';

function getReduceMotionSwitch() {
  return screen.getByRole('switch', { name: 'Reduce motion' });
}

test('the defaults are Monday and full motion', async () => {
  await renderApp();

  await pressButton('Settings');

  expect(getButton('Monday')).toBeSelected();
  expect(getReduceMotionSwitch()).not.toBeChecked();
});

test('both settings persist across a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButton('Settings');
  await pressButton('Sunday');
  await dispatchEvent(getReduceMotionSwitch(), 'press');

  await restartApp();
  await pressButton('Settings');

  expect(getButton('Sunday')).toBeSelected();
  expect(getReduceMotionSwitch()).toBeChecked();
});

test.each([
  'No data leaves this device',
  'Not included in cloud backups. If you remove the app or lose this phone, your looks go with it.',
])('Settings states "%s"', async (expectedText) => {
  await renderApp();

  await pressButton('Settings');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test.each(['', 'delete', 'DELET'])('refuses "%s"', async (confirmationText) => {
    const { repository } = await renderApp({ outfits: [buildOutfit()] });

    await deleteAllData(confirmationText);

    expect(getButton('Delete all')).toBeDisabled();
    expect(repository.outfits).toHaveLength(1);
  });

  test('accepts DELETE with surrounding spaces', async () => {
    await renderApp({ outfits: [buildOutfit(), buildWornOutfit()] });

    await deleteAllData(' DELETE ');
    await pressButtonAndWait('Close');

    expect(getOutfitTitles()).toEqual([]);
    expect(getWeekCounts()).toEqual({ plannedCount: 0, wornCount: 0 });
  });

  test('resets the settings', async () => {
    const repository = new InMemoryRepository();
    await repository.updateSettings({ weekStart: 'sunday', reduceMotion: true });
    await renderApp({ repository });

    await deleteAllData();

    expect(getButton('Monday')).toBeSelected();
    expect(getReduceMotionSwitch()).not.toBeChecked();
  });

  test('clears the search text', async () => {
    await renderApp({ outfits: [buildOutfit()] });
    await openTab('All');
    await typeText('Search', 'blazer');
    await openTab('Rack');
    await deleteAllData();
    await pressButtonAndWait('Close');

    await addOutfit({ title: 'Jeans' });
    await openTab('All');

    expect(getField('Search')).toHaveDisplayValue('');
  });

  test('cancels a pending Undo', async () => {
    const { repository } = await renderApp({ outfits: [buildOutfit()] });
    await pressOutfit('Blue blazer');
    await pressButtonAndWait('Delete');

    await deleteAllData();

    expect(queryButton('Undo')).toBeNull();
    expect(repository.outfits).toEqual([]);
  });
});
