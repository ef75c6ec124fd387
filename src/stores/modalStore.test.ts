import { SHEET_DURATION_MS } from '@/constants/durations';

import { createModalStore } from './modalStore';

const FIRST_SHEET = { type: 'quickAdd', plannedDate: '2027-01-14' };
const SECOND_SHEET = { type: 'settings' };

function openFirstSheet() {
  jest.useFakeTimers();
  const { getState } = createModalStore();
  getState().openSheet(FIRST_SHEET);
  return getState;
}

test('a sheet finishes closing before the next opens', () => {
  const getState = openFirstSheet();
  getState().closeSheet(FIRST_SHEET);
  getState().openSheet(SECOND_SHEET);
  expect(getState().sheet).toBe(FIRST_SHEET);

  jest.advanceTimersByTime(SHEET_DURATION_MS);

  expect(getState().sheet).toBe(SECOND_SHEET);
});

test('an open sheet is not replaced', () => {
  const getState = openFirstSheet();

  getState().openSheet(SECOND_SHEET);

  expect(getState().sheet).toBe(FIRST_SHEET);
});

test('closing another sheet leaves the current one open', () => {
  const getState = openFirstSheet();

  getState().closeSheet(SECOND_SHEET);

  expect(getState().isSheetClosing).toBe(false);
});
