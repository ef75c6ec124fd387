import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { SWATCH_IMAGES } from '@/constants/images';
import type { Occasion } from '@/models/outfit';

/** A small fabric tag. It is an image, because a canvas in each list row is too costly. */
export function OccasionSwatch({ occasion }: { occasion: Occasion }): ReactElement {
  return <Image source={SWATCH_IMAGES[occasion]} fadeDuration={0} style={styles.swatch} />;
}

const styles = StyleSheet.create({ swatch: { width: 36, height: 52 } });
