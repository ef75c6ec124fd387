import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { App } from '@/App';
import type { AppProps } from '@/App';
import { NativeDatePicker } from '@/components/date-picker/NativeDatePicker';
import { systemClock } from '@/services/clock';
import { playLightHaptic } from '@/services/haptics';
import { DATABASE_NAME, openSqliteRepository } from '@/services/sqliteOutfitRepository';

const appProps: AppProps = {
  services: {
    openRepository: async () => openSqliteRepository(await openDatabaseAsync(DATABASE_NAME)),
    clock: systemClock,
    createId: randomUUID,
    playHaptic: playLightHaptic,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  },
  DatePicker: NativeDatePicker,
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, appProps));
