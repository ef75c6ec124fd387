import { useLayoutEffect, useMemo, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { FADE_DURATION_MS } from '@/constants/durations';
import { RADIUS, SPACING } from '@/constants/layout';
import { useMotionDuration } from '@/hooks/presentation/useReduceMotion';
import { createStylesHook } from '@/hooks/presentation/useTheme';

const BUTTON_WIDTH = 88;
const ACTIVATION_DISTANCE = 12;
/** A release counts as continuing at its velocity for this many seconds. */
const PROJECTION_SECONDS = 0.05;

interface SwipeToDeleteProps {
  /** A new value, as in a recycled row, resets the position without animation. */
  outfitId: string;
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

/**
 * Reveals a Delete button under a card. It replaces gesture-handler's Swipeable, which mounts two
 * gestures, several animated views and the hidden button for every row.
 */
export function SwipeToDelete(props: SwipeToDeleteProps): ReactElement {
  const { outfitId, isSwiped, onDelete, children } = props;
  const styles = useStyles();
  const duration = useMotionDuration(FADE_DURATION_MS);
  const setSwiped = useLatestCallback(props.onSwipedChange);
  const offset = useSharedValue(isSwiped ? -BUTTON_WIDTH : 0);

  const previousPropsRef = useRef({ outfitId, isSwiped });
  useLayoutEffect(() => {
    const previousProps = previousPropsRef.current;
    previousPropsRef.current = { outfitId, isSwiped };
    if (outfitId !== previousProps.outfitId) offset.set(isSwiped ? -BUTTON_WIDTH : 0);
    else if (previousProps.isSwiped && !isSwiped) offset.set(withTiming(0, { duration }));
  }, [outfitId, isSwiped, offset, duration]);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setSwiped, true))
        .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -BUTTON_WIDTH, 0)))
        .onEnd(({ velocityX }) => {
          const isOpen = offset.get() + velocityX * PROJECTION_SECONDS < -BUTTON_WIDTH / 2;
          offset.set(withTiming(isOpen ? -BUTTON_WIDTH : 0, { duration }));
          scheduleOnRN(setSwiped, isOpen);
        }),
    [offset, duration, setSwiped],
  );
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      <View style={styles.underlay}>
        {isSwiped ? (
          <Touchable accessibilityLabel="Delete" onPress={onDelete} style={styles.button}>
            <Icon name="trash-outline" size={22} color="onPrimary" />
            <AppText variant="captionStrong" color="onPrimary">
              Delete
            </AppText>
          </Touchable>
        ) : null}
      </View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={cardStyle}>
          {children}
          {isSwiped ? (
            <Pressable
              aria-hidden
              focusable={false}
              onPress={() => setSwiped(false)}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The inset keeps the color from showing around the closed card's antialiased corners.
  underlay: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 1,
    width: BUTTON_WIDTH + 2 * RADIUS.card,
    alignItems: 'flex-end',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  button: {
    flex: 1,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
