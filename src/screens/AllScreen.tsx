import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AddButton } from '@/components/common/AddButton';
import { Screen, ScreenHeader } from '@/components/common/Screen';
import { ReadErrorMessage, StatusMessage } from '@/components/common/StatusMessage';
import { InlineEditorContext } from '@/components/outfit-list/EditorRow';
import { NoSearchResults } from '@/components/outfit-list/NoSearchResults';
import { OverdueButton } from '@/components/outfit-list/OverdueButton';
import { PlannedList } from '@/components/outfit-list/PlannedList';
import { SearchField } from '@/components/outfit-list/SearchField';
import { ROW_EXPAND_DURATION_MS } from '@/constants/durations';
import { IMAGES } from '@/constants/images';
import { useBackHandler } from '@/hooks/presentation/useBackHandler';
import { useLayoutSize } from '@/hooks/presentation/useLayoutSize';
import { useMotionDuration } from '@/hooks/presentation/useReduceMotion';
import { useOutfitEditor } from '@/hooks/useOutfitEditor';
import { useOutfitSearch } from '@/hooks/useOutfitSearch';
import { usePlannedListScroll } from '@/hooks/usePlannedListScroll';
import type { PlannedListView } from '@/hooks/usePlannedListScroll';
import { useActions, useModalStore, useQueryStore, useToday } from '@/hooks/useStores';
import { formatCount } from '@/models/labels';
import { countOverdueOutfits, groupByPlannedDate } from '@/models/listItems';

import type { TabScreenProps } from './TabScreenProps';

/** The index of the first outfit, which follows the first header. */
const FIRST_ROW_INDEX = 1;

export function AllScreen({ route: { params } }: TabScreenProps<'All'>): ReactElement {
  const today = useToday();
  const { status, data: outfits } = useQueryStore((state) => state.plannedOutfits);
  const refreshQueries = useQueryStore((state) => state.refreshQueries);
  const openSheet = useModalStore((state) => state.openSheet);
  const isSheetOpen = useModalStore((state) => state.sheet !== null);
  const { deleteOutfit } = useActions();
  const isForeground = useIsFocused() && !isSheetOpen;

  const [view, setView] = useState<PlannedListView>({ query: '', ...params });
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setView({ query: '', ...params });
  }

  const closeDurationMs = useMotionDuration(ROW_EXPAND_DURATION_MS);
  const { editor, openOutfit } = useOutfitEditor({ initialOutfit: null, closeDurationMs });
  const editingOutfitId = editor?.outfitId;
  const closeEditor = useLatestCallback(() => void editor?.requestClose());
  useBackHandler(isForeground && editor !== null, closeEditor);
  useEffect(() => {
    if (!isForeground) closeEditor();
  }, [isForeground, closeEditor]);

  const matches = useOutfitSearch(outfits, view.query, editingOutfitId);
  const items = useMemo(() => groupByPlannedDate(matches), [matches]);
  const overdueCount = useMemo(() => countOverdueOutfits(matches, today), [matches, today]);

  const [listSize, handleListLayout] = useLayoutSize(useWindowDimensions());
  const [isScrolledDown, setIsScrolledDown] = useState(false);
  const handleFirstVisibleIndex = useLatestCallback((index: number) =>
    setIsScrolledDown(index > FIRST_ROW_INDEX),
  );
  const { listRef, startIndex, scrollToTop } = usePlannedListScroll({
    items,
    overdueCount,
    view,
    viewportHeight: listSize.height,
    editingOutfitId,
  });

  function openQuickAdd(): void {
    openSheet({ type: 'quickAdd', plannedDate: today });
  }

  function renderContent(): ReactNode {
    if (status === 'loading') return null;
    if (status === 'error') return <ReadErrorMessage onRetry={refreshQueries} />;
    if (outfits.length === 0) {
      return (
        <StatusMessage
          illustration={IMAGES.emptyRail}
          title="Your rail is empty. Add a look."
          message="Your plans wait here, by date."
          action={{ label: 'Plan a look', onPress: openQuickAdd }}
        />
      );
    }
    if (items.length === 0) {
      return <NoSearchResults query={view.query} onClear={() => setView({ query: '' })} />;
    }
    return (
      <PlannedList
        listRef={listRef}
        items={items}
        today={today}
        editingOutfitId={editingOutfitId}
        initialScrollIndex={startIndex || undefined}
        onFirstVisibleIndexChange={handleFirstVisibleIndex}
        onOpen={openOutfit}
        onDelete={deleteOutfit}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="All looks"
        subtitle={outfits?.length ? `${formatCount(outfits.length, 'look')} waiting` : 'Your plans'}
      >
        {overdueCount > 0 && isScrolledDown && !editor ? (
          <OverdueButton overdueCount={overdueCount} onPress={scrollToTop} />
        ) : null}
      </ScreenHeader>
      {outfits?.length === 0 ? null : (
        <SearchField query={view.query} onChange={(query) => setView({ query })} />
      )}
      <View onLayout={handleListLayout} style={styles.list}>
        <InlineEditorContext value={editor}>{renderContent()}</InlineEditorContext>
      </View>
      {/* The button would cover the editor's actions. */}
      {editor ? null : <AddButton onPress={openQuickAdd} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
