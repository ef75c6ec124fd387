import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface StitchingProps {
  color: string;
  /** The distance from the parent's edges. */
  inset: number;
  borderRadius: number;
}

/** A dashed seam over its parent, for controls too small or too many for a Skia canvas. */
export function Stitching({ color, inset, borderRadius }: StitchingProps): ReactElement {
  return <View style={[styles.seam, { margin: inset, borderColor: color, borderRadius }]} />;
}

const styles = StyleSheet.create({
  seam: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderStyle: 'dashed',
    opacity: 0.7,
    pointerEvents: 'none',
  },
});
