import { LinearGradient, Path } from '@shopify/react-native-skia';
import type { SkPoint } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { BRASS } from '@/constants/materials';

import { CastShadow } from './CastShadow';
import { Stroke } from './Stroke';

/** Round wire along `path`: a dark rim, the body and a specular line. */
export function BrassWire({ path, width }: { path: string; width: number }): ReactElement {
  return (
    <>
      <CastShadow path={path} distance="contact" strokeWidth={width} />
      <Stroke path={path} color={BRASS.dark} width={width} />
      <Stroke path={path} color={BRASS.base} width={width * 0.76} offset={[-0.1, -0.18]} />
      <Stroke
        path={path}
        color={BRASS.light}
        width={width * 0.26}
        offset={[-width * 0.12, -width * 0.16]}
      />
    </>
  );
}

interface BrassSolidProps {
  path: string;
  /** The lit edge and the shaded edge. */
  gradientStart: SkPoint;
  gradientEnd: SkPoint;
}

export function BrassSolid({ path, gradientStart, gradientEnd }: BrassSolidProps): ReactElement {
  return (
    <>
      <CastShadow path={path} distance="contact" />
      <Path path={path}>
        <LinearGradient
          start={gradientStart}
          end={gradientEnd}
          colors={BRASS.gradient}
          positions={BRASS.gradientPositions}
        />
      </Path>
      <Stroke path={path} color={BRASS.dark} width={0.5} opacity={0.55} />
    </>
  );
}
