import type { ReactElement } from 'react';

import { FELT, LINEN, PALETTE } from '@/constants/materials';

import { CastShadow } from './CastShadow';
import { Cloth } from './Cloth';
import { buildRoundedRectPath, insetBounds } from './paths';
import type { Bounds } from './paths';
import { RunningStitch } from './RunningStitch';
import { Stroke } from './Stroke';
import { Felt, Linen } from './weaves';

export const PATCH_MATERIALS = {
  felt: { ...FELT, Weave: Felt, sheenOpacity: 0.9 },
  linen: { ...LINEN, Weave: Linen, sheenOpacity: 0.35 },
};

export type PatchMaterial = keyof typeof PATCH_MATERIALS;

interface FabricPatchProps {
  material: PatchMaterial;
  bounds: Bounds;
}

/** A patch with an overlocked edge and a running stitch. */
export function FabricPatch({ material, bounds }: FabricPatchProps): ReactElement {
  const { base, edge, stitch, Weave, sheenOpacity } = PATCH_MATERIALS[material];
  const outline = buildRoundedRectPath(insetBounds(bounds, 2), 14);
  const overlock = { path: outline, width: 4.4, cap: 'butt' } as const;
  return (
    <>
      <CastShadow path={buildRoundedRectPath(bounds, 16)} distance="near" />
      <Cloth
        path={outline}
        bounds={bounds}
        color={base}
        Weave={Weave}
        sheenOpacity={sheenOpacity}
      />
      <Stroke
        path={buildRoundedRectPath(insetBounds(bounds, 4), 12)}
        color={PALETTE.castShadow}
        width={2}
        opacity={0.24}
        blur={1}
      />
      <Stroke {...overlock} color={edge} />
      <Stroke {...overlock} color={base} dashIntervals={[1.1, 0.8]} />
      <Stroke path={outline} color={PALETTE.highlight} width={1.2} opacity={0.16} blur={0.6} />
      <RunningStitch
        path={buildRoundedRectPath(insetBounds(bounds, 9.5), 8)}
        color={stitch}
        scale={1.2}
      />
    </>
  );
}
