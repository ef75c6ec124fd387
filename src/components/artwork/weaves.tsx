import { LinearGradient, Path, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { PALETTE, VELVET_PILE } from '@/constants/materials';

import { NoiseTexture } from './NoiseTexture';
import { buildCirclePath, repeatSegment } from './paths';
import type { Bounds } from './paths';
import { Stroke } from './Stroke';

// Each weave draws light and shade over a base color, and may overrun `bounds`: clip it.

export interface WeaveProps {
  bounds: Bounds;
}

const { highlight, shade } = PALETTE;

export function DenimTwill({ bounds }: WeaveProps): ReactElement {
  const { x, y, width, height } = bounds;
  const run = height * 0.72;
  const wales = repeatSegment(x, x + width + run, 2.9, (top) => `M${top} ${y}l${-run} ${height}`);
  return (
    <>
      <Stroke path={wales} color={shade} width={1} opacity={0.2} offset={[1.4, 0]} />
      <Stroke path={wales} color={highlight} width={0.8} opacity={0.15} />
      <NoiseTexture bounds={bounds} color={highlight} frequency={[0.9, 0.06]} gain={0.42} />
      <NoiseTexture bounds={bounds} color={shade} frequency={[0.7, 0.9]} gain={0.6} seed={4} />
    </>
  );
}

export function PinstripeWool({ bounds }: WeaveProps): ReactElement {
  const { x, y, width, height } = bounds;
  const stripes = repeatSegment(x + 2.5, x + width, 9, (left) => `M${left} ${y}v${height}`);
  return (
    <>
      <NoiseTexture bounds={bounds} color={highlight} frequency={[1.1, 1.1]} gain={0.36} />
      <NoiseTexture bounds={bounds} color={shade} frequency={[0.5, 0.9]} gain={0.7} seed={5} />
      <Stroke
        path={stripes}
        color={highlight}
        width={0.7}
        opacity={0.3}
        dashIntervals={[1.5, 0.7]}
        cap="butt"
      />
    </>
  );
}

export function Velvet({ bounds }: WeaveProps): ReactElement {
  const { x, y, width } = bounds;
  return (
    <>
      <Rect rect={bounds}>
        <LinearGradient
          start={{ x, y }}
          end={{ x: x + width, y: y + width * 0.3 }}
          colors={VELVET_PILE.gradient}
        />
      </Rect>
      <NoiseTexture
        bounds={bounds}
        color={VELVET_PILE.highlight}
        frequency={[0.06, 0.035]}
        gain={0.2}
        seed={9}
      />
      <NoiseTexture bounds={bounds} color={shade} frequency={[0.05, 0.03]} gain={0.24} seed={3} />
      <NoiseTexture bounds={bounds} color={shade} frequency={[1.5, 1.5]} gain={0.45} />
      <NoiseTexture
        bounds={bounds}
        color={VELVET_PILE.highlight}
        frequency={[1.3, 1.3]}
        gain={0.3}
        seed={5}
      />
    </>
  );
}

export function SportsMesh({ bounds }: WeaveProps): ReactElement {
  const { x, y, width, height } = bounds;
  const holes = repeatSegment(y, y + height, 4.2, (top, rowIndex) =>
    repeatSegment(x + (rowIndex % 2) * 2.5, x + width, 5, (left) => buildCirclePath(left, top, 1)),
  );
  return (
    <>
      <NoiseTexture bounds={bounds} color={highlight} frequency={[1.4, 0.5]} gain={0.3} />
      <Path path={holes} color={highlight} opacity={0.16} transform={[{ translateY: 0.7 }]} />
      <Path path={holes} color={shade} opacity={0.42} />
    </>
  );
}

export function Felt({ bounds }: WeaveProps): ReactElement {
  return (
    <>
      <NoiseTexture bounds={bounds} color={shade} frequency={[0.12, 0.12]} gain={0.28} seed={6} />
      <NoiseTexture bounds={bounds} color={shade} frequency={[0.8, 0.8]} gain={0.55} seed={2} />
      <NoiseTexture bounds={bounds} color={highlight} frequency={[1.2, 1.2]} gain={0.26} />
    </>
  );
}

/** A plain weave with the uneven threads of linen. */
export function Linen({ bounds }: WeaveProps): ReactElement {
  const { x, y, width, height } = bounds;
  const threads =
    repeatSegment(x, x + width, 2, (left) => `M${left} ${y}v${height}`) +
    repeatSegment(y, y + height, 2, (top) => `M${x} ${top}h${width}`);
  return (
    <>
      <Stroke path={threads} color={PALETTE.castShadow} width={0.5} opacity={0.045} />
      <NoiseTexture bounds={bounds} color={PALETTE.castShadow} frequency={[0.05, 0.9]} gain={0.2} />
      <NoiseTexture bounds={bounds} color={highlight} frequency={[0.9, 0.05]} gain={0.8} seed={3} />
    </>
  );
}
