import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useState } from 'react';
import type { ReactElement, Ref } from 'react';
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
  onOpen: (id: string) => void;
  onDelete: (id: string) => void;
}

export const PlannedList = memo(function PlannedList(props: PlannedListProps): ReactElement {
  const { listRef, items, today, editingOutfitId, initialScrollIndex } = props;

  // The swipe state lives outside the recycled rows, and only one row is swiped at a time.
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const openOutfit = useLatestCallback((id: string) => {
    setSwipedId(null);
    props.onOpen(id);
  });
  const deleteOutfit = useLatestCallback((id: string) => {
    setSwipedId(null);
    props.onDelete(id);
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
          onDelete={deleteOutfit}
          isSwiped={item.id === swipedId}
          onSwipe={setSwipedId}
        />
      );
    },
    [today, editingOutfitId, swipedId, openOutfit, deleteOutfit],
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
      onScrollBeginDrag={() => setSwipedId(null)}
    />
  );
});
