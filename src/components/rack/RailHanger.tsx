import { memo, useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { ArtworkCanvas } from '@/components/artwork/ArtworkCanvas';
import { HANGER_TAG } from '@/components/artwork/FabricTag';
import { HangingTag, TAG_TOP } from '@/components/artwork/HangingTag';
import { POLE_RADIUS } from '@/components/artwork/OakPole';
import { PaddedHanger } from '@/components/artwork/PaddedHanger';
import { PinAnimation } from '@/components/artwork/PinAnimation';
import { Placement } from '@/components/artwork/Placement';
import { POLE_CENTER_Y } from '@/components/artwork/RailBackdrop';
import { createAccessibilityAction } from '@/components/common/accessibilityAction';
import { LONG_PRESS_DURATION_MS, PRESS_RELEASE_DURATION_MS } from '@/constants/durations';
import { useReduceMotion } from '@/hooks/presentation/useReduceMotion';
import type { CalendarDate } from '@/models/calendarDate';
import { formatHangerDate } from '@/models/labels';
import type { Outfit } from '@/models/outfit';

import { TagText } from './TagText';
import { LANDING_DELAY_MS, useHangerPosition } from './useHangerPosition';
import { useHangerSwing } from './useHangerSwing';
import type { RailEntry } from './useRailEntries';

// The view's top edge is the top of the pole, so the hanger rotates about its top center.
const WIDTH = 108;
const TAG_Y = POLE_RADIUS + TAG_TOP;
const CANVAS_BOUNDS = { x: -14, y: -6, width: WIDTH + 32, height: TAG_Y + HANGER_TAG.height + 34 };
const LIFT_DISTANCE = 34;

/** A small tilt in degrees, constant for an outfit, so the tags do not hang in perfect parallel. */
function getRestingAngle({ createdAt }: Outfit): number {
  return ((createdAt % 3) - 1) * 0.45;
}

// Memoized, because each render of a canvas redraws it. Motion transforms the view instead.
const HangerDrawing = memo(function HangerDrawing({
  occasion,
  isOnPole,
}: ComponentProps<typeof PaddedHanger>): ReactElement {
  return (
    <ArtworkCanvas bounds={CANVAS_BOUNDS}>
      <Placement x={WIDTH / 2} y={POLE_RADIUS}>
        <HangingTag occasion={occasion} />
        <PaddedHanger occasion={occasion} isOnPole={isOnPole} />
      </Placement>
    </ArtworkCanvas>
  );
});

interface RailHangerProps extends RailEntry {
  index: number;
  hookX: number | undefined;
  today: CalendarDate;
  isPinning: boolean;
  isRailVisible: boolean;
  scrollOffset: SharedValue<number>;
  onOpen: (outfit: Outfit) => void;
  onMarkWorn: (outfit: Outfit) => void;
}

export function RailHanger(props: RailHangerProps): ReactElement {
  const { outfit, phase, index, hookX, today, isPinning, isRailVisible, scrollOffset } = props;
  const isMotionReduced = useReduceMotion();
  const isRemoved = phase === 'removed';
  const isInert = isPinning || isRemoved;
  const dateLabel = formatHangerDate(outfit.plannedDate, today);
  const markWorn = useLatestCallback(() => props.onMarkWorn(outfit));

  // The pin stays on the tag while the hanger lifts off.
  const [hasPin, setHasPin] = useState(false);
  const needsPin = isPinning || (hasPin && isRemoved);
  if (hasPin !== needsPin) setHasPin(needsPin);

  const { x, liftProgress } = useHangerPosition(phase, hookX);
  const landingDelayMs = phase === 'added' ? LANDING_DELAY_MS : 0;
  const angle = useHangerSwing({ index, isRailVisible, landingDelayMs, scrollOffset });
  const restingAngle = getRestingAngle(outfit);
  const pressProgress = useSharedValue(0);

  const longPressGesture = Gesture.LongPress()
    .enabled(!isInert)
    .minDuration(LONG_PRESS_DURATION_MS)
    .onBegin(() => {
      if (!isMotionReduced) pressProgress.set(withTiming(1, { duration: LONG_PRESS_DURATION_MS }));
    })
    .onStart(() => {
      pressProgress.set(withTiming(0, { duration: PRESS_RELEASE_DURATION_MS }));
      scheduleOnRN(markWorn);
    })
    .onFinalize(() => pressProgress.set(withTiming(0, { duration: PRESS_RELEASE_DURATION_MS })));

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - liftProgress.get() ** 2,
    transform: [
      { translateX: x.get() },
      { translateY: 1.5 * pressProgress.get() - LIFT_DISTANCE * liftProgress.get() },
      { rotate: `${restingAngle + angle.get() + 1.2 * pressProgress.get()}deg` },
      { scaleY: 1 + 0.025 * pressProgress.get() },
    ],
  }));

  return (
    <GestureDetector gesture={longPressGesture} touchAction="manipulation">
      <Animated.View aria-hidden={isRemoved} style={[styles.hanger, animatedStyle]}>
        <HangerDrawing occasion={outfit.occasion} isOnPole={!isRemoved} />
        <Pressable
          role="button"
          accessibilityLabel={`${outfit.title}, ${outfit.occasion}, ${dateLabel}`}
          {...createAccessibilityAction('Mark worn', markWorn)}
          disabled={isInert}
          onPress={() => props.onOpen(outfit)}
          // The gesture handles the long press. This keeps its release from counting as a tap too.
          onLongPress={() => undefined}
          delayLongPress={LONG_PRESS_DURATION_MS}
          style={styles.target}
        >
          <TagText
            hasPin={hasPin}
            outfit={outfit}
            dateLabel={dateLabel}
            isToday={outfit.plannedDate === today}
          />
        </Pressable>
        {hasPin ? <PinAnimation x={WIDTH / 2} y={TAG_Y + 31} scale={1.08} /> : null}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hanger: {
    position: 'absolute',
    left: -WIDTH / 2,
    top: POLE_CENTER_Y - POLE_RADIUS,
    width: WIDTH,
    transformOrigin: 'center top',
  },
  target: { paddingTop: TAG_Y },
});
