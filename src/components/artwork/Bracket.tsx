import type { ReactElement } from 'react';

import { BRASS } from '@/constants/materials';

import { BrassSolid } from './Brass';
import { CastShadow } from './CastShadow';
import { buildRoundedRectPath } from './paths';
import { POLE_CENTER_Y } from './RailBackdrop';
import { Stroke } from './Stroke';

/** A ceiling plate, a stem and a collar around the pole. The origin is the center of the pole. */
export function Bracket(): ReactElement {
  const stem = buildRoundedRectPath({ x: -2.6, y: -POLE_CENTER_Y, width: 5.2, height: 28 }, 0.5);
  const plate = `M-10 ${-POLE_CENTER_Y}h20v2q-5 1-6.5 5h-7q-1.5-4-6.5-5Z`;
  const collar = buildRoundedRectPath({ x: -6, y: -11.5, width: 12, height: 23 }, 3);
  return (
    <>
      <CastShadow path={stem} distance="far" />
      <BrassSolid path={stem} gradientStart={{ x: -2.6, y: 0 }} gradientEnd={{ x: 2.6, y: 0 }} />
      <BrassSolid path={plate} gradientStart={{ x: -10, y: 0 }} gradientEnd={{ x: 10, y: 0 }} />
      <BrassSolid path={collar} gradientStart={{ x: 0, y: -12 }} gradientEnd={{ x: 0, y: 12 }} />
      <Stroke path="M-3.6-11v22M3.6-11v22" color={BRASS.dark} width={0.5} opacity={0.5} />
    </>
  );
}
