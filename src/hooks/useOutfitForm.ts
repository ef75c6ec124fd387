import { useFormik } from 'formik';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { CalendarDate } from '@/models/calendarDate';
import type { OutfitFormController, TextFieldName } from '@/models/formControllers';
import { validateDraft } from '@/models/outfitDraft';
import type { OutfitDraft } from '@/models/outfitDraft';

import { useStores, useToday } from './useStores';

interface OutfitFormOptions {
  initialDraft: OutfitDraft;
  onSave: (draft: OutfitDraft) => Promise<unknown>;
  /** Also calls `onSave`, valid or not, when a text field blurs or a chip or the date changes. */
  isAutosaveEnabled: boolean;
}

interface OutfitForm extends OutfitFormController {
  isTouched: boolean;
  canSubmit: boolean;
  /** Calls `onSave` if the draft is valid. */
  submitDraft(): Promise<unknown>;
  resetDraft(draft: OutfitDraft): void;
}

const SCROLL_ANCHORS = { title: 'start', notes: 'end' } as const;

export function useOutfitForm(options: OutfitFormOptions): OutfitForm {
  const { initialDraft, onSave, isAutosaveEnabled } = options;
  const { clock, modalStore } = useStores();
  const today = useToday();
  const [focusedField, setFocusedField] = useState<TextFieldName | null>(null);
  const formik = useFormik({
    initialValues: initialDraft,
    validate: validateDraft,
    onSubmit: onSave,
  });
  const { values: draft, errors, touched } = formik;

  const changeDraft = useLatestCallback((changes: Partial<OutfitDraft>) => {
    const nextDraft = { ...draft, ...changes };
    for (const name of Object.keys(changes)) void formik.setFieldTouched(name, true, false);
    void formik.setValues(nextDraft);
    if (isAutosaveEnabled && (changes.occasion || changes.plannedDate)) void onSave(nextDraft);
  });

  function selectDate(plannedDate: CalendarDate): void {
    changeDraft({ plannedDate, dateSelectedOn: clock.getToday() });
  }

  return {
    draft,
    today,
    errors: touched.title ? errors : { ...errors, title: undefined },
    isTouched: Object.keys(touched).length > 0,
    canSubmit: touched.title === true && formik.isValid,
    scrollAnchor: focusedField ? SCROLL_ANCHORS[focusedField] : undefined,
    changeDraft,
    selectDate,
    async openDatePicker() {
      const date = await modalStore.getState().requestDate(draft.plannedDate);
      if (date) selectDate(date);
    },
    setFocusedField(name) {
      setFocusedField(name);
      if (isAutosaveEnabled && name === null) void onSave(draft);
    },
    submitDraft: formik.submitForm,
    resetDraft: (values) => formik.resetForm({ values }),
  };
}
