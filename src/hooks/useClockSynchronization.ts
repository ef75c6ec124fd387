import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from './useStores';

/** Recomputes today at midnight and on foreground. Timers do not run in the background. */
export function useClockSynchronization(): void {
  const { clock, queryStore, snackbarStore } = useStores();

  useEffect(() => {
    let midnightTimer = setTimeout(synchronizeClock, clock.getMillisecondsUntilTomorrow());

    function synchronizeClock(): void {
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(synchronizeClock, clock.getMillisecondsUntilTomorrow());
      snackbarStore.getState().synchronizeTimers();
      void queryStore.getState().refreshRack();
    }

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') synchronizeClock();
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock, queryStore, snackbarStore]);
}
