import { Circle, LinearGradient, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { BrassSolid, BrassWire } from '@/components/artwork/Brass';
import { CastShadow } from '@/components/artwork/CastShadow';
import { OccasionCloth } from '@/components/artwork/Cloth';
import { FabricTag, SWATCH_TAG } from '@/components/artwork/FabricTag';
import { HangerGlyph } from '@/components/artwork/HangerGlyph';
import { buildCirclePath, buildRoundedRectPath, repeatSegment } from '@/components/artwork/paths';
import { Placement } from '@/components/artwork/Placement';
import { RunningStitch } from '@/components/artwork/RunningStitch';
import { SafetyPin } from '@/components/artwork/SafetyPin';
import { Stroke } from '@/components/artwork/Stroke';
import { BRASS, PALETTE, STAR_BADGE_FILL } from '@/constants/materials';
import { OCCASIONS } from '@/models/outfit';

import type { ImageDefinition } from './ImageDefinition';

function AddButtonDrawing(): ReactElement {
  const body =
    'M42 20C46 20 49 22 53 24.5L78 41C87 47 84 62 73 62H11C0 62-3 47 6 41L31 24.5C35 22 38 20 42 20Z';
  const seam =
    'M42 24.5C45 24.5 47.5 26.3 50.5 28.3L75.5 44.8C81 48.6 79.5 57.5 73 57.5H11C4.5 57.5 3 48.6 8.5 44.8L33.5 28.3C36.5 26.3 39 24.5 42 24.5Z';
  const plus = 'M42 35V51M34 43H50';
  return (
    <>
      <CastShadow path={body} distance="near" />
      <BrassWire path="M35 9A7 7 0 1 1 45.5 15C43 16.5 42 18 42 22" width={3.8} />
      <Path path={body}>
        <LinearGradient
          start={{ x: 0, y: 20 }}
          end={{ x: 0, y: 62 }}
          colors={[PALETTE.coralLight, PALETTE.coral, PALETTE.coralDark]}
        />
      </Path>
      <RunningStitch path={seam} color={PALETTE.blush} scale={0.95} />
      <Stroke path={plus} color={PALETTE.wine} width={3.2} opacity={0.3} offset={[0, 1]} />
      <Stroke path={plus} color={PALETTE.highlight} width={3.2} />
    </>
  );
}

function StarBadgeDrawing(): ReactElement {
  const getVertex = (index: number): string => {
    const radius = index % 2 === 0 ? 11 : 5;
    const angle = (index * Math.PI) / 5;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  };
  const star = `M${getVertex(0)}${repeatSegment(1, 9, 1, (index) => `L${getVertex(index)}`)}Z`;
  const facets = repeatSegment(
    0,
    8,
    2,
    (index) => `M0 0L${getVertex(index)}L${getVertex(index + 1)}Z`,
  );
  return (
    <Placement x={18} y={18}>
      <Circle cx={0} cy={0} r={18} color={STAR_BADGE_FILL} />
      <Stroke
        path={buildCirclePath(0, 0, 15.3)}
        color={PALETTE.gold}
        width={1}
        dashIntervals={[2.2, 2.607]}
      />
      <BrassSolid path={star} gradientStart={{ x: -9, y: -14 }} gradientEnd={{ x: 10, y: 18 }} />
      <Path path={facets} color={BRASS.edge} opacity={0.45} />
    </Placement>
  );
}

function ArrowDrawing(): ReactElement {
  const curve = 'M3 20C16 33 40 34 54 20C62 11 58 2 51 3C42 5 41 19 48 27C58 39 82 42 103 37';
  return (
    <>
      <Stroke path={curve} color={PALETTE.shade} width={1.8} dashIntervals={[4.5, 5]} />
      <Stroke path="M95 31L105 36.5L98 46" color={PALETTE.shade} width={1.8} />
    </>
  );
}

const FABRIC_BOUNDS = { x: 0, y: 0, width: 180, height: 48 };

/** Single-color images are black, and the app tints them. */
export const CONTROL_IMAGES: ImageDefinition[] = [
  {
    name: 'add-button',
    width: 108,
    height: 88,
    drawing: (
      <Placement x={12} y={12}>
        <AddButtonDrawing />
      </Placement>
    ),
  },
  { name: 'star-badge', width: 36, height: 36, drawing: <StarBadgeDrawing /> },
  { name: 'arrow', width: 108, height: 48, drawing: <ArrowDrawing /> },
  {
    name: 'pin',
    width: 36,
    height: 28,
    drawing: (
      <Placement x={17.5} y={14} angle={-32} scale={0.47}>
        <SafetyPin />
      </Placement>
    ),
  },
  {
    name: 'tag-marker',
    width: 10,
    height: 13,
    drawing: (
      <Path
        path={`M2.6 0H7.4L10 2.8V12Q10 13 9 13H1Q0 13 0 12V2.8Z${buildCirclePath(5, 3.4, 1.1)}`}
        fillType="evenOdd"
        color={PALETTE.shade}
      />
    ),
  },
  ...[false, true].map((isFilled) => ({
    name: isFilled ? 'hanger-filled' : 'hanger-outline',
    width: 24,
    height: 24,
    pixelRatio: 4,
    drawing: <HangerGlyph color={PALETTE.shade} isFilled={isFilled} />,
  })),
  ...OCCASIONS.flatMap((occasion) => [
    {
      name: `swatch-${occasion.toLowerCase()}`,
      width: 36,
      height: 52,
      drawing: (
        <Placement x={18}>
          <FabricTag occasion={occasion} shape={SWATCH_TAG} />
        </Placement>
      ),
    },
    {
      name: `fabric-${occasion.toLowerCase()}`,
      width: FABRIC_BOUNDS.width,
      height: FABRIC_BOUNDS.height,
      drawing: (
        <OccasionCloth
          occasion={occasion}
          bounds={FABRIC_BOUNDS}
          path={buildRoundedRectPath(FABRIC_BOUNDS, 0)}
        />
      ),
    },
  ]),
];
