import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { ROW_EXPAND_DURATION_MS } from '@/constants/durations';
import type { OutfitEditorController } from '@/models/formControllers';

import { useBackHandler } from './presentation/useBackHandler';
import { useMotionDuration } from './presentation/useReduceMotion';
import { useOutfitEditor } from './useOutfitEditor';
import { useStores } from './useStores';

interface InlineEditor {
  editor: OutfitEditorController | null;
  /** Collapses the current row first, and does nothing if that is refused. */
  expandRow: (outfitId: string) => Promise<void>;
}

/**
 * The expanded row of All. It collapses when the tab loses focus. If its draft cannot be saved it
 * calls `focusTab`, because a hidden draft could later overwrite a newer edit.
 */
export function useInlineEditor(focusTab: () => void): InlineEditor {
  const { queryStore, snackbarStore } = useStores();
  const isFocused = useIsFocused();
  const closeDurationMs = useMotionDuration(ROW_EXPAND_DURATION_MS);
  const { editor, openOutfit } = useOutfitEditor({ initialOutfit: null, closeDurationMs });

  const collapseRow = useLatestCallback(async () => !editor || editor.requestClose());
  useBackHandler(isFocused && editor !== null, collapseRow);

  const handleTabBlur = useLatestCallback(async () => {
    if (!(await collapseRow())) focusTab();
  });
  useEffect(() => {
    if (!isFocused) void handleTabBlur();
  }, [isFocused, handleTabBlur]);

  const expandRow = useLatestCallback(async (outfitId: string) => {
    // The toast's View action could open a second editor for the same outfit.
    snackbarStore.getState().dismissSnackbar('message');
    if (!(await collapseRow())) return;
    // The tapped row can be stale while the list reloads.
    await queryStore.getState().loadActiveList();
    const outfit = queryStore.getState().plannedOutfits.data?.find(({ id }) => id === outfitId);
    if (outfit) openOutfit(outfit);
  });

  return { editor, expandRow };
}
