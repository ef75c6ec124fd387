import { useRef } from 'react';

/** Returns a function that runs an action unless an earlier one is pending, so a double tap acts once. */
export function useExclusiveAction(): (action: () => Promise<unknown>) => Promise<void> {
  const isPendingRef = useRef(false);
  return async (action) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await action();
    } finally {
      isPendingRef.current = false;
    }
  };
}
