import type { CalendarDate } from './calendarDate';
import type { DraftErrors, OutfitDraft } from './outfitDraft';

// The contracts between the form hooks and the components that render them.

export type TextFieldName = 'title' | 'notes';

/** The end of scrollable content that holds the focused field. */
export type ScrollAnchor = 'start' | 'end';

export interface OutfitFormController {
  draft: OutfitDraft;
  errors: DraftErrors;
  today: CalendarDate;
  scrollAnchor: ScrollAnchor | undefined;
  changeDraft(changes: Partial<OutfitDraft>): void;
  selectDate(date: CalendarDate): void;
  openDatePicker(): void;
  /** Receives null on blur. */
  setFocusedField(name: TextFieldName | null): void;
}

export interface OutfitEditorController {
  outfitId: string;
  form: OutfitFormController;
  /** The draft's title, or the saved one while the draft's is invalid. */
  title: string;
  isPinning: boolean;
  isClosing: boolean;
  /** `wornDate` defaults to today. */
  markWorn(wornDate?: CalendarDate): void;
  deleteOutfit(): void;
  /** Saves the draft first. Resolves to false if the editor stays open. */
  requestClose(): Promise<boolean>;
}
