import { screen } from '@testing-library/react-native';

import {
  addOutfit,
  advanceTime,
  blurField,
  buildOutfit,
  buildWornOutfit,
  getButton,
  getField,
  getOutfitButton,
  getOutfitLabels,
  getOutfitTitles,
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonAndWait,
  pressOutfit,
  queryButton,
  queryField,
  renderAllTab,
  renderApp,
  SAVE_ERROR,
  testOn,
  typeText,
  waitForTransition,
} from '../support';

const TWO_OUTFITS = [buildOutfit(), buildOutfit({ title: 'Jeans', occasion: 'Casual' })];

test('an expanded row saves when another row opens', async () => {
  const { repository } = await renderAllTab(TWO_OUTFITS);
  await pressOutfit('Blue blazer');
  await typeText('Notes', 'Tan belt');

  await pressOutfit('Jeans');

  expect(repository.outfits).toMatchObject([{ notes: 'Tan belt' }, { notes: null }]);
});

test('an expanded row does not pass its draft to the next row', async () => {
  await renderAllTab(TWO_OUTFITS);
  await pressOutfit('Blue blazer');
  await typeText('Notes', 'a'.repeat(501));

  await pressOutfit('Jeans');

  expect(getField('Title')).toHaveDisplayValue('Jeans');
  expect(getField('Notes')).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an expanded row saves on a tab change', async () => {
  await renderAllTab([buildOutfit()]);
  await pressOutfit('Blue blazer');
  await typeText('Title', 'Navy blazer');

  await openTab('Rack');

  expect(getOutfitTitles()).toEqual(['Navy blazer']);
});

test.each([
  ['a tab change', () => openTab('Rack')],
  ['opening another row', () => pressOutfit('Jeans')],
])('an expanded row refuses %s when its draft cannot be saved', async (_name, leaveEditor) => {
  const { repository } = await renderAllTab(TWO_OUTFITS);
  await pressOutfit('Blue blazer');
  await typeText('Title', 'Navy blazer');
  repository.failNextWrite();

  await leaveEditor();

  expect(getField('Title')).toHaveDisplayValue('Navy blazer');
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
});

test('an expanded row shows the stored values when tapped before the list has reloaded', async () => {
  const { repository } = await renderAllTab([buildOutfit()]);
  await openTab('Rack');
  await pressOutfit('Blue blazer');
  await typeText('Notes', 'Tan belt');
  await pressButtonAndWait('Close');
  repository.delayListReads(400);
  await openTab('All');

  await pressOutfit('Blue blazer');

  expect(getField('Notes')).toHaveDisplayValue('Tan belt');
});

test('an expanded row dismisses the View action, which would open a second editor', async () => {
  await renderAllTab([]);
  await addOutfit({ title: 'Jeans', date: '2027-01-08' });

  await pressOutfit('Jeans');

  expect(queryButton('View')).toBeNull();
});

test('an expanded row hides the floating button', async () => {
  await renderAllTab([buildOutfit()]);

  await pressOutfit('Blue blazer');

  expect(queryButton('Add outfit')).toBeNull();
});

test('an expanded row gives the floating button back when an Undo removes it', async () => {
  await renderApp({ outfits: [buildWornOutfit(), buildOutfit({ title: 'Jeans' })] });
  await openTab('Worn');
  await pressOutfit('Blue blazer');
  await pressButtonAndWait('Unmark worn');
  await openTab('All');
  await pressOutfit('Blue blazer');

  await pressButton('Undo');

  expect(getButton('Add outfit')).toBeOnTheScreen();
});

test('an expanded row stays listed when it stops matching the search', async () => {
  await renderAllTab(TWO_OUTFITS);
  await typeText('Search', 'blazer');
  await pressOutfit('Blue blazer');

  await typeText('Title', 'Navy jacket');
  await blurField('Title');

  expect(getOutfitLabels()).toEqual(['Navy jacket, Work, editing']);
});

test('an expanded row stays open when its date moves it', async () => {
  await renderAllTab(TWO_OUTFITS);
  await pressOutfit('Blue blazer');

  await pressButtonAndWait('Tomorrow');

  expect(getField('Title')).toHaveDisplayValue('Blue blazer');
});

test('an expanded row renders no other row on a keystroke', async () => {
  await renderAllTab(TWO_OUTFITS);
  await pressOutfit('Blue blazer');
  await advanceTime(1_000);
  const initialProps = getOutfitButton('Jeans').props;

  await typeText('Title', 'Blue blazers');

  expect(getOutfitButton('Jeans').props).toBe(initialProps);
});

testOn('android', 'an expanded row collapses on Back', async () => {
  await renderAllTab([buildOutfit()]);
  await pressOutfit('Blue blazer');

  await pressAndroidBack();
  await waitForTransition();

  expect(screen.getByText('All looks')).toBeOnTheScreen();
  expect(queryField('Title')).toBeNull();
});

test.each([
  ['edited', () => pressButton('Evening'), { occasion: 'Evening' }],
  ['marked worn', () => pressButton('Mark worn'), { status: 'worn' }],
  ['deleted', () => pressButton('Delete'), { deletedAt: expect.any(Number) }],
])(
  'an outfit older than the date window can be %s',
  async (_name, performAction, expectedFields) => {
    const { repository } = await renderAllTab([buildOutfit({ plannedDate: '2024-06-01' })]);
    await pressOutfit('Blue blazer');

    await performAction();

    expect(repository.outfits).toMatchObject([{ plannedDate: '2024-06-01', ...expectedFields }]);
  },
);
