import { useEffect, useMemo, useState } from 'react';

import type { OutfitFormController } from '@/models/formControllers';
import { getOutfitSuggestions } from '@/models/suggestions';
import type { OutfitSuggestion } from '@/models/suggestions';

import { useQueryStore } from './useStores';

interface OutfitSuggestions {
  /** Null while the diary loads. */
  suggestions: OutfitSuggestion[] | null;
  /** The selected suggestion, until the title is edited. */
  appliedSuggestion: OutfitSuggestion | null;
  applySuggestion: (suggestion: OutfitSuggestion) => void;
}

export function useOutfitSuggestions(form: OutfitFormController): OutfitSuggestions {
  const { draft, today, changeDraft } = form;
  const loadSuggestionIndex = useQueryStore((state) => state.loadSuggestionIndex);
  const [suggestionIndex, setSuggestionIndex] = useState<OutfitSuggestion[] | null>(null);
  const [selectedSuggestion, setSelectedSuggestion] = useState<OutfitSuggestion | null>(null);

  useEffect(() => {
    // Suggestions are optional: after a failed read the form works without them.
    loadSuggestionIndex().then(setSuggestionIndex, () => undefined);
  }, [loadSuggestionIndex]);

  const suggestions = useMemo(
    () => suggestionIndex && getOutfitSuggestions(suggestionIndex, draft.title, today),
    [suggestionIndex, draft.title, today],
  );

  function applySuggestion(suggestion: OutfitSuggestion): void {
    const { title, occasion } = suggestion;
    // Notes that an earlier suggestion filled in were not typed, so they are replaced.
    const hasTypedNotes = draft.notes.trim() !== '' && draft.notes !== selectedSuggestion?.notes;
    changeDraft({ title, occasion, notes: hasTypedNotes ? draft.notes : (suggestion.notes ?? '') });
    setSelectedSuggestion(suggestion);
  }

  const appliedSuggestion = selectedSuggestion?.title === draft.title ? selectedSuggestion : null;
  return { suggestions, appliedSuggestion, applySuggestion };
}
