import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildOutfit,
  buildWornOutfit,
  getButton,
  getOutfitLabels,
  getOutfitTitles,
  getWeekCounts,
  openTab,
  queryButton,
  renderApp,
  setAppState,
  setDeviceTimeZone,
  suspendUntil,
} from '../support';

test('a hanger shows 18 characters of a long title and announces all of it', async () => {
  await renderApp({ outfits: [buildOutfit({ title: 'Breton top and jeans' })] });

  expect(getButton('Breton top and jeans, Work, Today')).toHaveTextContent(/Breton top and jea…/);
});

test('the rail omits overdue and worn outfits', async () => {
  await renderApp({
    outfits: [
      buildOutfit({ title: 'Overdue', plannedDate: '2027-01-13' }),
      buildWornOutfit({ title: 'Worn' }),
      buildOutfit({ title: 'Upcoming' }),
    ],
  });

  expect(getOutfitTitles()).toEqual(['Upcoming']);
});

test('the empty rail points an arrow at the floating button', async () => {
  await renderApp();

  expect(screen.getByTestId('add-arrow', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['Rack', true],
  ['All', true],
  ['Worn', false],
])('the floating button on %s is shown: %s', async (tab, isExpected) => {
  await renderApp();

  await openTab(tab);

  expect(queryButton('Add outfit') !== null).toBe(isExpected);
});

describe('a day change', () => {
  const SUNDAY_NIGHT = '2027-01-17T23:59:58Z';
  const outfits = [
    buildOutfit({ title: 'Sunday', plannedDate: '2027-01-17' }),
    buildOutfit({ title: 'Monday', plannedDate: '2027-01-18' }),
    buildOutfit({ title: 'Tuesday', plannedDate: '2027-01-19' }),
  ];

  test('at midnight recomputes the rail', async () => {
    await renderApp({ outfits, time: SUNDAY_NIGHT });

    await advanceTime(2_000);

    expect(getOutfitLabels()).toEqual(['Monday, Work, Today', 'Tuesday, Work, Tomorrow']);
  });

  test('at midnight recomputes the week', async () => {
    await renderApp({ outfits, time: SUNDAY_NIGHT });
    expect(getWeekCounts().plannedCount).toBe(1);

    await advanceTime(2_000);

    expect(getWeekCounts().plannedCount).toBe(2);
  });

  test('in the background is applied on foreground', async () => {
    await renderApp({ outfits });

    await suspendUntil('2027-01-19T08:00:00Z');

    expect(getOutfitLabels()).toEqual(['Tuesday, Work, Today']);
  });

  test('is scheduled again after foreground', async () => {
    await renderApp({ outfits });
    await suspendUntil(SUNDAY_NIGHT);

    await advanceTime(2_000);

    expect(screen.getByText('Monday 18 January')).toBeOnTheScreen();
  });

  test.each([
    ['foreground', () => setAppState('active')],
    ['a tab change', () => openTab('All').then(() => openTab('Rack'))],
  ])('from a new time zone is applied on %s', async (_name, triggerCheck) => {
    await renderApp({ time: '2027-01-14T20:00:00Z' });
    setDeviceTimeZone('Asia/Tokyo');

    await triggerCheck();

    expect(screen.getByText('Friday 15 January')).toBeOnTheScreen();
  });
});
