import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { IMAGES } from '@/constants/images';
import { ADD_BUTTON_SIZE, GUTTER, SPACING } from '@/constants/layout';

import { Touchable } from './Touchable';

/** The image's margin, which holds the shadow. */
const IMAGE_MARGIN = 12;

/** The floating hanger-shaped button. */
export function AddButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable accessibilityLabel="Add outfit" onPress={onPress} style={styles.button}>
      <Image source={IMAGES.addButton} style={styles.image} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...ADD_BUTTON_SIZE, position: 'absolute', right: GUTTER, bottom: SPACING.md },
  image: {
    width: ADD_BUTTON_SIZE.width + 2 * IMAGE_MARGIN,
    height: ADD_BUTTON_SIZE.height + 2 * IMAGE_MARGIN,
    margin: -IMAGE_MARGIN,
  },
});
