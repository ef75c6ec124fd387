import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { NativeDatePicker } from '@/components/date-picker/NativeDatePicker';
import { systemClock } from '@/services/clock';

import { openTab, pressButtonAndWait } from './actions';
import { TODAY } from './builders';
import { advanceTime, resetDevice } from './device';
import { InMemoryRepository } from './InMemoryRepository';

/** Renders the whole app on a simulated phone, and resolves once it has started. */
export async function renderApp({
  outfits = [],
  repository = new InMemoryRepository(outfits),
  openRepository = () => repository.openRepository(),
  time = `${TODAY}T09:00:00Z`,
  fontScale = 1,
  isReduceMotionEnabled = false,
  isScreenReaderEnabled = false,
  DatePicker = NativeDatePicker,
} = {}) {
  resetDevice({ time, fontScale, isReduceMotionEnabled });
  const focusView = jest.fn();
  const services = {
    openRepository,
    clock: systemClock,
    createId: randomUUID,
    playHaptic: jest.fn(async () => undefined),
    isScreenReaderEnabled: async () => isScreenReaderEnabled,
  };

  async function startApp() {
    render(<App services={services} DatePicker={DatePicker} focusView={focusView} />);
    await advanceTime(0);
  }

  /** Force-quits the app, which drops its timers, and starts it again. */
  async function restartApp() {
    screen.unmount();
    const timestamp = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(timestamp);
    await startApp();
  }

  await startApp();
  return { repository, playHaptic: services.playHaptic, focusView, restartApp };
}

export async function renderAllTab(outfits) {
  const app = await renderApp({ outfits });
  await openTab('All');
  return app;
}

export async function renderQuickAdd(options = {}) {
  const app = await renderApp(options);
  await pressButtonAndWait('Add outfit');
  return app;
}
