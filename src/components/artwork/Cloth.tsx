import { Group, LinearGradient, Path, Rect } from '@shopify/react-native-skia';
import type { ComponentType, ReactElement } from 'react';

import { CLOTH_SHEEN_GRADIENT, OCCASION_MATERIALS } from '@/constants/materials';
import type { Occasion } from '@/models/outfit';

import type { Bounds } from './paths';
import { DenimTwill, PinstripeWool, SportsMesh, Velvet } from './weaves';
import type { WeaveProps } from './weaves';

interface ClothShape {
  path: string;
  /** Must contain `path`. */
  bounds: Bounds;
}

interface ClothProps extends ClothShape {
  color: string;
  Weave: ComponentType<WeaveProps>;
  sheenOpacity?: number;
}

/** Cloth cut to `path`. */
export function Cloth({ path, bounds, color, Weave, sheenOpacity = 1 }: ClothProps): ReactElement {
  const { x, y, width, height } = bounds;
  return (
    <>
      <Path path={path} color={color} />
      <Group clip={path}>
        <Weave bounds={bounds} />
        <Rect rect={bounds} opacity={sheenOpacity}>
          <LinearGradient
            start={{ x, y }}
            end={{ x: x + width, y: y + height }}
            colors={CLOTH_SHEEN_GRADIENT}
            positions={[0, 0.4, 1]}
          />
        </Rect>
      </Group>
    </>
  );
}

const OCCASION_WEAVES: Record<Occasion, ComponentType<WeaveProps>> = {
  Casual: DenimTwill,
  Work: PinstripeWool,
  Evening: Velvet,
  Workout: SportsMesh,
};

export function OccasionCloth(props: ClothShape & { occasion: Occasion }): ReactElement {
  const { occasion, ...shape } = props;
  const { fabric } = OCCASION_MATERIALS[occasion];
  return <Cloth {...shape} color={fabric} Weave={OCCASION_WEAVES[occasion]} />;
}
