import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DIALOG_PADDING } from '@/components/common/AppDialog';
import { useTheme } from '@/hooks/presentation/useTheme';

import { DatePickerDialog } from './DatePickerDialog';
import type { DatePickerProps } from './DatePickerProps';
import { convertFromNativeDate, convertToNativeDate } from './nativeDate';

/** iOS takes the first weekday from the phone's region, so `weekStart` is unused. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { initialDate, range, onSelect, onDismiss } = props;
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <DatePickerDialog onDone={() => onSelect(date)} onDismiss={onDismiss}>
      <DateTimePicker
        testID="ios-date-picker"
        mode="date"
        display="inline"
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        value={convertToNativeDate(date)}
        minimumDate={convertToNativeDate(range.startDate)}
        maximumDate={convertToNativeDate(range.endDate)}
        onValueChange={(_event, nativeDate) => setDate(convertFromNativeDate(nativeDate))}
        style={styles.picker}
      />
    </DatePickerDialog>
  );
}

const styles = StyleSheet.create({
  // The calendar has a fixed width of about 320 points, so it needs the dialog's padding too.
  picker: { alignSelf: 'center', marginHorizontal: -DIALOG_PADDING },
});
