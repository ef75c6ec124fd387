import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Platform,
} from 'react-native';

import { setDeviceTimeZone } from './timeZone';

const SCREEN = { width: 390, height: 844, scale: 3 };
const TIMER_STEP_MS = 100;

const listeners = new Set();

function addListener(eventName, handler) {
  const listener = { eventName, handler };
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

async function emitEvent(eventName, value) {
  await act(async () => {
    for (const listener of [...listeners])
      if (listener.eventName === eventName) listener.handler(value);
  });
}

/** Resets the simulated phone: its clock, zone, text size and accessibility settings. */
export function resetDevice({ time, fontScale, isReduceMotionEnabled }) {
  jest.useFakeTimers({ now: new Date(time), doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  jest.clearAllMocks();
  setDeviceTimeZone('UTC');
  Dimensions.set({ window: { ...SCREEN, fontScale }, screen: { ...SCREEN, fontScale } });
  listeners.clear();
  AppState.addEventListener.mockImplementation(addListener);
  AccessibilityInfo.addEventListener.mockImplementation(addListener);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduceMotionEnabled);
  if (Platform.OS === 'android') jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
}

/** Advances in steps, so that timers which effects start along the way also run. */
export async function advanceTime(durationMs) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(TIMER_STEP_MS, remainingMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export function setAppState(state) {
  return emitEvent('change', state);
}

/** Moves the clock without running timers, as the phone does for a suspended app. */
export async function suspendUntil(time) {
  await setAppState('background');
  jest.setSystemTime(new Date(time));
  await setAppState('active');
  await advanceTime(0);
}

export function setSystemReduceMotion(isEnabled) {
  return emitEvent('reduceMotionChanged', isEnabled);
}

export async function hideKeyboard() {
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
}

/** `test`, registered on one platform only. */
export function testOn(platform, name, body) {
  if (Platform.OS === platform) test(name, body);
}
