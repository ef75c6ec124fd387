import { Group, LinearGradient, Path } from '@shopify/react-native-skia';
import type { Transforms3d } from '@shopify/react-native-skia';
import { memo, useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  clamp,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { PIN_CLASP_END_MS, PIN_DURATION_MS, PIN_SLIDE_END_MS } from '@/constants/durations';
import { SPARKLE } from '@/constants/materials';

import { ArtworkCanvas } from './ArtworkCanvas';
import { convertDegreesToRadians } from './paths';
import { Placement } from './Placement';
import { PIN_BACK_WIRE, PIN_CLASP, PIN_NEEDLE, SafetyPin } from './SafetyPin';
import { Glow, Sparkle } from './Sparkle';
import type { SparkleProps } from './Sparkle';

const CANVAS_RADIUS = 80;
export const PIN_ANGLE = -26;
const NEEDLE_OPEN_ANGLE = 24;
const SLIDE_DISTANCE = 34;

/** `delay` is a fraction of the sparkle phase. Each sparkle lasts for `SPARKLE_LIFETIME` of it. */
const SPARKLES = [
  { x: 38, y: -30, radius: 14, delay: 0 },
  { x: -42, y: -12, radius: 9, delay: 0.08 },
  { x: 22, y: 27, radius: 8, delay: 0.16 },
  { x: -10, y: -35, radius: 7, delay: 0.22 },
  { x: 54, y: 4, radius: 7.5, delay: 0.27 },
  { x: -48, y: 33, radius: 6, delay: 0.3 },
];
const SPARKLE_LIFETIME = 0.7;

/** Maps `value` from the interval [`start`, `end`] to [0, 1], clamped. */
function getProgress(value: number, start: number, end: number): number {
  'worklet';
  return clamp((value - start) / (end - start), 0, 1);
}

interface PhaseProps {
  /** 0 when the pin clasps, 1 when the animation ends. */
  sparklePhase: SharedValue<number>;
}

function AnimatedSparkle(props: SparkleProps & PhaseProps & { delay: number }): ReactElement {
  const { x, y, radius, delay, sparklePhase } = props;
  const transform = useDerivedValue(() => {
    const progress = getProgress(sparklePhase.get(), delay, delay + SPARKLE_LIFETIME);
    const spread = 0.8 + 0.25 * progress;
    return [
      { translateX: x * spread },
      { translateY: y * spread },
      { rotate: (progress - 0.5) * 0.7 },
      { scale: Math.sin(Math.PI * progress) },
    ];
  });
  return (
    <Group transform={transform}>
      <Sparkle x={0} y={0} radius={radius} />
    </Group>
  );
}

/** A band of light that travels from the coil to the clasp. */
function Glint({ sparklePhase }: PhaseProps): ReactElement {
  const start = useDerivedValue(() => ({ x: -66 + 120 * sparklePhase.get(), y: 0 }));
  const end = useDerivedValue(() => ({ x: start.get().x + 26, y: 6 }));
  return (
    <Group>
      <LinearGradient start={start} end={end} colors={SPARKLE.glintGradient} />
      <Path path={PIN_BACK_WIRE + PIN_NEEDLE} style="stroke" strokeWidth={2.4} />
      <Path path={PIN_CLASP} />
    </Group>
  );
}

interface PinAnimationProps {
  /** The pin's center, in the parent's coordinates. */
  x: number;
  y: number;
  scale: number;
}

/** Plays once on mount: the open pin slides in, clasps shut, glints and sparkles. */
export const PinAnimation = memo(function PinAnimation({
  x,
  y,
  scale,
}: PinAnimationProps): ReactElement {
  const elapsedMs = useSharedValue(0);
  useEffect(() => {
    elapsedMs.set(
      withTiming(PIN_DURATION_MS, { duration: PIN_DURATION_MS, easing: Easing.linear }),
    );
  }, [elapsedMs]);

  const pinOpacity = useDerivedValue(() => getProgress(elapsedMs.get(), 0, PIN_SLIDE_END_MS / 3));
  const pinTransform = useDerivedValue(() => {
    const remaining = (1 - getProgress(elapsedMs.get(), 0, PIN_SLIDE_END_MS)) ** 2;
    return [{ translateX: -SLIDE_DISTANCE * remaining }, { scale: 1 + 0.12 * remaining }];
  });
  const needleTransform = useDerivedValue<Transforms3d>(() => {
    const progress = getProgress(elapsedMs.get(), PIN_SLIDE_END_MS, PIN_CLASP_END_MS);
    return [{ rotate: convertDegreesToRadians(NEEDLE_OPEN_ANGLE * (1 - progress ** 2)) }];
  });
  const sparklePhase = useDerivedValue(() =>
    getProgress(elapsedMs.get(), PIN_CLASP_END_MS, PIN_DURATION_MS),
  );
  const glowOpacity = useDerivedValue(() => 0.7 * Math.sin(Math.PI * sparklePhase.get()));

  const radius = CANVAS_RADIUS * scale;
  return (
    <View testID="pin-animation" style={{ position: 'absolute', left: x, top: y }}>
      <ArtworkCanvas bounds={{ x: -radius, y: -radius, width: 2 * radius, height: 2 * radius }}>
        <Placement scale={scale}>
          <Group opacity={glowOpacity}>
            <Glow radius={54} />
          </Group>
          <Placement angle={PIN_ANGLE}>
            <Group opacity={pinOpacity} transform={pinTransform}>
              <SafetyPin needleTransform={needleTransform} />
              <Glint sparklePhase={sparklePhase} />
            </Group>
          </Placement>
          {SPARKLES.map((sparkle) => (
            <AnimatedSparkle key={sparkle.delay} {...sparkle} sparklePhase={sparklePhase} />
          ))}
        </Placement>
      </ArtworkCanvas>
    </View>
  );
});
