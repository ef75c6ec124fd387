import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's last visible size, and the `onLayout` handler that measures it. */
export function useLayoutSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialSize.width);
  const [height, setHeight] = useState(initialSize.height);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden view reports a width of 0.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return [{ width, height }, handleLayout];
}
