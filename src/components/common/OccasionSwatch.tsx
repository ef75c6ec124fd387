import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { PinAnimation } from '@/components/artwork/PinAnimation';
import { SWATCH_IMAGES } from '@/constants/images';
import type { Occasion } from '@/models/outfit';

const SIZE = { width: 36, height: 52 };

interface OccasionSwatchProps {
  occasion: Occasion;
  isPinning?: boolean;
}

/** A small fabric tag. It is an image, so a list row mounts a canvas only while it is pinning. */
export function OccasionSwatch({ occasion, isPinning }: OccasionSwatchProps): ReactElement {
  return (
    <View style={styles.container}>
      <Image source={SWATCH_IMAGES[occasion]} fadeDuration={0} style={SIZE} />
      {isPinning ? <PinAnimation x={SIZE.width / 2} y={SIZE.height / 2 + 2} scale={0.68} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { zIndex: 1 } });
