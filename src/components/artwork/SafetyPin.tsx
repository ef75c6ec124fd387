import { Group } from '@shopify/react-native-skia';
import type { Transforms3d } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { BRASS } from '@/constants/materials';

import { BrassSolid, BrassWire } from './Brass';
import { Stroke } from './Stroke';

export const PIN_BACK_WIRE = 'M26-7L-28-6.6A6.6 6.6 0 1 0-28 6.6A5.8 5.8 0 0 0-27.6-5';
export const PIN_NEEDLE = 'M-28 6.6L30 5';
export const PIN_CLASP =
  'M20-9.6H31C42.5-9.6 42.5 8.8 31 8.8H23.5C20.6 8.8 20.6 2 23.5 2H28C31.4 2 31.4-3.4 28-3.4H20Q18.6-6.5 20-9.6Z';
const NEEDLE_PIVOT = { x: -28, y: 6.6 };
// A Skia group that has an origin but no transform corrupts the canvas matrix.
const CLOSED_TRANSFORM = [{ rotate: 0 }];

interface SafetyPinProps {
  /** Rotates the needle about the coil. The default closes the pin. */
  needleTransform?: Transforms3d | DerivedValue<Transforms3d>;
}

/** A horizontal gold safety pin, 76 points long and centered on the origin. */
export function SafetyPin({ needleTransform = CLOSED_TRANSFORM }: SafetyPinProps): ReactElement {
  return (
    <>
      <Group origin={NEEDLE_PIVOT} transform={needleTransform}>
        <BrassWire path={PIN_NEEDLE} width={2.6} />
      </Group>
      <BrassWire path={PIN_BACK_WIRE} width={3} />
      <BrassSolid path={PIN_CLASP} gradientStart={{ x: 0, y: -10 }} gradientEnd={{ x: 0, y: 10 }} />
      <Stroke
        path="M29.5-5.6C35.6-5.2 35.6 4.4 29.5 4.6"
        color={BRASS.dark}
        width={0.5}
        opacity={0.5}
      />
    </>
  );
}
