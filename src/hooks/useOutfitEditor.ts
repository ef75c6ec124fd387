import { useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { OutfitEditorController } from '@/components/outfit-form/EditorActions';
import type { CalendarDate } from '@/models/calendarDate';
import type { Outfit } from '@/models/outfit';
import {
  createDraft,
  createEmptyDraft,
  describeRevertedFields,
  getValidFields,
  validateDraft,
} from '@/models/outfitDraft';
import type { OutfitDraft } from '@/models/outfitDraft';
import { sanitizeTitle } from '@/models/text';
import { createAutosaver } from '@/stores/createAutosaver';
import type { Autosaver } from '@/stores/createAutosaver';
import { waitForTimeout } from '@/stores/waitForTimeout';

import { useEditingInterruption } from './useEditingInterruption';
import { useExclusiveAction } from './useExclusiveAction';
import { useOutfitForm } from './useOutfitForm';
import type { OutfitForm } from './useOutfitForm';
import { useMotionStore, useStores, useToday } from './useStores';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: "They couldn't be saved. The look stays as it was last saved.",
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard',
  isDestructive: true,
};

interface OutfitEditorOptions {
  initialOutfit: Outfit | null;
  /** How long the editor stays mounted for its closing animation. */
  closeDurationMs: number;
  onClose?: () => void;
}

export interface OutfitEditor extends OutfitEditorController {
  outfitId: string;
  form: OutfitForm;
}

interface OutfitEditorResult {
  editor: OutfitEditor | null;
  /** Closes the current outfit first, and does nothing if that is refused. */
  openOutfit: (outfit: Outfit) => Promise<void>;
}

/** The autosaving editor behind both the editor sheet and the expanded row. */
export function useOutfitEditor(options: OutfitEditorOptions): OutfitEditorResult {
  const { initialOutfit, closeDurationMs, onClose } = options;
  const { actions, modalStore, snackbarStore } = useStores();
  const { showSnackbar } = snackbarStore.getState();
  const today = useToday();
  const pinningOutfitIds = useMotionStore((state) => state.pinningOutfitIds);
  const runExclusively = useExclusiveAction();
  const [autosaver, setAutosaver] = useState(
    () => initialOutfit && createAutosaver(initialOutfit, actions.updateOutfit),
  );
  const [closingAutosaver, setClosingAutosaver] = useState<Autosaver | null>(null);

  async function saveDraft(draft: OutfitDraft): Promise<boolean> {
    return autosaver ? autosaver.saveFields(getValidFields(draft)) : true;
  }

  const form = useOutfitForm({
    initialDraft: initialOutfit ? createDraft(initialOutfit) : createEmptyDraft(today),
    onSave: saveDraft,
    isAutosaveEnabled: true,
  });
  useEditingInterruption(() => void saveDraft(form.draft));

  /** Ignored if another outfit was opened while `expectedAutosaver`'s action was pending. */
  const closeEditor = useLatestCallback(async (expectedAutosaver: Autosaver) => {
    if (autosaver !== expectedAutosaver) return;
    form.resetDraft(createDraft(autosaver.getSavedOutfit()));
    setClosingAutosaver(autosaver);
    Keyboard.dismiss();
    onClose?.();
    await waitForTimeout(closeDurationMs);
    setAutosaver((current) => (current === expectedAutosaver ? null : current));
  });

  async function requestClose(): Promise<boolean> {
    if (!autosaver) return true;
    const hasFailedBefore = autosaver.hasFailedSave();
    if (await saveDraft(form.draft)) {
      const hint = describeRevertedFields(validateDraft(form.draft));
      if (hint) showSnackbar('message', { text: hint, icon: 'error' });
    } else {
      const { requestConfirmation } = modalStore.getState();
      if (!hasFailedBefore || !(await requestConfirmation(DISCARD_CONFIRMATION))) return false;
    }
    await closeEditor(autosaver);
    return true;
  }

  const openOutfit = useLatestCallback(async (outfit: Outfit) => {
    if (!(await requestClose())) return;
    form.resetDraft(createDraft(outfit));
    setAutosaver(createAutosaver(outfit, actions.updateOutfit));
  });

  // The pin stays on the tag until this outfit's editor has closed.
  const [pinnedAutosaver, setPinnedAutosaver] = useState<Autosaver | null>(null);
  const isInPinAnimation = pinningOutfitIds.some((id) => id === autosaver?.getSavedOutfit().id);
  if (isInPinAnimation && pinnedAutosaver !== autosaver) setPinnedAutosaver(autosaver);

  if (!autosaver) return { editor: null, openOutfit };
  const { id: outfitId, title: savedTitle } = autosaver.getSavedOutfit();

  const markWorn = async (wornDate?: CalendarDate): Promise<void> => {
    if (!(await saveDraft(form.draft))) return;
    const [firstError] = Object.values(validateDraft(form.draft));
    if (firstError) return showSnackbar('message', { text: firstError, icon: 'error' });
    Keyboard.dismiss();
    const isMarked = await actions.markOutfitWorn(autosaver.getSavedOutfit(), wornDate);
    if (isMarked) await closeEditor(autosaver);
  };

  const deleteOutfit = async (): Promise<void> => {
    await saveDraft(form.draft);
    if (await actions.deleteOutfit(outfitId)) await closeEditor(autosaver);
  };

  return {
    openOutfit,
    editor: {
      outfitId,
      form,
      title: form.errors.title ? savedTitle : sanitizeTitle(form.draft.title),
      isPinning: pinnedAutosaver === autosaver,
      isClosing: closingAutosaver === autosaver,
      markWorn: (wornDate) => void runExclusively(() => markWorn(wornDate)),
      deleteOutfit: () => void runExclusively(deleteOutfit),
      requestClose,
    },
  };
}
