import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useRef } from 'react';
import type { ReactElement, Ref } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import useLatestCallback from 'use-latest-callback';

import type { CalendarDate } from '@/models/calendarDate';
import { isSectionHeader } from '@/models/listItems';
import type { ListItem } from '@/models/listItems';
import type { Outfit } from '@/models/outfit';

import { EditorRow } from './EditorRow';
import { getItemType, OutfitList } from './OutfitList';
import type { OutfitListRef } from './OutfitList';
import { PlannedRow } from './PlannedRow';
import { DateHeader } from './SectionHeaders';

const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 50 };

interface PlannedListProps {
  listRef: Ref<OutfitListRef<Outfit>>;
  items: ListItem<Outfit>[];
  today: CalendarDate;
  editingOutfitId: string | undefined;
  initialScrollIndex: number | undefined;
  onFirstVisibleIndexChange: (index: number) => void;
  onOpen: (outfit: Outfit) => void;
  onDelete: (id: string) => void;
}

export const PlannedList = memo(function PlannedList(props: PlannedListProps): ReactElement {
  const { listRef, items, today, editingOutfitId, initialScrollIndex, onDelete } = props;

  // Only one row is swiped open at a time.
  const swipedRowRef = useRef<SwipeableMethods | null>(null);
  const setSwipedRow = useLatestCallback((swipeable: SwipeableMethods | null) => {
    if (swipedRowRef.current !== swipeable) swipedRowRef.current?.close();
    swipedRowRef.current = swipeable;
  });
  const openOutfit = useLatestCallback((outfit: Outfit) => {
    setSwipedRow(null);
    props.onOpen(outfit);
  });

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListItem<Outfit>>) => {
      if (isSectionHeader(item)) return <DateHeader date={item.sectionDate} today={today} />;
      if (item.id === editingOutfitId) return <EditorRow key={item.id} />;
      return (
        <PlannedRow
          outfit={item}
          today={today}
          onOpen={openOutfit}
          onDelete={onDelete}
          onSwipeStart={setSwipedRow}
        />
      );
    },
    [today, editingOutfitId, openOutfit, onDelete, setSwipedRow],
  );

  return (
    <OutfitList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={(item) => (item.id === editingOutfitId ? 'editor' : getItemType(item))}
      initialScrollIndex={initialScrollIndex}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        props.onFirstVisibleIndexChange(viewableItems[0]?.index ?? 0)
      }
      onScrollBeginDrag={() => setSwipedRow(null)}
    />
  );
});
