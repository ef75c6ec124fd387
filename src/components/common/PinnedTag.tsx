import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkCanvas } from '@/components/artwork/ArtworkCanvas';
import { DETAIL_TAG, FabricTag } from '@/components/artwork/FabricTag';
import { insetBounds } from '@/components/artwork/paths';
import { PIN_ANGLE, PinAnimation } from '@/components/artwork/PinAnimation';
import { Placement } from '@/components/artwork/Placement';
import { SafetyPin } from '@/components/artwork/SafetyPin';
import { Sparkle } from '@/components/artwork/Sparkle';
import { SPACING } from '@/constants/layout';
import { TAG } from '@/constants/materials';
import type { Occasion } from '@/models/outfit';

import { AppText } from './AppText';

const { width, height } = DETAIL_TAG;
const CANVAS_BOUNDS = insetBounds({ x: 0, y: 0, width, height }, -SPACING.lg);
const PIN_POSITION = { x: width / 2 - 1, y: 64, scale: 1.04 };

interface PinnedTagProps {
  occasion: Occasion;
  /** Plays the pin animation on mount. Otherwise the pin is already fastened. */
  isAnimated?: boolean;
}

export const PinnedTag = memo(function PinnedTag(props: PinnedTagProps): ReactElement {
  const { occasion, isAnimated } = props;
  return (
    <View style={styles.tag}>
      <ArtworkCanvas bounds={CANVAS_BOUNDS}>
        <Placement x={width / 2}>
          <FabricTag occasion={occasion} shape={DETAIL_TAG} shadow="near" />
        </Placement>
        {isAnimated ? null : (
          <Placement {...PIN_POSITION} angle={PIN_ANGLE}>
            <SafetyPin />
            <Sparkle x={42} y={-17} radius={7} />
          </Placement>
        )}
      </ArtworkCanvas>
      <AppText variant="tagOccasion" maxScale="artwork" numberOfLines={1} style={styles.occasion}>
        {occasion.toUpperCase()}
      </AppText>
      {isAnimated ? <PinAnimation {...PIN_POSITION} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  tag: { width, height, justifyContent: 'flex-end', transform: [{ rotate: '-4deg' }] },
  occasion: { marginBottom: SPACING.xl - SPACING.xs, color: TAG.text, textAlign: 'center' },
});
