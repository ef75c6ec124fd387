import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';

import {
  addOutfit,
  advanceTime,
  buildOutfit,
  doublePressButton,
  getButton,
  getField,
  getOutfitTitles,
  pressButton,
  pressButtonAndWait,
  queryButton,
  queryField,
  renderApp,
  renderQuickAdd,
  testOn,
  TODAY,
  typeText,
  waitForTransition,
} from '../support';

test('an untouched form shows no error, and Save is disabled', async () => {
  await renderQuickAdd();

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getButton('Save')).toBeDisabled();
});

test('selecting an occasion first shows no title error', async () => {
  await renderQuickAdd();

  await pressButton('Evening');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a title alone saves a Casual outfit for today', async () => {
  const { repository } = await renderQuickAdd();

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
  const { repository } = await renderQuickAdd();
  await typeText('Title', 'Jeans');

  await doublePressButton('Save');
  await waitForTransition();

  expect(repository.outfits).toHaveLength(1);
});

test.each([
  ['Title', 61, 'Keep the title to 60 characters'],
  ['Notes', 501, 'Keep notes to 500 characters'],
])('%s of %i characters stays whole and disables Save', async (label, length, expectedError) => {
  await renderQuickAdd();
  await typeText('Title', 'Jeans');

  await typeText(label, 'a'.repeat(length));

  expect(getField(label)).toHaveDisplayValue('a'.repeat(length));
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(getButton('Save')).toBeDisabled();
});

test('the notes counter appears after 400 characters', async () => {
  await renderQuickAdd();
  await typeText('Notes', '👩‍👩‍👧'.repeat(400));
  expect(screen.queryByText(/\/500/)).toBeNull();

  await typeText('Notes', '👩‍👩‍👧'.repeat(401));

  expect(screen.getByText('401/500')).toBeOnTheScreen();
});

describe('the date', () => {
  test('is set by the Tomorrow chip', async () => {
    await renderQuickAdd();

    await pressButton('Tomorrow');

    expect(getButton('Tomorrow')).toBeSelected();
    expect(getButton('Choose date, Fri 15 Jan')).toBeOnTheScreen();
  });

  test('stays the same over midnight', async () => {
    const { repository } = await renderQuickAdd({ time: `${TODAY}T23:59:59Z` });
    await typeText('Title', 'Jeans');

    await advanceTime(2_000);
    await pressButton('Save');

    expect(repository.outfits).toMatchObject([{ plannedDate: TODAY }]);
  });

  testOn('ios', 'is limited to 365 days either way in the iOS picker', async () => {
    await renderQuickAdd();

    await pressButton(/^Choose date/);

    expect(screen.getByTestId('ios-date-picker').props).toMatchObject({
      minimumDate: new Date(2026, 0, 14, 12).getTime(),
      maximumDate: new Date(2028, 0, 14, 12).getTime(),
    });
  });

  testOn('android', 'is limited to 365 days either way in the Android picker', async () => {
    await renderQuickAdd();

    await pressButton(/^Choose date/);

    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      minimumDate: new Date(2026, 0, 14, 12),
      maximumDate: new Date(2028, 0, 14, 12),
      firstDayOfWeek: 1,
    });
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
