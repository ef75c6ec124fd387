import { Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';

import { convertDegreesToRadians } from './paths';

interface PlacementProps {
  x?: number;
  y?: number;
  /** Clockwise degrees. */
  angle?: number;
  scale?: number;
  children: ReactNode;
}

/** Moves the origin of `children` to (`x`, `y`), and rotates and scales them about it. */
export function Placement(props: PlacementProps): ReactElement {
  const { x = 0, y = 0, angle = 0, scale = 1, children } = props;
  const rotate = convertDegreesToRadians(angle);
  return (
    <Group transform={[{ translateX: x }, { translateY: y }, { rotate }, { scale }]}>
      {children}
    </Group>
  );
}
