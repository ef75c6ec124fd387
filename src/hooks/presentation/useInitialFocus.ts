import { createContext, use, useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { SHEET_DURATION_MS } from '@/constants/durations';

export type FocusView = (view: View) => void;

export const FocusViewContext = createContext<FocusView | null>(null);

/** Moves screen-reader focus to the returned ref's view once its modal has appeared. */
export function useInitialFocus(): RefObject<View | null> {
  const focusView = use(FocusViewContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) focusView?.(viewRef.current);
    }, SHEET_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusView]);
  return viewRef;
}
