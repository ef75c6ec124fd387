import { screen } from '@testing-library/react-native';

import {
  dragSheetDown,
  getField,
  pressAndroidBack,
  pressButton,
  pressButtonAndWait,
  pressScrim,
  queryButton,
  queryField,
  renderQuickAdd,
  testOn,
  typeText,
  waitForTransition,
} from '../support';

describe('closing', () => {
  const CLOSE_METHODS = [
    ['Cancel', () => pressButton('Cancel')],
    ['the scrim', pressScrim],
    ['dragging down', () => dragSheetDown('Hang a new look')],
  ];

  test('an untouched form asks nothing', async () => {
    await renderQuickAdd();

    await pressButtonAndWait('Cancel');

    expect(queryField('Title')).toBeNull();
    expect(queryButton('Discard')).toBeNull();
  });

  test.each(CLOSE_METHODS)('a touched form by %s asks first', async (_name, closeSheet) => {
    await renderQuickAdd();
    await typeText('Notes', 'Tan belt');

    await closeSheet();

    expect(screen.getByText('Discard this look?')).toBeOnTheScreen();
  });

  testOn('android', 'a touched form by Back asks first', async () => {
    await renderQuickAdd();
    await pressButton('Evening');

    await pressAndroidBack();

    expect(screen.getByText('Discard this look?')).toBeOnTheScreen();
  });

  test('is not requested by a short drag', async () => {
    await renderQuickAdd();

    await dragSheetDown('Hang a new look', 30);
    await waitForTransition();

    expect(getField('Title')).toBeOnTheScreen();
  });

  test('with Keep editing keeps the draft', async () => {
    await renderQuickAdd();
    await typeText('Title', 'Jeans');
    await pressButton('Cancel');

    await pressButtonAndWait('Keep editing');

    expect(getField('Title')).toHaveDisplayValue('Jeans');
  });

  test('with Discard saves nothing', async () => {
    const { repository } = await renderQuickAdd();
    await typeText('Title', 'Jeans');
    await pressButton('Cancel');

    await pressButtonAndWait('Discard');

    expect(queryField('Title')).toBeNull();
    expect(repository.outfits).toEqual([]);
  });
});
