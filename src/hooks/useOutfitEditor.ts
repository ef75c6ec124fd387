import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { CalendarDate } from '@/models/calendarDate';
import type { OutfitEditorController } from '@/models/formControllers';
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
import type { Autosaver } from '@/stores/createAutosaver';

import { useEditingInterruption } from './useEditingInterruption';
import { useEditorSession } from './useEditorSession';
import { useExclusiveAction } from './useExclusiveAction';
import { useOutfitForm } from './useOutfitForm';
import { useStores, useToday } from './useStores';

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

interface OutfitEditorResult {
  editor: OutfitEditorController | null;
  /** Replaces the draft without saving it: close the current editor first. */
  openOutfit: (outfit: Outfit) => void;
}

/** The autosaving editor behind both the editor sheet and the expanded row. */
export function useOutfitEditor(options: OutfitEditorOptions): OutfitEditorResult {
  const { initialOutfit, closeDurationMs, onClose } = options;
  const { actions, modalStore, snackbarStore } = useStores();
  const today = useToday();
  const runExclusively = useExclusiveAction();
  const { session, startSession, endSession } = useEditorSession(initialOutfit);

  async function saveDraft(draft: OutfitDraft): Promise<boolean> {
    return session ? session.autosaver.saveFields(getValidFields(draft)) : true;
  }

  const form = useOutfitForm({
    initialDraft: initialOutfit ? createDraft(initialOutfit) : createEmptyDraft(today),
    onSave: saveDraft,
    isAutosaveEnabled: true,
  });
  useEditingInterruption(() => void saveDraft(form.draft));

  const openOutfit = useLatestCallback((outfit: Outfit) => {
    form.resetDraft(createDraft(outfit));
    startSession(outfit);
  });

  /** Ignored if another outfit was opened while `expectedAutosaver`'s action was pending. */
  const closeEditor = useLatestCallback(async (expectedAutosaver: Autosaver) => {
    if (session?.autosaver !== expectedAutosaver) return;
    form.resetDraft(createDraft(expectedAutosaver.getSavedOutfit()));
    Keyboard.dismiss();
    onClose?.();
    await endSession(closeDurationMs);
  });

  if (!session) return { editor: null, openOutfit };
  const { outfitId, autosaver, isClosing, isPinning } = session;

  function showError(text: string): void {
    snackbarStore.getState().showSnackbar('message', { text, icon: 'error' });
  }

  /** Refuses at the first failed save, and offers to discard after that, so the editor can always be closed. */
  async function saveOrDiscardDraft(): Promise<boolean> {
    const didPreviousSaveFail = autosaver.hasFailedSave();
    if (await saveDraft(form.draft)) return true;
    return didPreviousSaveFail && modalStore.getState().requestConfirmation(DISCARD_CONFIRMATION);
  }

  async function requestClose(): Promise<boolean> {
    if (!(await saveOrDiscardDraft())) return false;
    const hint = describeRevertedFields(validateDraft(form.draft));
    if (hint) showError(hint);
    await closeEditor(autosaver);
    return true;
  }

  async function markWorn(wornDate?: CalendarDate): Promise<void> {
    if (!(await saveDraft(form.draft))) return;
    const [firstError] = Object.values(validateDraft(form.draft));
    if (firstError) return showError(firstError);
    Keyboard.dismiss();
    const isMarked = await actions.markOutfitWorn(autosaver.getSavedOutfit(), wornDate);
    if (isMarked) await closeEditor(autosaver);
  }

  async function deleteOutfit(): Promise<void> {
    if (!(await saveOrDiscardDraft())) return;
    if (await actions.deleteOutfit(outfitId)) await closeEditor(autosaver);
  }

  return {
    openOutfit,
    editor: {
      outfitId,
      form,
      title: form.errors.title ? autosaver.getSavedOutfit().title : sanitizeTitle(form.draft.title),
      isPinning,
      isClosing,
      markWorn: (wornDate) => void runExclusively(() => markWorn(wornDate)),
      deleteOutfit: () => void runExclusively(deleteOutfit),
      requestClose,
    },
  };
}
