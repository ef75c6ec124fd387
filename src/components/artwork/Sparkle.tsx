import { Circle, Path, RadialGradient } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { SPARKLE } from '@/constants/materials';

import { Placement } from './Placement';
import { Stroke } from './Stroke';

const FOUR_POINT_STAR = 'M0-10Q1.1-1.1 10 0Q1.1 1.1 0 10Q-1.1 1.1-10 0Q-1.1-1.1 0-10Z';

export function Glow({ radius }: { radius: number }): ReactElement {
  return (
    <Circle cx={0} cy={0} r={radius}>
      <RadialGradient c={{ x: 0, y: 0 }} r={radius} colors={SPARKLE.glowGradient} />
    </Circle>
  );
}

export interface SparkleProps {
  x: number;
  y: number;
  radius: number;
}

export function Sparkle({ x, y, radius }: SparkleProps): ReactElement {
  return (
    <Placement x={x} y={y} scale={radius / 10}>
      <Glow radius={11} />
      <Stroke path={FOUR_POINT_STAR} color={SPARKLE.edge} width={1.7} />
      <Path path={FOUR_POINT_STAR} color={SPARKLE.core} />
    </Placement>
  );
}
