import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RAIL_HEIGHT } from '@/components/artwork/RailBackdrop';
import { AddButton } from '@/components/common/AddButton';
import { ContentScrollView } from '@/components/common/ContentScrollView';
import { IconButton } from '@/components/common/IconButton';
import { ScaledView } from '@/components/common/ScaledView';
import { Screen, ScreenHeader } from '@/components/common/Screen';
import { ReadErrorMessage } from '@/components/common/StatusMessage';
import { CounterPatch } from '@/components/rack/CounterPatch';
import { RackHint } from '@/components/rack/RackHint';
import { Rail } from '@/components/rack/Rail';
import { WeekStrip } from '@/components/rack/WeekStrip';
import { GUTTER, SPACING } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/presentation/useLayoutSize';
import {
  useActions,
  useModalStore,
  useMotionStore,
  useQueryStore,
  useToday,
} from '@/hooks/useStores';
import { formatLongDate } from '@/models/labels';
import type { WeekDay } from '@/models/week';

import type { TabScreenProps } from './TabScreenProps';

/** On a shorter screen the rail shrinks, so that whole tags are in view without scrolling. */
const SHORT_SCREEN_HEIGHT = 580;
const SHORT_SCREEN_RAIL_SCALE = 0.85;

export function RackScreen({ navigation }: TabScreenProps<'Rack'>): ReactElement {
  const today = useToday();
  const rack = useQueryStore((state) => state.rack.data);
  const refreshQueries = useQueryStore((state) => state.refreshQueries);
  const setActiveTab = useQueryStore((state) => state.setActiveTab);
  const openSheet = useModalStore((state) => state.openSheet);
  const pinningOutfitIds = useMotionStore((state) => state.pinningOutfitIds);
  const lastCreatedOutfitId = useMotionStore((state) => state.lastCreatedOutfitId);
  const { markOutfitWorn } = useActions();
  const isFocused = useIsFocused();
  const [{ width, height }, handleLayout] = useLayoutSize(useWindowDimensions());

  async function openDay({
    date,
    plannedOutfits,
    wornOutfits: [wornOutfit],
  }: WeekDay): Promise<void> {
    if (plannedOutfits.length > 0) {
      // The list must be current before All looks up the date's position in it.
      await setActiveTab('All');
      navigation.navigate('All', { date });
    } else if (wornOutfit) {
      openSheet({ type: 'wornDetail', outfit: wornOutfit });
    } else {
      openSheet({ type: 'quickAdd', plannedDate: date });
    }
  }

  const header = (
    <ScreenHeader title="Your rack" subtitle={formatLongDate(today)}>
      <IconButton
        icon="settings-outline"
        accessibilityLabel="Settings"
        onPress={() => openSheet({ type: 'settings' })}
      />
    </ScreenHeader>
  );

  // Rack is loaded before the first render, so absent data means that the read failed.
  if (!rack) {
    return (
      <Screen onLayout={handleLayout}>
        {header}
        <ReadErrorMessage onRetry={refreshQueries} />
      </Screen>
    );
  }

  const railScale = height < SHORT_SCREEN_HEIGHT ? SHORT_SCREEN_RAIL_SCALE : 1;
  const patchWidth = (width - 2 * GUTTER - SPACING.md) / 2;
  return (
    <Screen onLayout={handleLayout}>
      <ContentScrollView contentContainerStyle={styles.content}>
        {header}
        <View style={styles.patches}>
          <CounterPatch
            material="felt"
            label="Planned this week"
            count={rack.plannedCount}
            width={patchWidth}
          />
          <CounterPatch
            material="linen"
            label="Worn this week"
            count={rack.wornCount}
            width={patchWidth}
          />
        </View>
        <ScaledView scale={railScale} width={width} contentHeight={RAIL_HEIGHT}>
          <Rail
            outfits={rack.upcomingOutfits}
            today={today}
            width={width / railScale}
            isVisible={isFocused}
            pinningOutfitIds={pinningOutfitIds}
            scrollTargetOutfitId={lastCreatedOutfitId}
            onOpen={(outfit) => openSheet({ type: 'editor', outfit })}
            onMarkWorn={markOutfitWorn}
          />
        </ScaledView>
        <WeekStrip
          week={rack.week}
          days={rack.weekDays}
          today={today}
          width={width}
          onDayPress={openDay}
        />
      </ContentScrollView>
      <RackHint isRailEmpty={rack.upcomingOutfits.length === 0} />
      <AddButton onPress={() => openSheet({ type: 'quickAdd', plannedDate: today })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.xs },
  patches: {
    flexGrow: 0.5,
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.lg,
  },
});
