import { useState } from 'react';
import type { ReactElement } from 'react';

import { DatePickerDialog } from '@/components/date-picker/DatePickerDialog';
import type { DatePickerProps } from '@/components/date-picker/DatePickerProps';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { INPUT_TEXT_STYLE } from '@/constants/typography';
import { useTheme } from '@/hooks/presentation/useTheme';

/** Stands in for the native picker, which has no web build. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { initialDate, range, onSelect, onDismiss } = props;
  const { colors } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <DatePickerDialog onDone={() => (date ? onSelect(date) : onDismiss())} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        value={date}
        min={range.startDate}
        max={range.endDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          ...INPUT_TEXT_STYLE,
          height: CONTROL_HEIGHT,
          paddingInline: SPACING.lg,
          border: `1px solid ${colors.fieldOutline}`,
          borderRadius: RADIUS.card,
          background: colors.surface,
          color: colors.text,
        }}
      />
    </DatePickerDialog>
  );
}
