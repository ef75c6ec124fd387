import { object, string, ValidationError } from 'yup';

import { addDays, isCalendarDate, isDateInRange } from './calendarDate';
import type { CalendarDate, DateRange } from './calendarDate';
import { OCCASIONS, OUTFIT_FIELD_NAMES } from './outfit';
import type { Occasion, OutfitFields } from './outfit';
import { countCharacters, isBlank, sanitizeNotes, sanitizeTitle } from './text';

export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
const DATE_WINDOW_DAYS = 365;

/** The form's values, as typed. */
export interface OutfitDraft {
  title: string;
  occasion: Occasion;
  plannedDate: CalendarDate;
  notes: string;
  /**
   * The day on which `plannedDate` was selected, which anchors the date window. It is null while
   * the form holds its initial date, so an outfit that has left the window stays editable.
   */
  dateSelectedOn: CalendarDate | null;
}

export type DraftErrors = Partial<Record<keyof OutfitFields, string>>;

export function getSelectableDateRange(today: CalendarDate): DateRange {
  return {
    startDate: addDays(today, -DATE_WINDOW_DAYS),
    endDate: addDays(today, DATE_WINDOW_DAYS),
  };
}

const draftSchema = object({
  title: string()
    .defined()
    .test('required', 'Give this look a title', (title) => !isBlank(title))
    .test(
      'length',
      `Keep the title to ${MAX_TITLE_LENGTH} characters`,
      (title) => countCharacters(title, sanitizeTitle) <= MAX_TITLE_LENGTH,
    ),
  occasion: string().defined().oneOf(OCCASIONS, 'Choose an occasion'),
  plannedDate: string()
    .defined()
    .test('format', 'Choose a date', isCalendarDate)
    .test('window', 'Choose a date within a year of today', (date, { parent }) => {
      const { dateSelectedOn } = parent as OutfitDraft;
      return dateSelectedOn === null || isDateInRange(date, getSelectableDateRange(dateSelectedOn));
    }),
  notes: string()
    .defined()
    .test(
      'length',
      `Keep notes to ${MAX_NOTES_LENGTH} characters`,
      (notes) => countCharacters(notes, sanitizeNotes) <= MAX_NOTES_LENGTH,
    ),
});

export function validateDraft(draft: OutfitDraft): DraftErrors {
  try {
    draftSchema.validateSync(draft, { abortEarly: false, strict: true });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

const FIELD_LABELS = { title: 'Title', occasion: 'Occasion', plannedDate: 'Date', notes: 'Notes' };

/** The hint shown when invalid fields revert. It is empty if there are no `errors`. */
export function describeRevertedFields(errors: DraftErrors): string {
  return OUTFIT_FIELD_NAMES.filter((name) => errors[name])
    .map((name) => `${FIELD_LABELS[name]} changed back. ${errors[name]}.`)
    .join(' ');
}

export function createEmptyDraft(plannedDate: CalendarDate): OutfitDraft {
  return createDraft({ title: '', occasion: 'Casual', plannedDate, notes: null });
}

export function createDraft({ title, occasion, plannedDate, notes }: OutfitFields): OutfitDraft {
  return { title, occasion, plannedDate, notes: notes ?? '', dateSelectedOn: null };
}

/** Converts `draft` to the values that are stored. It does not validate. */
export function convertDraftToFields(draft: OutfitDraft): OutfitFields {
  return {
    title: sanitizeTitle(draft.title),
    occasion: draft.occasion,
    plannedDate: draft.plannedDate,
    notes: isBlank(draft.notes) ? null : sanitizeNotes(draft.notes),
  };
}

/** As `convertDraftToFields`, without the fields that fail validation. */
export function getValidFields(draft: OutfitDraft): Partial<OutfitFields> {
  const errors = validateDraft(draft);
  const fields = convertDraftToFields(draft);
  const validNames = OUTFIT_FIELD_NAMES.filter((name) => !errors[name]);
  return Object.fromEntries(validNames.map((name) => [name, fields[name]]));
}
