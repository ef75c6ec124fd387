import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playLightHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test('the haptic uses the API that needs no permission on this platform', async () => {
  await playLightHaptic();

  expect({ ios: impactAsync.mock.calls, android: performAndroidHapticsAsync.mock.calls }).toEqual(
    Platform.select({
      ios: { ios: [['light']], android: [] },
      android: { ios: [], android: [['context-click']] },
    }),
  );
});
