import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkCanvas } from '@/components/artwork/ArtworkCanvas';
import { DETAIL_TAG, FabricTag } from '@/components/artwork/FabricTag';
import { insetBounds } from '@/components/artwork/paths';
import { Placement } from '@/components/artwork/Placement';
import { SafetyPin } from '@/components/artwork/SafetyPin';
import { Sparkle } from '@/components/artwork/Sparkle';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';
import { TAG } from '@/constants/materials';
import type { Occasion } from '@/models/outfit';

const { width, height } = DETAIL_TAG;
const CANVAS_BOUNDS = insetBounds({ x: 0, y: 0, width, height }, -SPACING.lg);

/** A fabric tag with the pin fastened on it. */
export const WornTag = memo(function WornTag({ occasion }: { occasion: Occasion }): ReactElement {
  return (
    <View style={styles.tag}>
      <ArtworkCanvas bounds={CANVAS_BOUNDS}>
        <Placement x={width / 2}>
          <FabricTag occasion={occasion} shape={DETAIL_TAG} shadow="near" />
          <Placement x={-1} y={60} angle={-32} scale={0.92}>
            <SafetyPin />
          </Placement>
          <Sparkle x={31} y={29} radius={7} />
        </Placement>
      </ArtworkCanvas>
      <AppText variant="tagOccasion" maxScale="artwork" numberOfLines={1} style={styles.occasion}>
        {occasion.toUpperCase()}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: { width, height, justifyContent: 'flex-end', transform: [{ rotate: '-4deg' }] },
  occasion: { marginBottom: SPACING.lg, color: TAG.text, textAlign: 'center' },
});
