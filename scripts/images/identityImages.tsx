import { Group, LinearGradient, Path, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { HOOK, PADDED_BAR, PaddedHanger } from '@/components/artwork/PaddedHanger';
import { buildRoundedRectPath } from '@/components/artwork/paths';
import { Placement } from '@/components/artwork/Placement';
import { PIN_BACK_WIRE, PIN_CLASP, PIN_NEEDLE, SafetyPin } from '@/components/artwork/SafetyPin';
import { Sparkle } from '@/components/artwork/Sparkle';
import { Stroke } from '@/components/artwork/Stroke';
import { PALETTE } from '@/constants/materials';

import type { ImageDefinition } from './ImageDefinition';

const SIDE = 128;
const CENTER = SIDE / 2;
const BOUNDS = { x: 0, y: 0, width: SIDE, height: SIDE };
/** Keeps the logo inside the circle, 61% of the side, that every Android launcher mask shows. */
const ADAPTIVE_SCALE = 0.58;

// Relative to the center of the logo.
const HANGER_POSITION = { y: -36, scale: 0.98 };
const PIN_POSITION = { x: -1, y: 32, angle: -17, scale: 1.2 };
/** In one color the pin must not touch the hanger. */
const SILHOUETTE_PIN_POSITION = { x: -1, y: 40, angle: -10, scale: 0.86 };

function CoralBackground(): ReactElement {
  return (
    <Rect rect={BOUNDS}>
      <LinearGradient
        start={{ x: 0, y: 0 }}
        end={{ x: 0, y: SIDE }}
        colors={[PALETTE.coralLight, PALETTE.coral, PALETTE.coralDark]}
      />
    </Rect>
  );
}

function Logo({ scale }: { scale: number }): ReactElement {
  return (
    <Placement x={CENTER} y={CENTER} scale={scale}>
      <Placement {...HANGER_POSITION}>
        <PaddedHanger occasion="Work" isOnPole={false} />
      </Placement>
      <Placement {...PIN_POSITION}>
        {/* A dark outline keeps the gold distinct from the coral at launcher size. */}
        <Stroke
          path={PIN_BACK_WIRE + PIN_NEEDLE + PIN_CLASP}
          color={PALETTE.wine}
          width={5.5}
          opacity={0.75}
          blur={0.8}
        />
        <SafetyPin />
      </Placement>
      <Sparkle x={35} y={-25} radius={10} />
    </Placement>
  );
}

/** Android's themed icons use only the alpha channel. */
function LogoSilhouette(): ReactElement {
  const color = PALETTE.shade;
  return (
    <Placement x={CENTER} y={CENTER} scale={ADAPTIVE_SCALE}>
      <Placement {...HANGER_POSITION}>
        <Stroke path={HOOK} color={color} width={5} />
        <Path path={PADDED_BAR} color={color} />
      </Placement>
      <Placement {...SILHOUETTE_PIN_POSITION}>
        <Stroke path={PIN_BACK_WIRE + PIN_NEEDLE} color={color} width={4} />
        <Path path={PIN_CLASP} color={color} />
      </Placement>
    </Placement>
  );
}

const SIZE = { width: SIDE, height: SIDE, pixelRatio: 8 };

export const IDENTITY_IMAGES: ImageDefinition[] = [
  {
    ...SIZE,
    name: 'icon',
    drawing: (
      <>
        <CoralBackground />
        <Logo scale={0.96} />
      </>
    ),
  },
  { ...SIZE, name: 'adaptive-icon-background', drawing: <CoralBackground /> },
  { ...SIZE, name: 'adaptive-icon-foreground', drawing: <Logo scale={ADAPTIVE_SCALE} /> },
  { ...SIZE, name: 'adaptive-icon-monochrome', drawing: <LogoSilhouette /> },
  {
    ...SIZE,
    name: 'splash',
    drawing: (
      <Group clip={buildRoundedRectPath(BOUNDS, CENTER)}>
        <CoralBackground />
        <Logo scale={0.8} />
      </Group>
    ),
  },
];
