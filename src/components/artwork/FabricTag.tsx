import { Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { OCCASION_MATERIALS, PALETTE } from '@/constants/materials';
import type { Occasion } from '@/models/outfit';

import { BrassWire } from './Brass';
import { CastShadow } from './CastShadow';
import { OccasionCloth } from './Cloth';
import { buildCirclePath, repeatSegment } from './paths';
import { RunningStitch } from './RunningStitch';
import { Stroke } from './Stroke';

interface TagShape {
  width: number;
  /** Without the pinked teeth. */
  height: number;
  toothCount: number;
  /** Scales the stitching and the eyelet. */
  detailScale: number;
}

export const HANGER_TAG: TagShape = { width: 102, height: 158, toothCount: 12, detailScale: 1 };
export const DETAIL_TAG: TagShape = { width: 104, height: 138, toothCount: 12, detailScale: 1 };
export const SWATCH_TAG: TagShape = { width: 36, height: 48, toothCount: 6, detailScale: 0.62 };

/** The distance from the top of the tag to the center of its eyelet, at `detailScale` 1. */
export const EYELET_Y = 16;

function buildTagPaths({ width, height, toothCount, detailScale }: TagShape) {
  const right = width / 2;
  const chamfer = width * 0.2;
  const halfTooth = width / toothCount / 2;
  const teeth = repeatSegment(
    1,
    toothCount,
    1,
    () => `l${-halfTooth} ${halfTooth * 0.9}l${-halfTooth} ${-halfTooth * 0.9}`,
  );
  const inset = 5.2 * detailScale;
  const seamRight = right - inset;
  const seamCorner = right - chamfer - inset * 0.41;
  const seamShoulder = chamfer + inset * 0.41;
  return {
    outline: `M${chamfer - right} 0H${right - chamfer}L${right} ${chamfer}V${height}${teeth}V${chamfer}Z`,
    seam:
      `M${-seamCorner} ${inset}H${seamCorner}L${seamRight} ${seamShoulder}V${height - inset}` +
      `H${-seamRight}V${seamShoulder}Z`,
    eyelet: buildCirclePath(0, EYELET_Y * detailScale, 4.3 * detailScale),
  };
}

interface FabricTagProps {
  occasion: Occasion;
  shape: TagShape;
  shadow?: 'near' | 'far';
}

/** A stitched tag with a brass eyelet and a pinked lower edge. The origin is its top center. */
export function FabricTag({ occasion, shape, shadow }: FabricTagProps): ReactElement {
  const { width, height, detailScale } = shape;
  const { outline, seam, eyelet } = buildTagPaths(shape);
  const bounds = { x: -width / 2, y: 0, width, height: height + 5 };
  return (
    <>
      {shadow ? <CastShadow path={outline} distance={shadow} /> : null}
      <Group clip={eyelet} invertClip>
        <OccasionCloth occasion={occasion} path={outline} bounds={bounds} />
      </Group>
      {/* The lit cut edge keeps dark cloth distinct on a dark surface. */}
      <Group clip={outline}>
        <Stroke path={outline} color={PALETTE.highlight} width={1.5} opacity={0.2} />
      </Group>
      <RunningStitch path={seam} color={OCCASION_MATERIALS[occasion].stitch} scale={detailScale} />
      <BrassWire path={eyelet} width={3 * detailScale} />
    </>
  );
}
