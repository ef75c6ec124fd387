import { screen } from '@testing-library/react-native';

import { addOutfit, advanceTime, blurField, buildOutfit, buildWornOutfit, deleteRow, getButton, getField, getOutfitButton, getOutfitButtons, getOutfitLabels, getOutfitTitles, openTab, pressAndroidBack, pressButton, pressButtonAndWait, pressOutfit, queryButton, queryField, renderApp, SAVE_ERROR, swipeRowLeft, testOn, TODAY, TOMORROW, typeText, waitForTransition } from '../support';

async function openAll(outfits, options = {}) {
  const app = await renderApp({ outfits, ...options });
  await openTab('All');
  return app;
}

const TWO_OUTFITS = [buildOutfit(), buildOutfit({ title: 'Jeans', occasion: 'Casual' })];

test('rows sort by date, then by creation time', async () => {
  await openAll([
    buildOutfit({ title: 'Third', plannedDate: TOMORROW }),
    buildOutfit({ title: 'Second', createdAt: 2_000 }),
    buildOutfit({ title: 'First', createdAt: 1_000 }),
  ]);

  expect(getOutfitTitles()).toEqual(['First', 'Second', 'Third']);
});

test.each([
  ['2027-01-08', 'Fri 8 JanOverdue'],
  [TODAY, 'TodayThu 14 Jan'],
  ['2027-01-16', 'Sat 16 Jan'],
  ['2028-01-03', 'Mon 3 Jan 2028'],
])('the header for %s reads "%s"', async (plannedDate, expectedText) => {
  await openAll([buildOutfit({ plannedDate })]);

  expect(screen.getAllByRole('heading').at(-1)).toHaveTextContent(expectedText);
});

test('worn outfits are not listed', async () => {
  await openAll([buildOutfit(), buildWornOutfit({ title: 'Jeans' })]);

  expect(getOutfitTitles()).toEqual(['Blue blazer']);
});

test('a search without matches names the query', async () => {
  await openAll(TWO_OUTFITS);

  await typeText('Search', ' tuxedo ');

  expect(screen.getByText("No looks match 'tuxedo'")).toBeOnTheScreen();
});

test('Clear shows every row again', async () => {
  await openAll(TWO_OUTFITS);
  await typeText('Search', 'tuxedo');

  await pressButton('Clear');

  expect(getOutfitTitles()).toEqual(['Blue blazer', 'Jeans']);
});

test('deleting the last outfit clears the search', async () => {
  await openAll([buildOutfit()]);
  await typeText('Search', 'blazer');
  await deleteRow('Blue blazer');

  await addOutfit({ title: 'Jeans' });

  expect(getOutfitTitles()).toEqual(['Jeans']);
});

test('fewer than 40 of 5,000 rows are mounted', async () => {
  await openAll(Array.from({ length: 5_000 }, () => buildOutfit()));

  expect(screen.getByText('5,000 looks waiting')).toBeOnTheScreen();
  expect(getOutfitButtons().length).toBeGreaterThan(0);
  expect(getOutfitButtons().length).toBeLessThan(40);
});

describe('an expanded row', () => {
  test('saves when another row opens', async () => {
    const { repository } = await openAll(TWO_OUTFITS);
    await pressOutfit('Blue blazer');
    await typeText('Notes', 'Tan belt');

    await pressOutfit('Jeans');

    expect(repository.outfits).toMatchObject([{ notes: 'Tan belt' }, { notes: null }]);
  });

  test('does not pass its draft to the next row', async () => {
    await openAll(TWO_OUTFITS);
    await pressOutfit('Blue blazer');
    await typeText('Notes', 'a'.repeat(501));

    await pressOutfit('Jeans');

    expect(getField('Title')).toHaveDisplayValue('Jeans');
    expect(getField('Notes')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('saves on a tab change', async () => {
    await openAll([buildOutfit()]);
    await pressOutfit('Blue blazer');
    await typeText('Title', 'Navy blazer');

    await openTab('Rack');

    expect(getOutfitTitles()).toEqual(['Navy blazer']);
  });

  test.each([
    ['a tab change', () => openTab('Rack')],
    ['opening another row', () => pressOutfit('Jeans')],
  ])('refuses %s when its draft cannot be saved', async (_name, leaveEditor) => {
    const { repository } = await openAll(TWO_OUTFITS);
    await pressOutfit('Blue blazer');
    await typeText('Title', 'Navy blazer');
    repository.failNextWrite();

    await leaveEditor();

    expect(getField('Title')).toHaveDisplayValue('Navy blazer');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  });

  test('shows the stored values when tapped before the list has reloaded', async () => {
    const { repository } = await openAll([buildOutfit()]);
    await openTab('Rack');
    await pressOutfit('Blue blazer');
    await typeText('Notes', 'Tan belt');
    await pressButtonAndWait('Close');
    repository.delayListReads(400);
    await openTab('All');

    await pressOutfit('Blue blazer');

    expect(getField('Notes')).toHaveDisplayValue('Tan belt');
  });

  test('dismisses the View action, which would open a second editor', async () => {
    await openAll([]);
    await addOutfit({ title: 'Jeans', date: '2027-01-08' });

    await pressOutfit('Jeans');

    expect(queryButton('View')).toBeNull();
  });

  test('hides the floating button', async () => {
    await openAll([buildOutfit()]);

    await pressOutfit('Blue blazer');

    expect(queryButton('Add outfit')).toBeNull();
  });

  test('gives the floating button back when an Undo removes it', async () => {
    await renderApp({ outfits: [buildWornOutfit(), buildOutfit({ title: 'Jeans' })] });
    await openTab('Worn');
    await pressOutfit('Blue blazer');
    await pressButtonAndWait('Unmark worn');
    await openTab('All');
    await pressOutfit('Blue blazer');

    await pressButton('Undo');

    expect(getButton('Add outfit')).toBeOnTheScreen();
  });

  test('stays listed when it stops matching the search', async () => {
    await openAll(TWO_OUTFITS);
    await typeText('Search', 'blazer');
    await pressOutfit('Blue blazer');

    await typeText('Title', 'Navy jacket');
    await blurField('Title');

    expect(getOutfitLabels()).toEqual(['Navy jacket, Work, editing']);
  });

  test('stays open when its date moves it', async () => {
    await openAll(TWO_OUTFITS);
    await pressOutfit('Blue blazer');

    await pressButtonAndWait('Tomorrow');

    expect(getField('Title')).toHaveDisplayValue('Blue blazer');
  });

  test('renders no other row on a keystroke', async () => {
    await openAll(TWO_OUTFITS);
    await pressOutfit('Blue blazer');
    await advanceTime(1_000);
    const initialProps = getOutfitButton('Jeans').props;

    await typeText('Title', 'Blue blazers');

    expect(getOutfitButton('Jeans').props).toBe(initialProps);
  });

  testOn('android', 'collapses on Back', async () => {
    await openAll([buildOutfit()]);
    await pressOutfit('Blue blazer');

    await pressAndroidBack();
    await waitForTransition();

    expect(screen.getByText('All looks')).toBeOnTheScreen();
    expect(queryField('Title')).toBeNull();
  });
});

test.each([
  ['edited', () => pressButton('Evening'), { occasion: 'Evening' }],
  ['marked worn', () => pressButton('Mark worn'), { status: 'worn' }],
  ['deleted', () => pressButton('Delete'), { deletedAt: expect.any(Number) }],
])(
  'an outfit older than the date window can be %s',
  async (_name, performAction, expectedFields) => {
    const { repository } = await openAll([buildOutfit({ plannedDate: '2024-06-01' })]);
    await pressOutfit('Blue blazer');

    await performAction();

    expect(repository.outfits).toMatchObject([{ plannedDate: '2024-06-01', ...expectedFields }]);
  },
);

test("a recycled row does not show another outfit's Delete button", async () => {
  await openAll(TWO_OUTFITS);
  await swipeRowLeft('Blue blazer');
  expect(getButton('Delete')).toBeOnTheScreen();

  await typeText('Search', 'jeans');

  expect(getOutfitTitles()).toEqual(['Jeans']);
  expect(queryButton('Delete')).toBeNull();
});
