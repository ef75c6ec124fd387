import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import type { RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { FADE_DURATION_MS, ROW_EXPAND_DURATION_MS } from '@/constants/durations';
import { ROW_HEIGHT, SECTION_HEADER_HEIGHT, SPACING } from '@/constants/layout';
import type { CalendarDate } from '@/models/calendarDate';
import { findSectionIndex } from '@/models/listItems';
import type { ListItem } from '@/models/listItems';
import type { Outfit } from '@/models/outfit';

import { useReduceMotion } from './presentation/useReduceMotion';
import { useToday } from './useStores';

/** What the list shows. Each new object scrolls the list to its start position. */
export interface ListRequest {
  query: string;
  /** The section to start at. It defaults to today, if overdue rows would hide it. */
  date?: CalendarDate;
}

interface PlannedListScrollOptions {
  items: ListItem<Outfit>[];
  overdueCount: number;
  listRequest: ListRequest;
  viewportHeight: number;
  /** The index of the expanded row in `items`, or -1. */
  editorIndex: number;
}

interface PlannedListScroll {
  listRef: RefObject<FlashListRef<ListItem<Outfit>> | null>;
  startIndex: number;
  scrollToTop: () => void;
}

export function usePlannedListScroll(options: PlannedListScrollOptions): PlannedListScroll {
  const { items, overdueCount, listRequest, viewportHeight, editorIndex } = options;
  const today = useToday();
  const isAnimated = !useReduceMotion();
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<ListItem<Outfit>>>(null);

  const startIndex = useMemo(() => {
    if (listRequest.query.trim() !== '') return 0;
    const sectionIndex = Math.max(0, findSectionIndex(items, listRequest.date ?? today));
    const headerCount = sectionIndex - overdueCount;
    // The estimated bottom edge of today's first row.
    const rowBottom = (headerCount + 1) * SECTION_HEADER_HEIGHT + (overdueCount + 1) * ROW_HEIGHT;
    return listRequest.date || rowBottom * fontScale > viewportHeight ? sectionIndex : 0;
  }, [items, overdueCount, listRequest, today, fontScale, viewportHeight]);

  const scrollToStart = useLatestCallback(() => {
    if (editorIndex !== -1) return;
    if (startIndex === 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    else void listRef.current?.scrollToIndex({ index: startIndex, animated: false });
  });
  useEffect(scrollToStart, [listRequest, scrollToStart]);

  const scrollToEditor = useLatestCallback((animated: boolean) => {
    // The date header stays in view only if the whole editor fits under it.
    const remainingHeight = viewportHeight - (listRef.current?.getLayout(editorIndex)?.height ?? 0);
    const viewOffset =
      remainingHeight < SECTION_HEADER_HEIGHT ? -SPACING.xs : -SECTION_HEADER_HEIGHT;
    void listRef.current?.scrollToIndex({ index: editorIndex, viewOffset, animated });
  });
  const editingOutfitId = items[editorIndex]?.id;
  const previousOutfitIdRef = useRef(editingOutfitId);
  useEffect(() => {
    const wasAlreadyOpen = previousOutfitIdRef.current === editingOutfitId;
    previousOutfitIdRef.current = editingOutfitId;
    if (editorIndex === -1) return;
    // An open editor that moved comes into view at once.
    if (wasAlreadyOpen) scrollToEditor(false);
    // The list can scroll far enough only after the row has expanded and been measured.
    const timer = setTimeout(scrollToEditor, ROW_EXPAND_DURATION_MS + FADE_DURATION_MS, isAnimated);
    return () => clearTimeout(timer);
  }, [editingOutfitId, editorIndex, isAnimated, scrollToEditor]);

  return {
    listRef,
    startIndex,
    scrollToTop: () => void listRef.current?.scrollToIndex({ index: 0, animated: isAnimated }),
  };
}
