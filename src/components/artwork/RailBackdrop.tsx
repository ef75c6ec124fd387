import { LinearGradient, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { PALETTE } from '@/constants/materials';
import type { ThemeColors } from '@/constants/theme';

import { NoiseTexture } from './NoiseTexture';
import { OakPole, POLE_RADIUS } from './OakPole';
import { repeatSegment } from './paths';
import { Placement } from './Placement';
import { Stroke } from './Stroke';

export const RAIL_HEIGHT = 300;
export const POLE_CENTER_Y = 36;

const BOARD_WIDTH = 32;
const SHELF_HEIGHT = 8;

interface RailBackdropProps {
  width: number;
  colors: ThemeColors;
}

function PanelledWall({ width, colors }: RailBackdropProps): ReactElement {
  const bounds = { x: 0, y: 0, width, height: RAIL_HEIGHT };
  const firstGrooveX = BOARD_WIDTH / 4;
  const grooves = repeatSegment(firstGrooveX, width, BOARD_WIDTH, (x) => `M${x} 0v${RAIL_HEIGHT}`);
  return (
    <>
      <Rect rect={bounds}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: RAIL_HEIGHT * 0.55 }}
          colors={[colors.wallLight, colors.wall]}
        />
      </Rect>
      <NoiseTexture bounds={bounds} color={colors.wallGroove} frequency={[0.4, 0.01]} gain={0.16} />
      <Stroke path={grooves} color={colors.wallGroove} width={1} opacity={0.26} />
      <Stroke path={grooves} color={colors.wallLight} width={1} opacity={0.6} offset={[1, 0]} />
      <Stroke path={`M0 0h${width}`} color={colors.wallGroove} width={7} opacity={0.5} blur={4} />
      <Stroke
        path={`M0 ${RAIL_HEIGHT - SHELF_HEIGHT}h${width}`}
        color={colors.wallGroove}
        width={8}
        opacity={0.35}
        blur={5}
      />
    </>
  );
}

/** The wall, the pole and the shelf. */
export function RailBackdrop({ width, colors }: RailBackdropProps): ReactElement {
  return (
    <>
      <PanelledWall width={width} colors={colors} />
      <OakPole
        bounds={{ x: -2, y: RAIL_HEIGHT - SHELF_HEIGHT, width: width + 4, height: SHELF_HEIGHT }}
      />
      <Placement y={POLE_CENTER_Y}>
        <Stroke
          path={`M0 13h${width}`}
          color={PALETTE.castShadow}
          width={12}
          opacity={0.24}
          blur={4.5}
        />
        <OakPole bounds={{ x: -2, y: -POLE_RADIUS, width: width + 4, height: 2 * POLE_RADIUS }} />
      </Placement>
    </>
  );
}
