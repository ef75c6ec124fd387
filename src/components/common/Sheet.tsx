import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { SHEET_DURATION_MS } from '@/constants/durations';
import { GUTTER, RADIUS, SPACING } from '@/constants/layout';
import { useBackHandler } from '@/hooks/presentation/useBackHandler';
import { useEasedValue } from '@/hooks/presentation/useEasedValue';
import { useLayoutSize } from '@/hooks/presentation/useLayoutSize';
import { useMotionDuration } from '@/hooks/presentation/useReduceMotion';
import { createStylesHook, useTheme } from '@/hooks/presentation/useTheme';
import type { ScrollAnchor } from '@/models/formControllers';

import { ContentScrollView } from './ContentScrollView';

const CLOSE_DRAG_DISTANCE = 96;
const CLOSE_DRAG_VELOCITY = 900;

interface SheetProps {
  isClosing: boolean;
  /** Receives every way of closing: the scrim, dragging down, Back and the escape gesture. */
  onRequestClose: () => void;
  /** Stays in view and is the drag handle. */
  header: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** Covers the whole panel. */
  overlay?: ReactNode;
  scrollAnchor?: ScrollAnchor;
  background?: 'surface' | 'background';
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement {
  const { isClosing, header, footer, scrollAnchor, background = 'surface', children } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const requestClose = useLatestCallback(() => {
    if (!isClosing) props.onRequestClose();
  });
  useBackHandler(true, requestClose);

  const [{ height: panelHeight }, handlePanelLayout] = useLayoutSize(useWindowDimensions());
  const openProgress = useEasedValue(0, isClosing ? 0 : 1, SHEET_DURATION_MS);
  const dragOffset = useSharedValue(0);
  const duration = useMotionDuration(SHEET_DURATION_MS);
  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // The close request can be refused, so the drag offset always returns to 0.
      dragOffset.set(withTiming(0, { duration }));
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) {
        scheduleOnRN(requestClose);
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight + dragOffset.get() }],
  }));

  return (
    <View collapsable={false} style={StyleSheet.absoluteFill} onAccessibilityEscape={requestClose}>
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable
          testID="sheet-scrim"
          focusable={false}
          style={styles.fill}
          onPress={requestClose}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Animated.View
          onLayout={handlePanelLayout}
          style={[
            styles.panel,
            { backgroundColor: colors[background], paddingBottom: insets.bottom },
            isClosing && styles.inert,
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.grabber} />
              {header}
            </View>
          </GestureDetector>
          <ContentScrollView anchor={scrollAnchor} contentContainerStyle={styles.content}>
            {children}
          </ContentScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
          {props.overlay}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  grabber: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chipOutline,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));
