import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { POLE_CENTER_Y, RAIL_HEIGHT } from '@/components/artwork/RailBackdrop';
import { AppText } from '@/components/common/AppText';
import { FADE_DURATION_MS } from '@/constants/durations';
import { SPACING } from '@/constants/layout';
import { useReduceMotion } from '@/hooks/presentation/useReduceMotion';
import { useTheme } from '@/hooks/presentation/useTheme';
import type { CalendarDate } from '@/models/calendarDate';
import { RAIL_CAPACITY } from '@/models/outfit';
import type { Outfit } from '@/models/outfit';

import { RailFixture } from './RailFixture';
import { RailHanger } from './RailHanger';
import { computeRailLayout } from './railLayout';
import { useRailEntries } from './useRailEntries';

function EmptyRailMessage(): ReactElement {
  return (
    <View style={styles.emptyMessage}>
      <AppText variant="sheetTitle" role="heading" style={styles.emptyText}>
        Nothing hanging yet
      </AppText>
      <AppText variant="body" color="textSecondary" style={styles.emptyText}>
        Pick tonight, and the morning is easy.
      </AppText>
    </View>
  );
}

interface RailProps {
  outfits: Outfit[];
  today: CalendarDate;
  width: number;
  isVisible: boolean;
  pinningOutfitIds: string[];
  /** The rail scrolls to this outfit when the value changes. */
  scrollTargetOutfitId: string | null;
  onOpen: (outfit: Outfit) => void;
  onMarkWorn: (outfit: Outfit) => void;
}

export function Rail(props: RailProps): ReactElement {
  const { today, width, isVisible, pinningOutfitIds, scrollTargetOutfitId } = props;
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  // A hidden rail keeps its hangers, so a write on another tab draws no canvas.
  const [outfits, setOutfits] = useState(props.outfits);
  if (isVisible && outfits !== props.outfits) setOutfits(props.outfits);
  const entries = useRailEntries(outfits);
  const { contentWidth, hookPositions } = computeRailLayout(width, outfits.length);
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));

  function getHookX(outfitId: string | null): number | undefined {
    return hookPositions[outfits.findIndex(({ id }) => id === outfitId)];
  }

  const scrollToTargetOutfit = useLatestCallback(() => {
    const hookX = getHookX(scrollTargetOutfitId);
    if (hookX === undefined) return;
    const x = Math.min(Math.max(0, hookX - width / 2), contentWidth - width);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  });
  useEffect(() => {
    // The delay lets the native scroll view take its new content width.
    const timer = setTimeout(scrollToTargetOutfit, FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [scrollTargetOutfitId, scrollToTargetOutfit]);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [today]);

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      onScroll={handleScroll}
      horizontal
      bounces={false}
      overScrollMode="never"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, { backgroundColor: colors.wall }]}
    >
      <View style={[styles.content, { width: contentWidth }]}>
        <RailFixture maxWidth={computeRailLayout(width, RAIL_CAPACITY).contentWidth} />
        {entries.map((entry, index) => (
          <RailHanger
            key={entry.outfit.id}
            {...entry}
            index={index}
            hookX={getHookX(entry.outfit.id)}
            today={today}
            isPinning={pinningOutfitIds.includes(entry.outfit.id)}
            isRailVisible={isVisible}
            scrollOffset={scrollOffset}
            onOpen={props.onOpen}
            onMarkWorn={props.onMarkWorn}
          />
        ))}
        {entries.length === 0 ? <EmptyRailMessage /> : null}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { height: RAIL_HEIGHT, overflow: 'hidden' },
  emptyMessage: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingTop: POLE_CENTER_Y / 2,
  },
  emptyText: { textAlign: 'center' },
});
