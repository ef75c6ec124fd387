import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { IMAGES } from '@/constants/images';

/** A miniature tag in one color. */
export function OccasionMarker({ color }: { color: string }): ReactElement {
  return (
    <Image source={IMAGES.tagMarker} tintColor={color} fadeDuration={0} style={styles.marker} />
  );
}

const styles = StyleSheet.create({ marker: { width: 10, height: 13 } });
