import { ColorMatrix, FractalNoise, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { Bounds } from './paths';

interface NoiseTextureProps {
  bounds: Bounds;
  /** A `#RRGGBB` color. */
  color: string;
  /** Cycles per point. Unequal values stretch the noise into grain or threads. */
  frequency: [x: number, y: number];
  /** Alpha per unit of noise above its midpoint. */
  gain: number;
  seed?: number;
}

/** Fills `bounds` with `color` at an alpha that follows fractal noise. */
export function NoiseTexture(props: NoiseTextureProps): ReactElement {
  const { bounds, color, frequency, gain, seed = 1 } = props;
  const colorRows = [1, 3, 5].flatMap((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return [0, 0, 0, 0, channel];
  });
  const alphaRow = [gain, 0, 0, 0, -0.46 * gain];
  return (
    <Rect rect={bounds}>
      <FractalNoise freqX={frequency[0]} freqY={frequency[1]} octaves={2} seed={seed} />
      <ColorMatrix matrix={[...colorRows, ...alphaRow]} />
    </Rect>
  );
}
