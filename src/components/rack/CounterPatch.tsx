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

const HEIGHT = 96;
const SHADOW_MARGIN = 12;
const NARROW_WIDTH = 160;
/** An upper bound for one character of the count, and the room that the emblem needs beside it. */
const DIGIT_WIDTH = 25;
const EMBLEM_WIDTH = 82;

interface PatchDrawingProps {
  material: PatchMaterial;
  width: number;
  hasEmblem: boolean;
}

const PatchDrawing = memo(function PatchDrawing(props: PatchDrawingProps): ReactElement {
  const { material, width, hasEmblem } = props;
  const bounds = { x: 0, y: 0, width, height: HEIGHT };
  return (
    <ArtworkCanvas bounds={insetBounds(bounds, -SHADOW_MARGIN)}>
      <FabricPatch material={material} bounds={bounds} />
      {hasEmblem && material === 'felt' ? (
        <Placement x={width - 57} y={18} scale={1.5}>
          <HangerGlyph color={FELT.stitch} />
        </Placement>
      ) : null}
      {hasEmblem && material === 'linen' ? (
        <Placement x={width - 42} y={36} angle={-32} scale={0.62}>
          <SafetyPin />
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
  const isNarrow = width < NARROW_WIDTH;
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
        hasEmblem={countText.length * DIGIT_WIDTH + EMBLEM_WIDTH <= width}
      />
      <View style={[styles.content, isNarrow && styles.narrowContent]}>
        <Animated.View style={[styles.count, countStyle]}>
          <AppText {...textProps} variant="patchCount">
            {countText}
          </AppText>
        </Animated.View>
        <AppText {...textProps} variant={isNarrow ? 'captionStrong' : 'label'}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { height: HEIGHT, justifyContent: 'center', paddingLeft: 22, paddingRight: 14 },
  narrowContent: { paddingLeft: 17 },
  count: { alignSelf: 'flex-start', maxWidth: '100%' },
});
