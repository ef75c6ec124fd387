import { Circle } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { BrassSolid, BrassWire } from '@/components/artwork/Brass';
import { CastShadow } from '@/components/artwork/CastShadow';
import { DETAIL_TAG, FabricTag } from '@/components/artwork/FabricTag';
import { OakPole, POLE_RADIUS } from '@/components/artwork/OakPole';
import { PaddedHanger } from '@/components/artwork/PaddedHanger';
import { buildCirclePath, buildRoundedRectPath } from '@/components/artwork/paths';
import { Placement } from '@/components/artwork/Placement';
import { SafetyPin } from '@/components/artwork/SafetyPin';
import { Sparkle } from '@/components/artwork/Sparkle';
import { Stroke } from '@/components/artwork/Stroke';
import { PALETTE } from '@/constants/materials';

import type { ImageDefinition } from './ImageDefinition';

function BareHanger(): ReactElement {
  const poleBounds = { x: -68, y: -POLE_RADIUS, width: 136, height: 2 * POLE_RADIUS };
  return (
    <Placement x={100} y={50} scale={1.15}>
      <CastShadow path={buildRoundedRectPath(poleBounds, 2)} distance="far" />
      <OakPole bounds={poleBounds} />
      {[-74, 66].map((x) => (
        <BrassSolid
          key={x}
          path={buildRoundedRectPath({ x, y: -11, width: 8, height: 22 }, 3)}
          gradientStart={{ x: 0, y: -11 }}
          gradientEnd={{ x: 0, y: 11 }}
        />
      ))}
      <PaddedHanger occasion="Evening" isOnPole />
    </Placement>
  );
}

function PinnedTags(): ReactElement {
  return (
    <>
      <Placement x={92} y={26} angle={16} scale={0.73}>
        <FabricTag occasion="Casual" shape={DETAIL_TAG} shadow="near" />
      </Placement>
      <Placement x={102} y={24} angle={-9} scale={0.82}>
        <FabricTag occasion="Evening" shape={DETAIL_TAG} shadow="near" />
        <Placement y={76} angle={-32} scale={1.08}>
          <SafetyPin />
        </Placement>
      </Placement>
      <Sparkle x={152} y={44} radius={12} />
      <Sparkle x={170} y={72} radius={6} />
      <Sparkle x={38} y={40} radius={7} />
    </>
  );
}

function MagnifiedTag(): ReactElement {
  return (
    <>
      <Placement x={94} y={24} angle={8} scale={0.8}>
        <FabricTag occasion="Casual" shape={DETAIL_TAG} shadow="near" />
      </Placement>
      <Placement x={112} y={92} angle={42}>
        <CastShadow path="M30 0H68" distance="near" strokeWidth={10} />
        <OakPole bounds={{ x: 34, y: -5, width: 34, height: 10 }} />
        <BrassWire path="M29 0H35" width={9} />
        <Circle cx={0} cy={0} r={26} color={PALETTE.highlight} opacity={0.3} />
        <Stroke path="M-19 5A20 20 0 0 1-14-14" color={PALETTE.highlight} width={3} opacity={0.8} />
        <BrassWire path={buildCirclePath(0, 0, 26)} width={5} />
      </Placement>
    </>
  );
}

function UnfastenedTag(): ReactElement {
  return (
    <>
      <Placement x={94} y={24} angle={10} scale={0.8}>
        <FabricTag occasion="Work" shape={DETAIL_TAG} shadow="near" />
      </Placement>
      <Placement x={122} y={98} angle={-38} scale={1.05}>
        <SafetyPin needleTransform={[{ rotate: 0.45 }]} />
      </Placement>
    </>
  );
}

const SIZE = { width: 200, height: 168 };

export const ILLUSTRATION_IMAGES: ImageDefinition[] = [
  { ...SIZE, name: 'empty-rail', drawing: <BareHanger /> },
  { ...SIZE, name: 'empty-diary', drawing: <PinnedTags /> },
  { ...SIZE, name: 'no-results', drawing: <MagnifiedTag /> },
  { ...SIZE, name: 'error', drawing: <UnfastenedTag /> },
];
