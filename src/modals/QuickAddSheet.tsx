import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/common/Button';
import { ModalTitle } from '@/components/common/ModalTitle';
import { Sheet } from '@/components/common/Sheet';
import { OutfitForm } from '@/components/outfit-form/OutfitForm';
import { SuggestionRow } from '@/components/outfit-form/SuggestionRow';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useOutfitForm } from '@/hooks/useOutfitForm';
import { useOutfitSuggestions } from '@/hooks/useOutfitSuggestions';
import { useStores } from '@/hooks/useStores';
import type { CalendarDate } from '@/models/calendarDate';
import type { OutfitFormController } from '@/models/formControllers';
import { convertDraftToFields, createEmptyDraft } from '@/models/outfitDraft';

import type { SheetState } from './SheetState';

const DISCARD_CONFIRMATION = {
  title: 'Discard this look?',
  message: "It isn't on your rail yet.",
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard',
  isDestructive: true,
};

function Suggestions({ form }: { form: OutfitFormController }): ReactElement {
  const { suggestions, appliedSuggestion, applySuggestion } = useOutfitSuggestions(form);
  return (
    <SuggestionRow
      suggestions={suggestions}
      appliedSuggestion={appliedSuggestion}
      isTitleEmpty={form.draft.title.trim() === ''}
      today={form.today}
      onSelect={applySuggestion}
    />
  );
}

export function QuickAddSheet(props: SheetState & { plannedDate: CalendarDate }): ReactElement {
  const { plannedDate, isClosing, onClose } = props;
  const { actions, modalStore, queryStore } = useStores();
  const runExclusively = useExclusiveAction();
  // Read once, so that the sheet's height is settled before it opens.
  const [hasWornOutfits] = useState(queryStore.getState().rack.data?.hasWornOutfits);

  const form = useOutfitForm({
    initialDraft: createEmptyDraft(plannedDate),
    isAutosaveEnabled: false,
    async onSave(draft) {
      if (await actions.createOutfit(convertDraftToFields(draft))) onClose();
    },
  });

  async function confirmAndClose(): Promise<void> {
    const { requestConfirmation } = modalStore.getState();
    if (!form.isTouched || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  function requestClose(): void {
    void runExclusively(confirmAndClose);
  }

  return (
    <Sheet
      isClosing={isClosing}
      onRequestClose={requestClose}
      scrollAnchor={form.scrollAnchor}
      header={<ModalTitle preset="sheet">Hang a new look</ModalTitle>}
      footer={
        <ButtonRow>
          <Button label="Cancel" preset="neutral" flexGrow={1} onPress={requestClose} />
          <Button
            label="Save"
            preset="primary"
            flexGrow={2}
            isDisabled={!form.canSubmit}
            onPress={() => runExclusively(form.submitDraft)}
          />
        </ButtonRow>
      }
    >
      <OutfitForm
        form={form}
        titleAccessory={hasWornOutfits ? <Suggestions form={form} /> : null}
      />
    </Sheet>
  );
}
