import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PinnedTag } from '@/components/common/PinnedTag';
import { FADE_DURATION_MS } from '@/constants/durations';
import { RADIUS } from '@/constants/layout';
import { useEasedValue } from '@/hooks/presentation/useEasedValue';
import { createStylesHook } from '@/hooks/presentation/useTheme';
import type { Occasion } from '@/models/outfit';

/** Near the Mark worn button, which is the part of a tall editor that is certain to be in view. */
const TAG_BOTTOM = 150;

/** Covers an editor, blocking its touches, and plays the pin on the outfit's tag. */
export function PinOverlay({ occasion }: { occasion: Occasion }): ReactElement {
  const styles = useStyles();
  const opacity = useEasedValue(0, 1, FADE_DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.overlay, fadeStyle]}>
      <View style={styles.scrim} />
      <PinnedTag occasion={occasion} isAnimated />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: TAG_BOTTOM,
  },
  scrim: {
    ...StyleSheet.absoluteFill,
    opacity: 0.9,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
