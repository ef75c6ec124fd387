import { Group, LinearGradient, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { OAK, PALETTE } from '@/constants/materials';

import { NoiseTexture } from './NoiseTexture';
import { buildRoundedRectPath } from './paths';
import type { Bounds } from './paths';
import { Stroke } from './Stroke';

export const POLE_RADIUS = 9;

/** A horizontal length of round oak that fills `bounds`. */
export function OakPole({ bounds }: { bounds: Bounds }): ReactElement {
  const { x, y, width, height } = bounds;
  return (
    <Group clip={buildRoundedRectPath(bounds, 1)}>
      <Rect rect={bounds}>
        <LinearGradient
          start={{ x, y }}
          end={{ x, y: y + height }}
          colors={OAK.gradient}
          positions={OAK.gradientPositions}
        />
      </Rect>
      <NoiseTexture
        bounds={bounds}
        color={OAK.grain}
        frequency={[0.009, 0.5]}
        gain={1.9}
        seed={7}
      />
      <NoiseTexture bounds={bounds} color={OAK.grain} frequency={[0.14, 1.7]} gain={0.9} seed={2} />
      <NoiseTexture bounds={bounds} color={OAK.grainLight} frequency={[0.02, 0.8]} gain={0.6} />
      <Stroke
        path={`M${x} ${y + height * 0.24}h${width}`}
        color={PALETTE.highlight}
        width={height * 0.1}
        opacity={0.36}
        blur={height * 0.05}
      />
    </Group>
  );
}
