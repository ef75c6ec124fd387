import { PIN_CLASP_END_MS, PIN_DURATION_MS } from '@/constants/durations';
import type { CalendarDate } from '@/models/calendarDate';
import { formatShortDate } from '@/models/labels';
import type { Outfit, WornOutfit } from '@/models/outfit';

import { runWrite } from './actionContext';
import type { ActionContext } from './actionContext';
import { waitForTimeout } from './waitForTimeout';

export interface WornActions {
  /**
   * Records `wornDate`, which defaults to today, after a prompt if the outfit is planned for later.
   * Resolves to true once the pin animation has ended, or to false if nothing was written.
   */
  markOutfitWorn(outfit: Outfit, wornDate?: CalendarDate): Promise<boolean>;
  unmarkOutfitWorn(outfit: WornOutfit): Promise<boolean>;
}

export function createWornActions(context: ActionContext): WornActions {
  const { repository, clock, playHaptic } = context;
  const { queryStore, snackbarStore, modalStore, motionStore } = context;
  const inProgressIds = new Set<string>();

  function writeWornDate(id: string, wornDate: CalendarDate | null): Promise<boolean> {
    return runWrite(context, () => repository.setWornDate(id, wornDate, clock.getTimestamp()));
  }

  /** If the Undo write fails, the snackbar is shown again so that it can be retried. */
  function showUndo(text: string, id: string, previousWornDate: CalendarDate | null): void {
    async function undoChange(): Promise<void> {
      if (!(await writeWornDate(id, previousWornDate))) return showUndo(text, id, previousWornDate);
      const { sheet, closeSheet } = modalStore.getState();
      // A sheet for this outfit would show its previous status.
      if (sheet && 'outfit' in sheet && sheet.outfit.id === id) closeSheet(sheet);
    }
    snackbarStore.getState().showSnackbar('wornStatus', {
      text,
      icon: previousWornDate ? 'success' : 'worn',
      action: { label: 'Undo', onPress: () => void undoChange() },
    });
  }

  async function confirmFutureDate({ title, plannedDate }: Outfit): Promise<boolean> {
    const today = clock.getToday();
    if (plannedDate <= today) return true;
    return modalStore.getState().requestConfirmation({
      title: `Wear it today instead of ${formatShortDate(plannedDate, today)}?`,
      message: `“${title}” goes into your diary under today.`,
      cancelLabel: 'Not yet',
      confirmLabel: 'Wear it today',
      isDestructive: false,
    });
  }

  /** Runs on timers, so that no state change depends on an animation callback. */
  async function playPinAnimation(id: string): Promise<void> {
    const { isSystemReduceMotionEnabled, pinningOutfitIds } = motionStore.getState();
    if (isSystemReduceMotionEnabled || queryStore.getState().settings.reduceMotion) {
      void playHaptic();
      return;
    }
    motionStore.setState({ pinningOutfitIds: [...pinningOutfitIds, id] });
    setTimeout(() => void playHaptic(), PIN_CLASP_END_MS);
    await waitForTimeout(PIN_DURATION_MS);
  }

  async function writeAndAnimate(id: string, wornDate: CalendarDate): Promise<boolean> {
    const isSaved = await queryStore.getState().deferRefresh(async () => {
      if (!(await writeWornDate(id, wornDate))) return false;
      await playPinAnimation(id);
      showUndo('Pinned as worn', id, null);
      return true;
    });
    motionStore.setState(({ pinningOutfitIds }) => ({
      pinningOutfitIds: pinningOutfitIds.filter((pinningId) => pinningId !== id),
    }));
    return isSaved;
  }

  return {
    async markOutfitWorn(outfit, wornDate) {
      if (inProgressIds.has(outfit.id)) return false;
      inProgressIds.add(outfit.id);
      try {
        if (!(await confirmFutureDate(outfit))) return false;
        return await writeAndAnimate(outfit.id, wornDate ?? clock.getToday());
      } finally {
        inProgressIds.delete(outfit.id);
      }
    },

    async unmarkOutfitWorn({ id, wornDate }) {
      const isSaved = await writeWornDate(id, null);
      if (isSaved) showUndo('Back in your plans', id, wornDate);
      return isSaved;
    },
  };
}
