import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AddButton } from '@/components/common/AddButton';
import { Screen, ScreenHeader } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { InlineEditorContext } from '@/components/outfit-list/EditorRow';
import { OverdueButton } from '@/components/outfit-list/OverdueButton';
import { PlannedList } from '@/components/outfit-list/PlannedList';
import { SearchableContent } from '@/components/outfit-list/SearchableContent';
import { IMAGES } from '@/constants/images';
import { useLayoutSize } from '@/hooks/presentation/useLayoutSize';
import { useInlineEditor } from '@/hooks/useInlineEditor';
import { useOutfitSearch } from '@/hooks/useOutfitSearch';
import { usePlannedListScroll } from '@/hooks/usePlannedListScroll';
import type { ListRequest } from '@/hooks/usePlannedListScroll';
import { useActions, useModalStore, useQueryStore, useToday } from '@/hooks/useStores';
import { formatCount } from '@/models/labels';
import { countOverdueOutfits, groupByPlannedDate } from '@/models/listItems';

import type { TabScreenProps } from './TabScreenProps';

/** The index of the first outfit, which follows the first header. */
const FIRST_ROW_INDEX = 1;

export function AllScreen({ navigation, route: { params } }: TabScreenProps<'All'>): ReactElement {
  const today = useToday();
  const result = useQueryStore((state) => state.plannedOutfits);
  const refreshQueries = useQueryStore((state) => state.refreshQueries);
  const openSheet = useModalStore((state) => state.openSheet);
  const { deleteOutfit } = useActions();
  const { editor, expandRow } = useInlineEditor(() => navigation.navigate('All'));
  const editingOutfitId = editor?.outfitId;

  const [listRequest, setListRequest] = useState<ListRequest>({ query: '', ...params });
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setListRequest({ query: '', ...params });
  }

  const matches = useOutfitSearch(result.data, listRequest.query, editingOutfitId);
  const items = useMemo(() => groupByPlannedDate(matches), [matches]);
  const overdueCount = useMemo(() => countOverdueOutfits(matches, today), [matches, today]);
  // An Undo can take the edited outfit off the list.
  const editorIndex = useMemo(
    () => (editingOutfitId ? items.findIndex(({ id }) => id === editingOutfitId) : -1),
    [items, editingOutfitId],
  );
  const isEditorListed = editorIndex !== -1;

  const [listSize, handleListLayout] = useLayoutSize(useWindowDimensions());
  const [isScrolledDown, setIsScrolledDown] = useState(false);
  const handleFirstVisibleIndex = useLatestCallback((index: number) =>
    setIsScrolledDown(index > FIRST_ROW_INDEX),
  );
  const { listRef, startIndex, scrollToTop } = usePlannedListScroll({
    items,
    overdueCount,
    listRequest,
    viewportHeight: listSize.height,
    editorIndex,
  });

  function openQuickAdd(): void {
    openSheet({ type: 'quickAdd', plannedDate: today });
  }

  const outfitCount = result.data?.length;
  return (
    <Screen>
      <ScreenHeader
        title="All looks"
        subtitle={outfitCount ? `${formatCount(outfitCount, 'look')} waiting` : 'Your plans'}
      >
        {overdueCount > 0 && isScrolledDown && !isEditorListed ? (
          <OverdueButton overdueCount={overdueCount} onPress={scrollToTop} />
        ) : null}
      </ScreenHeader>
      <SearchableContent
        result={result}
        matchCount={matches.length}
        query={listRequest.query}
        onQueryChange={(query) => setListRequest({ query })}
        onRetry={refreshQueries}
        onLayout={handleListLayout}
        emptyState={
          <StatusMessage
            illustration={IMAGES.emptyRail}
            title="Your rail is empty. Add a look."
            message="Your plans wait here, by date."
            action={{ label: 'Plan a look', onPress: openQuickAdd }}
          />
        }
      >
        <InlineEditorContext value={editor}>
          <PlannedList
            listRef={listRef}
            items={items}
            today={today}
            editingOutfitId={editingOutfitId}
            initialScrollIndex={startIndex || undefined}
            onFirstVisibleIndexChange={handleFirstVisibleIndex}
            onOpen={expandRow}
            onDelete={deleteOutfit}
          />
        </InlineEditorContext>
      </SearchableContent>
      {/* The button would cover the editor's actions. */}
      {isEditorListed ? null : <AddButton onPress={openQuickAdd} />}
    </Screen>
  );
}
