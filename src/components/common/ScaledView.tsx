import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface ScaledViewProps {
  scale: number;
  /** The width on screen. The content is laid out at `width / scale`. */
  width: number;
  contentHeight: number;
  children: ReactNode;
}

/** Scales its content, and takes up only the scaled size. */
export function ScaledView({
  scale,
  width,
  contentHeight,
  children,
}: ScaledViewProps): ReactElement {
  return (
    <View style={{ height: contentHeight * scale, overflow: 'hidden' }}>
      <View
        style={{
          width: width / scale,
          height: contentHeight,
          transform: [{ scale }],
          transformOrigin: 'left top',
        }}
      >
        {children}
      </View>
    </View>
  );
}
