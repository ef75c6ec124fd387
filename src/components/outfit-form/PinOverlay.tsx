import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PinnedTag } from '@/components/common/PinnedTag';
import { FADE_DURATION_MS } from '@/constants/durations';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { useEasedValue } from '@/hooks/presentation/useEasedValue';
import { createStylesHook } from '@/hooks/presentation/useTheme';
import type { Occasion } from '@/models/outfit';

interface PinOverlayProps {
  occasion: Occasion;
  /** An editor that can scroll partly out of view shows the tag at the bottom, by Mark worn. */
  tagPosition: 'center' | 'bottom';
}

/** Covers an editor, blocking its touches, and plays the pin on the outfit's tag. */
export function PinOverlay({ occasion, tagPosition }: PinOverlayProps): ReactElement {
  const styles = useStyles();
  const opacity = useEasedValue(0, 1, FADE_DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.overlay, styles[tagPosition], fadeStyle]}>
      <View style={styles.scrim} />
      <PinnedTag occasion={occasion} isAnimated />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
  },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end', paddingBottom: CONTROL_HEIGHT },
  scrim: {
    ...StyleSheet.absoluteFill,
    opacity: 0.9,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
