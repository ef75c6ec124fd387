import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';

import {
  addOutfit,
  advanceTime,
  buildOutfit,
  doublePressButton,
  dragSheetDown,
  getButton,
  getField,
  getOutfitTitles,
  pressAndroidBack,
  pressButton,
  pressButtonAndWait,
  pressScrim,
  queryButton,
  queryField,
  renderApp,
  testOn,
  TODAY,
  typeText,
  waitForTransition,
} from '../support';

async function openQuickAdd(options = {}) {
  const app = await renderApp(options);
  await pressButtonAndWait('Add outfit');
  return app;
}

test('an untouched form shows no error, and Save is disabled', async () => {
  await openQuickAdd();

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getButton('Save')).toBeDisabled();
});

test('selecting an occasion first shows no title error', async () => {
  await openQuickAdd();

  await pressButton('Evening');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a title alone saves a Casual outfit for today', async () => {
  const { repository } = await openQuickAdd();

  await typeText('Title', '  Jeans ');
  await pressButton('Save');

  expect(repository.outfits).toMatchObject([
    { title: 'Jeans', occasion: 'Casual', plannedDate: TODAY, notes: null, status: 'planned' },
  ]);
});

test('Save closes the sheet and shows the toast', async () => {
  await renderApp();

  await addOutfit({ title: 'Jeans' });

  expect(queryField('Title')).toBeNull();
  expect(screen.getByText('Hung on the rail')).toBeOnTheScreen();
});

test('duplicate titles are allowed', async () => {
  await renderApp({ outfits: [buildOutfit({ title: 'Jeans' })] });

  await addOutfit({ title: 'Jeans' });

  expect(getOutfitTitles()).toEqual(['Jeans', 'Jeans']);
});

test('a double tap on Save creates one outfit', async () => {
  const { repository } = await openQuickAdd();
  await typeText('Title', 'Jeans');

  await doublePressButton('Save');
  await waitForTransition();

  expect(repository.outfits).toHaveLength(1);
});

test.each([
  ['Title', 61, 'Keep the title to 60 characters'],
  ['Notes', 501, 'Keep notes to 500 characters'],
])('%s of %i characters stays whole and disables Save', async (label, length, expectedError) => {
  await openQuickAdd();
  await typeText('Title', 'Jeans');

  await typeText(label, 'a'.repeat(length));

  expect(getField(label)).toHaveDisplayValue('a'.repeat(length));
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(getButton('Save')).toBeDisabled();
});

test('the notes counter appears after 400 characters', async () => {
  await openQuickAdd();
  await typeText('Notes', '👩‍👩‍👧'.repeat(400));
  expect(screen.queryByText(/\/500/)).toBeNull();

  await typeText('Notes', '👩‍👩‍👧'.repeat(401));

  expect(screen.getByText('401/500')).toBeOnTheScreen();
});

describe('the date', () => {
  test('is set by the Tomorrow chip', async () => {
    await openQuickAdd();

    await pressButton('Tomorrow');

    expect(getButton('Tomorrow')).toBeSelected();
    expect(getButton('Choose date, Fri 15 Jan')).toBeOnTheScreen();
  });

  test('stays the same over midnight', async () => {
    const { repository } = await openQuickAdd({ time: `${TODAY}T23:59:59Z` });
    await typeText('Title', 'Jeans');

    await advanceTime(2_000);
    await pressButton('Save');

    expect(repository.outfits).toMatchObject([{ plannedDate: TODAY }]);
  });

  testOn('ios', 'is limited to 365 days either way in the iOS picker', async () => {
    await openQuickAdd();

    await pressButton(/^Choose date/);

    expect(screen.getByTestId('ios-date-picker').props).toMatchObject({
      minimumDate: new Date(2026, 0, 14, 12).getTime(),
      maximumDate: new Date(2028, 0, 14, 12).getTime(),
    });
  });

  testOn('android', 'is limited to 365 days either way in the Android picker', async () => {
    await openQuickAdd();

    await pressButton(/^Choose date/);

    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      minimumDate: new Date(2026, 0, 14, 12),
      maximumDate: new Date(2028, 0, 14, 12),
      firstDayOfWeek: 1,
    });
  });
});

describe('closing', () => {
  const CLOSE_METHODS = [
    ['Cancel', () => pressButton('Cancel')],
    ['the scrim', pressScrim],
    ['dragging down', () => dragSheetDown('Hang a new look')],
  ];

  test('an untouched form asks nothing', async () => {
    await openQuickAdd();

    await pressButtonAndWait('Cancel');

    expect(queryField('Title')).toBeNull();
    expect(queryButton('Discard')).toBeNull();
  });

  test.each(CLOSE_METHODS)('a touched form by %s asks first', async (_name, closeSheet) => {
    await openQuickAdd();
    await typeText('Notes', 'Tan belt');

    await closeSheet();

    expect(screen.getByText('Discard this look?')).toBeOnTheScreen();
  });

  testOn('android', 'a touched form by Back asks first', async () => {
    await openQuickAdd();
    await pressButton('Evening');

    await pressAndroidBack();

    expect(screen.getByText('Discard this look?')).toBeOnTheScreen();
  });

  test('is not requested by a short drag', async () => {
    await openQuickAdd();

    await dragSheetDown('Hang a new look', 30);
    await waitForTransition();

    expect(getField('Title')).toBeOnTheScreen();
  });

  test('with Keep editing keeps the draft', async () => {
    await openQuickAdd();
    await typeText('Title', 'Jeans');
    await pressButton('Cancel');

    await pressButtonAndWait('Keep editing');

    expect(getField('Title')).toHaveDisplayValue('Jeans');
  });

  test('with Discard saves nothing', async () => {
    const { repository } = await openQuickAdd();
    await typeText('Title', 'Jeans');
    await pressButton('Cancel');

    await pressButtonAndWait('Discard');

    expect(queryField('Title')).toBeNull();
    expect(repository.outfits).toEqual([]);
  });
});

describe('the toast', () => {
  test('has no View action for an outfit on the rail', async () => {
    await renderApp();

    await addOutfit({ title: 'Jeans' });

    expect(queryButton('View')).toBeNull();
  });

  test('has a View action for a sixth upcoming outfit', async () => {
    await renderApp({ outfits: Array.from({ length: 5 }, () => buildOutfit()) });

    await addOutfit({ title: 'Jeans' });

    expect(getButton('View')).toBeOnTheScreen();
  });

  test('opens the editor of an outfit that is not on the rail', async () => {
    await renderApp();
    await addOutfit({ title: 'Jeans', date: '2027-01-08' });

    await pressButtonAndWait('View');

    expect(getField('Title')).toHaveDisplayValue('Jeans');
  });
});
