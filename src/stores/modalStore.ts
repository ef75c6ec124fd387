import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { SHEET_DURATION_MS } from '@/constants/durations';
import type { CalendarDate } from '@/models/calendarDate';
import type { Outfit, WornOutfit } from '@/models/outfit';

type SheetRequest =
  | { type: 'quickAdd'; plannedDate: CalendarDate }
  | { type: 'editor'; outfit: Outfit }
  | { type: 'wornDetail'; outfit: WornOutfit }
  | { type: 'settings' };

export interface Confirmation {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  isDestructive: boolean;
}

type DialogRequest =
  | { type: 'confirmation'; confirmation: Confirmation; resolve(isConfirmed: boolean): void }
  | { type: 'date'; initialDate: CalendarDate; resolve(date: CalendarDate | null): void }
  | { type: 'deleteAllData' };

export interface ModalState {
  sheet: SheetRequest | null;
  /** Changes between consecutive sheets, so that one never inherits the state of another. */
  sheetKey: number;
  /** True while `sheet` slides out. */
  isSheetClosing: boolean;
  dialog: DialogRequest | null;
  /** Ignored while another sheet is open. If that one is closing, opens after it has closed. */
  openSheet(sheet: SheetRequest): void;
  /** Ignored unless `sheet` is the current one, so a late call cannot close its successor. */
  closeSheet(sheet: SheetRequest): void;
  /** Resolves to false at once while another dialog is open. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Resolves to null on dismissal, and at once while another dialog is open. */
  requestDate(initialDate: CalendarDate): Promise<CalendarDate | null>;
  openDeleteAllDataDialog(): void;
  closeDialog(): void;
}

export function createModalStore(): StoreApi<ModalState> {
  let nextSheet: SheetRequest | null = null;

  return createStore<ModalState>((set, get) => ({
    sheet: null,
    sheetKey: 0,
    isSheetClosing: false,
    dialog: null,

    openSheet(sheet) {
      if (get().isSheetClosing) nextSheet = sheet;
      else if (!get().sheet) set({ sheet });
    },

    closeSheet(sheet) {
      if (get().sheet !== sheet || get().isSheetClosing) return;
      set({ isSheetClosing: true });
      setTimeout(() => {
        set({ sheet: nextSheet, sheetKey: get().sheetKey + 1, isSheetClosing: false });
        nextSheet = null;
      }, SHEET_DURATION_MS);
    },

    async requestConfirmation(confirmation) {
      if (get().dialog) return false;
      return new Promise<boolean>((resolve) =>
        set({ dialog: { type: 'confirmation', confirmation, resolve } }),
      ).finally(get().closeDialog);
    },

    async requestDate(initialDate) {
      if (get().dialog) return null;
      return new Promise<CalendarDate | null>((resolve) =>
        set({ dialog: { type: 'date', initialDate, resolve } }),
      ).finally(get().closeDialog);
    },

    openDeleteAllDataDialog: () => set({ dialog: { type: 'deleteAllData' } }),

    closeDialog: () => set({ dialog: null }),
  }));
}
