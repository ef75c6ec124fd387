import { BlurMask, DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

interface StrokeProps {
  path: string;
  color: string;
  width: number;
  opacity?: number;
  blur?: number;
  /** Alternating lengths of dash and gap. */
  dashIntervals?: number[];
  offset?: [x: number, y: number];
  cap?: 'round' | 'butt';
}

export function Stroke(props: StrokeProps): ReactElement {
  const { path, color, width, opacity = 1, blur, dashIntervals, cap = 'round' } = props;
  const [translateX, translateY] = props.offset ?? [0, 0];
  return (
    <Path
      path={path}
      color={color}
      opacity={opacity}
      style="stroke"
      strokeWidth={width}
      strokeCap={cap}
      strokeJoin="round"
      transform={[{ translateX }, { translateY }]}
    >
      {blur ? <BlurMask blur={blur} style="normal" /> : null}
      {dashIntervals ? <DashPathEffect intervals={dashIntervals} /> : null}
    </Path>
  );
}
