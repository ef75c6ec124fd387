import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Calls `onInterrupt` when the keyboard hides or the app leaves the foreground. Neither fires blur. */
export function useEditingInterruption(onInterrupt: () => void): void {
  const handleInterrupt = useLatestCallback(onInterrupt);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', handleInterrupt),
      AppState.addEventListener('change', (state) => {
        if (state !== 'active') handleInterrupt();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [handleInterrupt]);
}
