import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/common/Button';
import { DeleteButton } from '@/components/common/DeleteButton';
import { SPACING } from '@/constants/layout';
import type { OutfitEditorController } from '@/models/formControllers';
import { formatShortDate } from '@/models/labels';

export const AUTOSAVE_CAPTION = 'Changes save as you go';

export function EditorActions({ editor }: { editor: OutfitEditorController }): ReactElement {
  const { draft, today } = editor.form;
  return (
    <View style={styles.actions}>
      <ButtonRow>
        <DeleteButton onPress={editor.deleteOutfit} />
        <Button
          label="Mark worn"
          preset="wine"
          icon="gold-pin"
          flexGrow={2}
          onPress={() => editor.markWorn()}
        />
      </ButtonRow>
      {draft.plannedDate < today ? (
        <Button
          label={`I wore it on ${formatShortDate(draft.plannedDate, today)}`}
          preset="quiet"
          icon="time-outline"
          onPress={() => editor.markWorn(draft.plannedDate)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs } });
