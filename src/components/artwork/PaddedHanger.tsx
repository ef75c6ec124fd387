import { Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { OCCASION_MATERIALS, PALETTE } from '@/constants/materials';
import type { Occasion } from '@/models/outfit';

import { BrassSolid, BrassWire } from './Brass';
import { CastShadow } from './CastShadow';
import { POLE_RADIUS } from './OakPole';
import { buildCirclePath, convertDegreesToRadians } from './paths';
import { Placement } from './Placement';
import { RibbonBow } from './RibbonBow';
import { Stroke } from './Stroke';

export const HOOK =
  'M-9.4 13C-13.4 5-12.6-5.4-6.5-9.4C-4.6-10.6-2.6-11-.6-11C6-11 10-6.6 10-.6C10 8 8 12 4 16C1 19 0 22 0 26V37';
/** The region where the hook passes behind the pole. */
const HOOK_OCCLUSION = { x: -16, y: -POLE_RADIUS, width: 16, height: 2 * POLE_RADIUS };
export const PADDED_BAR =
  'M0 34C17 34 34 41 48.5 50C57.5 56 52 69.5 41.5 66C28 61 15 56.5 0 56.5C-15 56.5-28 61-41.5 66C-52 69.5-57.5 56-48.5 50C-34 41-17 34 0 34Z';

/** Distances from the center. The uneven spacing makes the satin look gathered by hand. */
const GATHER_OFFSETS = [10, 18, 27, 35, 43];

type Point = [x: number, y: number];

/** Repeats one quadratic curve at each gather of both arms, turned to follow the bar. */
function buildGatherPath(...points: [start: Point, control: Point, end: Point]): string {
  const curves = GATHER_OFFSETS.flatMap((offset) =>
    [1, -1].map((side) => {
      const angle = convertDegreesToRadians(offset * 0.62);
      const centerY = 45.2 + 0.0062 * offset ** 2;
      const [start, control, end] = points.map(([x, y]) => [
        side * (offset + x * Math.cos(angle) - y * Math.sin(angle)),
        centerY + x * Math.sin(angle) + y * Math.cos(angle),
      ]);
      return `M${start}Q${control} ${end}`;
    }),
  );
  return curves.join('');
}

const CREASES = buildGatherPath([-1, -12], [3.2, 0], [-0.6, 12]);
const PUCKERS = buildGatherPath([-3.2, 11], [-2.2, 8], [-2.2, 5]);
const HIGHLIGHTS = buildGatherPath([-3.6, -8], [-2.2, -4.5], [-2.2, -1]);

type Satin = (typeof OCCASION_MATERIALS)[Occasion]['satin'];

function SatinBar({ satin }: { satin: Satin }): ReactElement {
  return (
    <>
      <CastShadow path={PADDED_BAR} distance="far" />
      <Path path={PADDED_BAR} color={satin.base} />
      <Group clip={PADDED_BAR}>
        <Stroke path={PADDED_BAR} color={satin.shade} width={2.4} opacity={0.55} blur={1.2} />
        <Stroke
          path="M-52 68C-30 62-16 56 0 56S30 62 52 68"
          color={satin.shade}
          width={8}
          opacity={0.85}
          blur={2.6}
        />
        <Stroke
          path="M-47 55C-32 46-16 40.5 0 40.5S32 46 47 55"
          color={satin.light}
          width={5}
          blur={2}
        />
        <Stroke path={CREASES} color={satin.shade} width={2.6} opacity={0.34} blur={1.4} />
        <Stroke path={CREASES + PUCKERS} color={satin.shade} width={0.55} opacity={0.5} />
        <Stroke path={HIGHLIGHTS} color={PALETTE.highlight} width={1.7} opacity={0.8} blur={0.75} />
      </Group>
    </>
  );
}

interface PaddedHangerProps {
  occasion: Occasion;
  isOnPole: boolean;
}

/** A satin hanger with a brass hook and a bow. The origin is the center of the pole. */
export function PaddedHanger({ occasion, isOnPole }: PaddedHangerProps): ReactElement {
  const { satin, fabric, fabricShade } = OCCASION_MATERIALS[occasion];
  const hook = <BrassWire path={HOOK} width={3} />;
  return (
    <>
      {isOnPole ? (
        <Group clip={HOOK_OCCLUSION} invertClip>
          {hook}
        </Group>
      ) : (
        hook
      )}
      <BrassSolid
        path={buildCirclePath(-9.2, 13.6, 2.4)}
        gradientStart={{ x: -11, y: 11 }}
        gradientEnd={{ x: -7.5, y: 16 }}
      />
      <SatinBar satin={satin} />
      <Placement y={36.5}>
        <RibbonBow color={fabric} shadeColor={fabricShade} />
      </Placement>
    </>
  );
}
