import { Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { PALETTE } from '@/constants/materials';

import { CastShadow } from './CastShadow';
import { Stroke } from './Stroke';

const TAIL = 'M-.5 0C2 7 5 13 7.5 21.5L10.5 17.5L15 18.8C12 11 7 4 1.5-1Z';
const LOOP = 'M0-.8C4-7.5 15.5-13.5 18-6.5C20 .8 8 4 0 1Z';
const LOOP_OPENING = 'M3 0C8-3.4 13-5.2 16.8-4C13.5-.2 8 .9 3 0Z';
const KNOT = 'M-2.6-3.4Q0-4.4 2.6-3.4Q4 0 2.6 3.4Q0 4.4-2.6 3.4Q-4 0-2.6-3.4Z';

interface RibbonBowProps {
  color: string;
  shadeColor: string;
}

function HalfBow({ color, shadeColor }: RibbonBowProps): ReactElement {
  const sheen = { color: PALETTE.highlight, blur: 0.7 };
  return (
    <>
      <CastShadow path={TAIL} distance="contact" />
      <Path path={TAIL} color={color} />
      <Stroke path="M1 2Q3 5 5 7" color={shadeColor} width={3} blur={1} />
      <Stroke {...sheen} path="M6.5 10Q8.5 13 10 15.5" width={1.8} opacity={0.3} />
      <CastShadow path={LOOP} distance="contact" />
      <Path path={LOOP} color={color} />
      <Path path={LOOP_OPENING} color={shadeColor} />
      <Stroke {...sheen} path="M6-4.6C9.5-7.4 13-8.6 15.4-7.6" width={1.4} opacity={0.5} />
    </>
  );
}

/** A bow under the ribbon-wrapped neck of a hook. The origin is the knot. */
export function RibbonBow(props: RibbonBowProps): ReactElement {
  const { color, shadeColor } = props;
  return (
    <>
      <RoundedRect x={-2.4} y={-13} width={4.8} height={12} r={1.8} color={color} />
      <Stroke path="M-2-9.4l4-1.4M-2-6.2l4-1.4" color={shadeColor} width={0.7} />
      <HalfBow {...props} />
      <Group transform={[{ scaleX: -1 }]}>
        <HalfBow {...props} />
      </Group>
      <CastShadow path={KNOT} distance="contact" />
      <Path path={KNOT} color={color} />
      <Stroke path="M-1-2v2.6" color={PALETTE.highlight} width={1.4} opacity={0.4} blur={0.6} />
    </>
  );
}
