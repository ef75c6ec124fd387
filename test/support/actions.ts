import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { HANGER_LIFT_DURATION_MS, PIN_DURATION_MS, SHEET_DURATION_MS } from '@/constants/durations';

import { advanceTime } from './device';
import { getButton, getField, getOutfitButton } from './queries';

/** Fires an event, then lets the writes and renders that it starts complete. No time passes. */
export async function dispatchEvent(element, eventName, ...eventData) {
  await act(async () => {
    fireEvent(element, eventName, ...eventData);
  });
  await advanceTime(0);
}

export function pressButton(name) {
  return dispatchEvent(getButton(name), 'press');
}

/** Presses twice before the first press has had any asynchronous effect. */
export async function doublePressButton(name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function waitForTransition() {
  return advanceTime(SHEET_DURATION_MS);
}

export function waitForPinAnimation() {
  return advanceTime(PIN_DURATION_MS + HANGER_LIFT_DURATION_MS);
}

export async function pressButtonAndWait(name) {
  await pressButton(name);
  await waitForTransition();
}

export function typeText(label, text) {
  return dispatchEvent(getField(label), 'changeText', text);
}

export function blurField(label) {
  return dispatchEvent(getField(label), 'blur');
}

export async function openTab(name) {
  // The tab bar's items are buttons on iOS and tabs on Android.
  await dispatchEvent(screen.getByRole(/button|tab/, { name }), 'press');
  await waitForTransition();
}

/** Taps a hanger or a row. */
export async function pressOutfit(title) {
  await dispatchEvent(getOutfitButton(title), 'press');
  await waitForTransition();
}

export function performAccessibilityAction(element, label) {
  const { name } = element.props.accessibilityActions.find((action) => action.label === label);
  return dispatchEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

/** Runs the nearest gesture with `handlerName` that encloses `element`. */
async function performGesture(element, handlerName, event = {}) {
  let ancestor = element;
  while (ancestor.type !== GestureDetector || ancestor.props.gesture.handlerName !== handlerName) {
    ancestor = ancestor.parent;
  }
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
  await act(async () => {
    fireGestureHandler(
      ancestor.props.gesture,
      states.map((state) => ({ ...event, state })),
    );
  });
  await advanceTime(0);
}

export function longPressHanger(title) {
  return performGesture(getOutfitButton(title), 'LongPressGestureHandler');
}

export function swipeRowLeft(title) {
  return performGesture(getOutfitButton(title), 'PanGestureHandler', {
    translationX: -150,
    velocityX: -900,
  });
}

export function dragSheetDown(heading, translationY = 200) {
  return performGesture(screen.getByRole('heading', { name: heading }), 'PanGestureHandler', {
    translationY,
    velocityY: 0,
  });
}

export function pressScrim() {
  return dispatchEvent(screen.getByTestId('sheet-scrim', { includeHiddenElements: true }), 'press');
}

/** Selects `date` in the platform's own picker. */
export async function pickDate(date) {
  await pressButton(/^Choose date/);
  const nativeDate = new Date(`${date}T12:00:00`);
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, nativeDate));
    await advanceTime(0);
    return;
  }
  const nativeEvent = { timestamp: nativeDate.getTime() };
  await dispatchEvent(screen.getByTestId('ios-date-picker'), 'change', { nativeEvent });
  await pressButton('Done');
}

export async function addOutfit({ title, occasion = 'Casual', date = undefined }) {
  await pressButton('Add outfit');
  await typeText('Title', title);
  await pressButton(occasion);
  if (date) await pickDate(date);
  await pressButtonAndWait('Save');
}

export async function deleteRow(title) {
  await performAccessibilityAction(getOutfitButton(title), 'Delete');
}

export async function deleteAllData(confirmationText = 'DELETE') {
  await pressButton('Settings');
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', confirmationText);
  await pressButton('Delete all');
}
