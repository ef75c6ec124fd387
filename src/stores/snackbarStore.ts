import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { SCREEN_READER_SNACKBAR_TIMEOUT_MS, SNACKBAR_TIMEOUT_MS } from '@/constants/durations';
import type { Services } from '@/services/Services';

/** Each channel shows one snackbar and channels stack, so a message never displaces an Undo. */
type SnackbarChannel = 'message' | 'wornStatus' | 'deletion';

interface SnackbarContent {
  text: string;
  icon: 'success' | 'error' | 'worn' | 'deleted';
  action?: { label: string; onPress: () => void };
  /** Not called if the snackbar is replaced or dismissed first. */
  onExpire?: () => void;
}

export interface Snackbar extends SnackbarContent {
  key: number;
  channel: SnackbarChannel;
  shownAt: number;
}

export interface SnackbarState {
  snackbars: Snackbar[];
  showSnackbar(channel: SnackbarChannel, content: SnackbarContent): void;
  dismissSnackbar(channel: SnackbarChannel): void;
  dismissAllSnackbars(): void;
  /** Restarts the timers from the clock. Timers do not run while the app is in the background. */
  synchronizeTimers(): void;
}

export function createSnackbarStore({
  clock,
  isScreenReaderEnabled,
}: Services): StoreApi<SnackbarState> {
  const timers = new Map<SnackbarChannel, ReturnType<typeof setTimeout>>();
  let nextKey = 0;

  return createStore<SnackbarState>((set, get) => {
    async function scheduleExpiry(snackbar: Snackbar): Promise<void> {
      const timeoutMs = (await isScreenReaderEnabled())
        ? SCREEN_READER_SNACKBAR_TIMEOUT_MS
        : SNACKBAR_TIMEOUT_MS;
      if (!get().snackbars.includes(snackbar)) return;
      const elapsedMs = Math.max(0, clock.getTimestamp() - snackbar.shownAt);
      clearTimeout(timers.get(snackbar.channel));
      const timer = setTimeout(
        () => {
          get().dismissSnackbar(snackbar.channel);
          snackbar.onExpire?.();
        },
        Math.max(0, timeoutMs - elapsedMs),
      );
      timers.set(snackbar.channel, timer);
    }

    return {
      snackbars: [],

      showSnackbar(channel, content) {
        get().dismissSnackbar(channel);
        const snackbar = { ...content, channel, key: nextKey++, shownAt: clock.getTimestamp() };
        set({ snackbars: [snackbar, ...get().snackbars] });
        void scheduleExpiry(snackbar);
      },

      dismissSnackbar(channel) {
        clearTimeout(timers.get(channel));
        set({ snackbars: get().snackbars.filter((snackbar) => snackbar.channel !== channel) });
      },

      dismissAllSnackbars() {
        for (const { channel } of get().snackbars) get().dismissSnackbar(channel);
      },

      synchronizeTimers() {
        for (const snackbar of get().snackbars) void scheduleExpiry(snackbar);
      },
    };
  });
}
