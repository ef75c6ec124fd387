import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { HANGER_TAG } from '@/components/artwork/FabricTag';
import { TAG_LABEL_BOUNDS } from '@/components/artwork/HangingTag';
import { AppText } from '@/components/common/AppText';
import { FADE_DURATION_MS } from '@/constants/durations';
import { RADIUS, SPACING } from '@/constants/layout';
import { TAG } from '@/constants/materials';
import { useEasedValue } from '@/hooks/presentation/useEasedValue';
import type { Outfit } from '@/models/outfit';
import { truncateText } from '@/models/text';

const MAX_TITLE_LENGTH = 18;

interface TagTextProps {
  outfit: Outfit;
  dateLabel: string;
  isToday: boolean;
  /** The pin takes the occasion's position, so the occasion fades out. */
  hasPin: boolean;
}

/** The text over a `HangingTag`. It is native text, because Skia has no font or emoji fallback. */
export function TagText({ outfit, dateLabel, isToday, hasPin }: TagTextProps): ReactElement {
  const occasionOpacity = useEasedValue(1, hasPin ? 0 : 1, FADE_DURATION_MS);
  const occasionStyle = useAnimatedStyle(() => ({ opacity: occasionOpacity.get() }));
  const fittedText = { maxScale: 'artwork', adjustsFontSizeToFit: true } as const;
  return (
    <View style={styles.tag}>
      <Animated.View style={[styles.occasionArea, occasionStyle]}>
        <AppText {...fittedText} variant="tagOccasion" numberOfLines={1} style={styles.fabricText}>
          {outfit.occasion.toUpperCase()}
        </AppText>
      </Animated.View>
      <View style={styles.titleArea}>
        <AppText {...fittedText} variant="tagTitle" numberOfLines={4} style={styles.title}>
          {truncateText(outfit.title, MAX_TITLE_LENGTH)}
        </AppText>
      </View>
      <View style={styles.dateArea}>
        <View style={isToday && styles.todayBadge}>
          <AppText
            {...fittedText}
            variant="tagDate"
            numberOfLines={1}
            style={isToday ? styles.todayText : styles.fabricText}
          >
            {dateLabel}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center', width: TAG_LABEL_BOUNDS.width, height: HANGER_TAG.height },
  occasionArea: { height: TAG_LABEL_BOUNDS.y, justifyContent: 'flex-end', paddingBottom: 7 },
  titleArea: { height: TAG_LABEL_BOUNDS.height, justifyContent: 'center', padding: 6 },
  dateArea: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.xs },
  fabricText: { color: TAG.text, textAlign: 'center' },
  title: { color: TAG.labelText, textAlign: 'center' },
  todayBadge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: TAG.todayBadge,
  },
  todayText: { color: TAG.todayText },
});
