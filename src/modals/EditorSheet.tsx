import type { ReactElement } from 'react';

import { OccasionSwatch } from '@/components/common/OccasionSwatch';
import { Sheet } from '@/components/common/Sheet';
import { SheetHeader } from '@/components/common/SheetHeader';
import { AUTOSAVE_CAPTION, EditorActions } from '@/components/outfit-form/EditorActions';
import { OutfitForm } from '@/components/outfit-form/OutfitForm';
import { PinOverlay } from '@/components/outfit-form/PinOverlay';
import { SHEET_DURATION_MS } from '@/constants/durations';
import { useOutfitEditor } from '@/hooks/useOutfitEditor';
import type { Outfit } from '@/models/outfit';

import type { SheetState } from './SheetState';

export function EditorSheet(props: SheetState & { outfit: Outfit }): ReactElement | null {
  const { outfit, isClosing, onClose } = props;
  const { editor } = useOutfitEditor({
    initialOutfit: outfit,
    closeDurationMs: SHEET_DURATION_MS,
    onClose,
  });
  if (!editor) return null;

  const { title, form, isPinning, requestClose } = editor;
  return (
    <Sheet
      isClosing={isClosing}
      overlay={
        isPinning ? <PinOverlay tagPosition="center" occasion={form.draft.occasion} /> : null
      }
      onRequestClose={requestClose}
      scrollAnchor={form.scrollAnchor}
      header={
        <SheetHeader title={title} caption={AUTOSAVE_CAPTION} onClose={requestClose}>
          <OccasionSwatch occasion={form.draft.occasion} />
        </SheetHeader>
      }
      footer={<EditorActions editor={editor} />}
    >
      <OutfitForm form={form} />
    </Sheet>
  );
}
