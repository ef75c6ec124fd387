import { Canvas } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bounds } from './paths';
import { Placement } from './Placement';

interface ArtworkCanvasProps {
  /** The drawn region in the parent's coordinates, which `children` use too. It may overflow. */
  bounds: Bounds;
  children: ReactNode;
}

/** A decorative Skia canvas. Touches and screen readers pass through it. */
export function ArtworkCanvas({ bounds, children }: ArtworkCanvasProps): ReactElement {
  const { x, y, width, height } = bounds;
  return (
    <View aria-hidden style={[styles.container, { left: x, top: y }]}>
      <Canvas style={{ width, height }}>
        <Placement x={-x} y={-y}>
          {children}
        </Placement>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
});
