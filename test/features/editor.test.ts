import { screen } from '@testing-library/react-native';

import {
  blurField,
  buildOutfit,
  doublePressButton,
  getButton,
  getField,
  getOutfitLabels,
  getOutfitTitles,
  hideKeyboard,
  openTab,
  pressButton,
  pressButtonAndWait,
  pressOutfit,
  queryField,
  renderApp,
  SAVE_ERROR,
  setAppState,
  TOMORROW,
  typeText,
  waitForPinAnimation,
} from '../support';

const EDITORS = [
  { tab: 'Rack', closeEditor: () => pressButtonAndWait('Close') },
  { tab: 'All', closeEditor: () => pressButtonAndWait(/editing$/) },
];

describe.each(EDITORS)('the editor on $tab', ({ tab, closeEditor }) => {
  async function openEditor(options = {}) {
    const app = await renderApp({ outfits: [buildOutfit({ notes: 'Tan belt' })], ...options });
    await openTab(tab);
    await pressOutfit('Blue blazer');
    return app;
  }

  test('is prefilled', async () => {
    await openEditor();

    expect(getField('Title')).toHaveDisplayValue('Blue blazer');
    expect(getField('Notes')).toHaveDisplayValue('Tan belt');
    expect(getButton('Work')).toBeSelected();
    expect(getButton('Today')).toBeSelected();
  });

  test.each([
    ['blur', () => blurField('Title')],
    ['keyboard hide', hideKeyboard],
    ['backgrounding', () => setAppState('background')],
    ['close', closeEditor],
    ['Mark worn', () => pressButton('Mark worn')],
    ['Delete', () => pressButton('Delete')],
  ])('saves typed text on %s', async (_name, triggerSave) => {
    const { repository } = await openEditor();
    await typeText('Title', 'Navy blazer');
    expect(repository.outfits).toMatchObject([{ title: 'Blue blazer' }]);

    await triggerSave();

    expect(repository.outfits).toMatchObject([{ title: 'Navy blazer' }]);
  });

  test.each([
    ['Evening', { occasion: 'Evening' }],
    ['Tomorrow', { plannedDate: TOMORROW }],
  ])('saves the %s chip on change', async (label, expectedFields) => {
    const { repository } = await openEditor();

    await pressButton(label);

    expect(repository.outfits).toMatchObject([{ ...expectedFields, updatedAt: Date.now() }]);
  });

  test('writes nothing for unchanged values', async () => {
    const { repository } = await openEditor();
    const initialWriteCount = repository.writeCount;

    await typeText('Title', ' Blue blazer ');
    await pressButton('Work');
    await closeEditor();

    expect(repository.writeCount).toBe(initialWriteCount);
  });

  test('reverts an invalid field on close, with a hint', async () => {
    await openEditor();
    await typeText('Title', '');

    await closeEditor();

    expect(screen.getByText('Title changed back. Give this look a title.')).toBeOnTheScreen();
    expect(getOutfitTitles()).toEqual(['Blue blazer']);
  });

  test('saves a valid field beside an invalid one', async () => {
    const { repository } = await openEditor();
    await typeText('Title', '');
    await typeText('Notes', 'Brogues');

    await closeEditor();

    expect(repository.outfits).toMatchObject([{ notes: 'Brogues' }]);
  });

  test('stops Delete when the draft cannot be saved', async () => {
    const { repository } = await openEditor();
    await typeText('Notes', 'Brogues');
    repository.failNextWrite();

    await pressButtonAndWait('Delete');

    expect(getField('Notes')).toHaveDisplayValue('Brogues');
    expect(repository.outfits).toMatchObject([{ deletedAt: null }]);
  });

  test('stops Mark worn at an invalid field', async () => {
    const { repository } = await openEditor();
    await typeText('Title', '');

    await pressButton('Mark worn');

    expect(repository.outfits).toMatchObject([{ status: 'planned' }]);
    expect(screen.getByRole('alert')).toHaveTextContent('Give this look a title');
  });

  test('stops Mark worn when the draft cannot be saved', async () => {
    const { repository } = await openEditor();
    await typeText('Title', 'Navy blazer');
    repository.failNextWrite();

    await pressButton('Mark worn');

    expect(repository.outfits).toMatchObject([{ status: 'planned' }]);
  });

  test('writes once for a double tap on Mark worn', async () => {
    const { repository } = await openEditor();
    const initialWriteCount = repository.writeCount;

    await doublePressButton('Mark worn');
    await waitForPinAnimation();

    expect(repository.writeCount).toBe(initialWriteCount + 1);
  });

  test('closes after the pin animation', async () => {
    await openEditor();

    await pressButton('Mark worn');
    await waitForPinAnimation();

    expect(queryField('Title')).toBeNull();
  });

  test('deletes with Undo', async () => {
    await openEditor();
    await pressButtonAndWait('Delete');
    expect(getOutfitTitles()).toEqual([]);

    await pressButton('Undo');

    expect(getOutfitTitles()).toEqual(['Blue blazer']);
  });

  describe('when writes fail', () => {
    async function failFirstClose() {
      const { repository } = await openEditor();
      await typeText('Title', 'Navy blazer');
      repository.areWritesFailing = true;
      await closeEditor();
      return repository;
    }

    test('stays open with its text', async () => {
      await failFirstClose();

      expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
      expect(getField('Title')).toHaveDisplayValue('Navy blazer');
    });

    test('offers to discard on the next close', async () => {
      await failFirstClose();

      await closeEditor();
      await pressButtonAndWait('Discard');

      expect(getOutfitLabels()).toEqual(['Blue blazer, Work, Today']);
    });

    test('saves on the next close once writes succeed', async () => {
      const repository = await failFirstClose();
      repository.areWritesFailing = false;

      await closeEditor();

      expect(getOutfitLabels()).toEqual(['Navy blazer, Work, Today']);
    });
  });
});
