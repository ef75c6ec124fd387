import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/common/TextField';
import { SPACING } from '@/constants/layout';
import type { OutfitFormController } from '@/models/formControllers';
import { formatNumber } from '@/models/labels';
import { MAX_NOTES_LENGTH } from '@/models/outfitDraft';
import { countCharacters, sanitizeNotes } from '@/models/text';

import { DateField } from './DateField';
import { OccasionField } from './OccasionField';

const NOTES_COUNTER_THRESHOLD = 400;

function formatNotesCounter(notes: string): string | undefined {
  const characterCount = countCharacters(notes, sanitizeNotes);
  if (characterCount <= NOTES_COUNTER_THRESHOLD) return undefined;
  return characterCount === Infinity
    ? `Over ${MAX_NOTES_LENGTH}`
    : `${formatNumber(characterCount)}/${MAX_NOTES_LENGTH}`;
}

interface OutfitFormProps {
  form: OutfitFormController;
  /** Shown under the title field. */
  titleAccessory?: ReactNode;
}

/** The fields of quick-add and of both editors. */
export function OutfitForm({ form, titleAccessory }: OutfitFormProps): ReactElement {
  const { draft, errors, changeDraft, setFocusedField } = form;
  return (
    <View style={styles.form}>
      <View>
        <TextField
          label="Title"
          placeholder="Blue blazer, white shirt…"
          returnKeyType="done"
          value={draft.title}
          error={errors.title}
          onChangeText={(title) => changeDraft({ title })}
          onFocus={() => setFocusedField('title')}
          onBlur={() => setFocusedField(null)}
        />
        {titleAccessory}
      </View>
      <OccasionField value={draft.occasion} onChange={(occasion) => changeDraft({ occasion })} />
      <DateField
        value={draft.plannedDate}
        today={form.today}
        error={errors.plannedDate}
        onChange={form.selectDate}
        onOpenPicker={form.openDatePicker}
      />
      <TextField
        label="Notes"
        placeholder="Shoes, jewellery, what needs ironing"
        multiline
        value={draft.notes}
        error={errors.notes}
        counter={formatNotesCounter(draft.notes)}
        onChangeText={(notes) => changeDraft({ notes })}
        onFocus={() => setFocusedField('notes')}
        onBlur={() => setFocusedField(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
