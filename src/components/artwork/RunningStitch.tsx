import type { ReactElement } from 'react';

import { PALETTE } from '@/constants/materials';

import { Stroke } from './Stroke';

interface RunningStitchProps {
  path: string;
  color: string;
  scale?: number;
}

/** Dashed thread, lying in the shallow groove that it pulls into the cloth. */
export function RunningStitch({ path, color, scale = 1 }: RunningStitchProps): ReactElement {
  const thread = { path, width: 1.2 * scale, dashIntervals: [3.4 * scale, 3.1 * scale] };
  return (
    <>
      <Stroke path={path} color={PALETTE.shade} width={1.8 * scale} opacity={0.1} blur={0.8} />
      <Stroke {...thread} color={PALETTE.shade} opacity={0.28} offset={[0.25, 0.55]} />
      <Stroke {...thread} color={color} />
    </>
  );
}
