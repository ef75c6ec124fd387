import { Group, Path } from '@shopify/react-native-skia';
import type { SkRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { OCCASION_MATERIALS, PALETTE } from '@/constants/materials';
import type { Occasion } from '@/models/outfit';

import { BrassSolid, BrassWire } from './Brass';
import { CastShadow } from './CastShadow';
import { buildCirclePath } from './paths';
import { Placement } from './Placement';
import { RibbonBow } from './RibbonBow';
import { Stroke } from './Stroke';

export const HOOK_FRONT =
  'M-6.5-9.4C-4.6-10.6-2.6-11-.6-11C6-11 10-6.6 10-.6C10 8 8 12 4 16C1 19 0 22 0 26V37';
export const HOOK_BACK = 'M-6.5-9.4C-12.6-5.4-13.4 5-9.4 13';
export const PADDED_BAR =
  'M0 34C17 34 34 41 48.5 50C57.5 56 52 69.5 41.5 66C28 61 15 56.5 0 56.5C-15 56.5-28 61-41.5 66C-52 69.5-57.5 56-48.5 50C-34 41-17 34 0 34Z';

/** Distances from the center. The uneven spacing makes the satin look gathered by hand. */
const GATHER_OFFSETS = [8.5, 15, 22.5, 29, 36, 42, 47];

const NO_POLE = { x: 0, y: 0, width: 0, height: 0 };

type Satin = (typeof OCCASION_MATERIALS)[Occasion]['satin'];

/** One crease across the right arm, with the lit puff of satin beside it. */
function Gather({ x, satin }: { x: number; satin: Satin }): ReactElement {
  const crease = 'M-1-12Q3.2 0-.6 12';
  return (
    <Placement x={x} y={45.2 + 0.0062 * x * x} angle={x * 0.62}>
      <Stroke path={crease} color={satin.shade} width={2.6} opacity={0.42} blur={1.1} />
      <Stroke path={crease} color={satin.shade} width={0.55} opacity={0.75} />
      <Stroke
        path="M-3.6-8Q-2.2-4.5-2.2-1"
        color={PALETTE.highlight}
        width={1.7}
        opacity={0.8}
        blur={0.75}
      />
      <Stroke path="M-3.2 11Q-2.2 8-2.2 5" color={satin.shade} width={0.5} opacity={0.5} />
    </Placement>
  );
}

function SatinBar({ satin }: { satin: Satin }): ReactElement {
  const gathers = GATHER_OFFSETS.map((x) => <Gather key={x} x={x} satin={satin} />);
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
        {gathers}
        <Group transform={[{ scaleX: -1 }]}>{gathers}</Group>
      </Group>
    </>
  );
}

interface PaddedHangerProps {
  occasion: Occasion;
  /** The pole's bounds in hanger coordinates. The back of the hook is hidden there. */
  poleBounds?: SkRect | DerivedValue<SkRect>;
}

/** A satin hanger with a brass hook and a bow. The origin is the center of the pole. */
export function PaddedHanger({ occasion, poleBounds = NO_POLE }: PaddedHangerProps): ReactElement {
  const { satin, fabric, fabricShade } = OCCASION_MATERIALS[occasion];
  return (
    <>
      <Group clip={poleBounds} invertClip>
        <BrassWire path={HOOK_BACK} width={2.8} />
        <BrassSolid
          path={buildCirclePath(-9.2, 13.6, 2.4)}
          gradientStart={{ x: -11, y: 11 }}
          gradientEnd={{ x: -7.5, y: 16 }}
        />
      </Group>
      <BrassWire path={HOOK_FRONT} width={3} />
      <SatinBar satin={satin} />
      <Placement y={36.5}>
        <RibbonBow color={fabric} shadeColor={fabricShade} />
      </Placement>
    </>
  );
}
