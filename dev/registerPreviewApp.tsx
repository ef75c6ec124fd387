import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { App } from '@/App';
import { systemClock } from '@/services/clock';
import type { Services } from '@/services/Services';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createPreviewRepositoryOpener } from './previewRepository';

export function registerPreviewApp(parameters: URLSearchParams): void {
  const services: Services = {
    openRepository: createPreviewRepositoryOpener(parameters),
    clock: systemClock,
    createId: randomUUID,
    // A browser has no haptics, and can neither detect nor direct a screen reader.
    playHaptic: async () => undefined,
    isScreenReaderEnabled: async () => false,
  };
  registerRootComponent(() => (
    <App services={services} DatePicker={BrowserDatePicker} focusView={() => undefined} />
  ));
}
