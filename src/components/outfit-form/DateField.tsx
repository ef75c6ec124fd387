import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Field } from '@/components/common/Field';
import { SPACING } from '@/constants/layout';
import { addDays } from '@/models/calendarDate';
import type { CalendarDate } from '@/models/calendarDate';
import { formatShortDate } from '@/models/labels';

interface DateFieldProps {
  value: CalendarDate;
  today: CalendarDate;
  error?: string;
  onChange: (date: CalendarDate) => void;
  onOpenPicker: () => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { value, today, error, onChange, onOpenPicker } = props;
  const shortcuts = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
  ];
  const dateLabel = formatShortDate(value, today);
  return (
    <Field label="Date" error={error}>
      <View style={styles.chips}>
        {shortcuts.map(({ label, date }) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
            style={styles.shortcut}
          />
        ))}
        <ChoiceChip
          icon="calendar-outline"
          label={dateLabel}
          accessibilityLabel={`Choose date, ${dateLabel}`}
          isSelected={shortcuts.every(({ date }) => date !== value)}
          onPress={onOpenPicker}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  shortcut: { flexGrow: 1 },
});
