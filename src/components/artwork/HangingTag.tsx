import type { ReactElement } from 'react';

import { OCCASION_MATERIALS, TAG } from '@/constants/materials';
import type { Occasion } from '@/models/outfit';

import { CastShadow } from './CastShadow';
import { Cloth } from './Cloth';
import { EYELET_Y, FabricTag, HANGER_TAG } from './FabricTag';
import { buildRoundedRectPath } from './paths';
import { Placement } from './Placement';
import { Stroke } from './Stroke';
import { Linen } from './weaves';

/** The distance from the center of the pole to the top of the tag. */
export const TAG_TOP = 73;
/** The sewn-on title label, in tag coordinates. */
export const TAG_LABEL_BOUNDS = { x: -42.5, y: 51, width: 85, height: 66 };

function Cord({ path }: { path: string }): ReactElement {
  return (
    <>
      <CastShadow path={path} distance="contact" strokeWidth={1.4} />
      <Stroke path={path} color={TAG.cord} width={1.6} />
      <Stroke path={path} color={TAG.cordTwist} width={1.2} dashIntervals={[0.5, 1.4]} cap="butt" />
    </>
  );
}

function SewnLabel({ threadColor }: { threadColor: string }): ReactElement {
  const { x, y, width, height } = TAG_LABEL_BOUNDS;
  const outline = buildRoundedRectPath(TAG_LABEL_BOUNDS, 2);
  const seams = `M${x + 4} ${y + 3}h${width - 8}M${x + 4} ${y + height - 3}h${width - 8}`;
  return (
    <>
      <CastShadow path={outline} distance="contact" />
      <Cloth
        path={outline}
        bounds={TAG_LABEL_BOUNDS}
        color={TAG.label}
        Weave={Linen}
        sheenOpacity={0.2}
      />
      <Stroke path={seams} color={threadColor} width={0.7} opacity={0.6} dashIntervals={[2, 2.4]} />
    </>
  );
}

/** A labelled tag on a cord, drawn behind a `PaddedHanger` and with the same origin. */
export function HangingTag({ occasion }: { occasion: Occasion }): ReactElement {
  const eyeletY = TAG_TOP + EYELET_Y;
  return (
    <>
      <Cord path={`M1 52C3.4 62 3 76 .6 ${eyeletY - 1}`} />
      <Placement y={TAG_TOP}>
        <FabricTag occasion={occasion} shape={HANGER_TAG} shadow="far" />
        <SewnLabel threadColor={OCCASION_MATERIALS[occasion].fabric} />
      </Placement>
      <Cord path={`M-1 52C-3.4 64-2.6 78-.4 ${eyeletY - 2}`} />
    </>
  );
}
