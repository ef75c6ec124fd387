import { memo, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ArtworkCanvas } from '@/components/artwork/ArtworkCanvas';
import { FabricPatch, PATCH_MATERIALS } from '@/components/artwork/FabricPatch';
import type { PatchMaterial } from '@/components/artwork/FabricPatch';
import { HangerGlyph } from '@/components/artwork/HangerGlyph';
import { insetBounds } from '@/components/artwork/paths';
import { Placement } from '@/components/artwork/Placement';
import { SafetyPin } from '@/components/artwork/SafetyPin';
import { AppText } from '@/components/common/AppText';
import { COUNT_POP_DURATION_MS } from '@/constants/durations';
import { FELT } from '@/constants/materials';
import { useReduceMotion } from '@/hooks/presentation/useReduceMotion';
import { formatNumber } from '@/models/labels';

const SHADOW_MARGIN = 12;
/** A narrow phone is also a short one, where smaller patches keep the tags' dates in view. */
const COMPACT_MAX_WIDTH = 150;
const SIZES = {
  regular: {
    height: 100,
    paddingLeft: 22,
    countVariant: 'patchCount',
    labelVariant: 'label',
    emblemScale: 1,
  },
  compact: {
    height: 68,
    paddingLeft: 16,
    countVariant: 'sheetTitle',
    labelVariant: 'caption',
    emblemScale: 0.68,
  },
} as const;

function getSize(width: number): (typeof SIZES)[keyof typeof SIZES] {
  return width <= COMPACT_MAX_WIDTH ? SIZES.compact : SIZES.regular;
}

/** An upper bound for one character of the count, and the room that the emblem needs beside it. */
const DIGIT_WIDTH = 25;
const EMBLEM_WIDTH = 82;

/** Each is centered on the origin. */
const EMBLEMS = {
  felt: (
    <Placement x={-14} y={-18} scale={1.5}>
      <HangerGlyph color={FELT.stitch} />
    </Placement>
  ),
  linen: (
    <Placement angle={-32} scale={0.62}>
      <SafetyPin />
    </Placement>
  ),
};

interface PatchDrawingProps {
  material: PatchMaterial;
  width: number;
  hasEmblem: boolean;
}

const PatchDrawing = memo(function PatchDrawing(props: PatchDrawingProps): ReactElement {
  const { material, width, hasEmblem } = props;
  const { height, emblemScale } = getSize(width);
  const bounds = { x: 0, y: 0, width, height };
  return (
    <ArtworkCanvas bounds={insetBounds(bounds, -SHADOW_MARGIN)}>
      <FabricPatch material={material} bounds={bounds} />
      {hasEmblem ? (
        <Placement x={width - 38 * emblemScale - 7} y={38 * emblemScale} scale={emblemScale}>
          {EMBLEMS[material]}
        </Placement>
      ) : null}
    </ArtworkCanvas>
  );
});

interface CounterPatchProps {
  material: PatchMaterial;
  label: string;
  count: number;
  width: number;
}

export function CounterPatch({ material, label, count, width }: CounterPatchProps): ReactElement {
  const isMotionReduced = useReduceMotion();
  const countScale = useSharedValue(1);
  const previousCountRef = useRef(count);
  useEffect(() => {
    const hasChanged = previousCountRef.current !== count;
    previousCountRef.current = count;
    if (!hasChanged || isMotionReduced) return;
    const config = { duration: COUNT_POP_DURATION_MS / 2 };
    countScale.set(withSequence(withTiming(1.25, config), withTiming(1, config)));
  }, [count, countScale, isMotionReduced]);
  const countStyle = useAnimatedStyle(() => ({ transform: [{ scale: countScale.get() }] }));

  const countText = formatNumber(count);
  const { height, paddingLeft, countVariant, labelVariant, emblemScale } = getSize(width);
  const textProps = {
    maxScale: 'artwork',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    style: { color: PATCH_MATERIALS[material].text },
  } as const;
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${count}`}
      style={{ width, transform: [{ rotate: material === 'felt' ? '-1deg' : '1deg' }] }}
    >
      <PatchDrawing
        material={material}
        width={width}
        hasEmblem={(countText.length * DIGIT_WIDTH + EMBLEM_WIDTH) * emblemScale <= width}
      />
      <View style={[styles.content, { height, paddingLeft }]}>
        <Animated.View style={[styles.count, countStyle]}>
          <AppText {...textProps} variant={countVariant}>
            {countText}
          </AppText>
        </Animated.View>
        <AppText {...textProps} variant={labelVariant}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingRight: 14 },
  count: { alignSelf: 'flex-start', maxWidth: '100%' },
});
