import { useState } from 'react';
import type { ReactElement } from 'react';

import { AppDialog } from '@/components/common/AppDialog';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useActions } from '@/hooks/useStores';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { deleteAllData } = useActions();
  const runExclusively = useExclusiveAction();
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  async function deleteAndClose(): Promise<void> {
    if (await deleteAllData()) onClose();
  }

  return (
    <AppDialog
      title="Delete all data?"
      onDismiss={onClose}
      scrollAnchor={isFocused ? 'end' : undefined}
      buttons={
        <>
          <Button label="Cancel" preset="neutral" flexGrow={1} onPress={onClose} />
          <Button
            label="Delete all"
            preset="destructive"
            icon="trash-outline"
            flexGrow={1}
            isDisabled={typedText.trim() !== CONFIRMATION_WORD}
            onPress={() => runExclusively(deleteAndClose)}
          />
        </>
      }
    >
      <AppText variant="paragraph" color="textSecondary">
        Every look, your whole diary and your settings will be erased. There is no undo.
      </AppText>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </AppDialog>
  );
}
