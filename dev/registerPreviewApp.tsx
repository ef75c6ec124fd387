import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { App } from '@/App';
import type { Services } from '@/services/Services';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createPreviewRepositoryOpener } from './previewRepository';
import { STAND_IN_SERVICES } from './standInServices';

export function registerPreviewApp(parameters: URLSearchParams): void {
  const services: Services = {
    openRepository: createPreviewRepositoryOpener(parameters),
    createId: randomUUID,
    ...STAND_IN_SERVICES,
  };
  // A browser cannot direct a screen reader's focus.
  registerRootComponent(() => (
    <App services={services} DatePicker={BrowserDatePicker} focusView={() => undefined} />
  ));
}
