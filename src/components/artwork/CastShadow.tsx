import { BlurMask, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { PALETTE } from '@/constants/materials';

const SHADOW_PRESETS = {
  /** The object rests on the surface behind it. */
  contact: { translateX: 0.4, translateY: 1, blur: 0.8, opacity: 0.42 },
  near: { translateX: 0.5, translateY: 3.5, blur: 3, opacity: 0.26 },
  /** The object hangs in front of the wall. */
  far: { translateX: 3, translateY: 8, blur: 4.5, opacity: 0.27 },
};

interface CastShadowProps {
  path: string;
  distance: keyof typeof SHADOW_PRESETS;
  /** Strokes `path` instead of filling it. */
  strokeWidth?: number;
}

export function CastShadow({ path, distance, strokeWidth }: CastShadowProps): ReactElement {
  const { translateX, translateY, blur, opacity } = SHADOW_PRESETS[distance];
  return (
    <Path
      path={path}
      color={PALETTE.castShadow}
      opacity={opacity}
      style={strokeWidth ? 'stroke' : 'fill'}
      strokeWidth={strokeWidth}
      strokeCap="round"
      transform={[{ translateX }, { translateY }]}
    >
      <BlurMask blur={blur} style="normal" />
    </Path>
  );
}
