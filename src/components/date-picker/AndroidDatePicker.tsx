import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { DatePickerProps } from './DatePickerProps';
import { convertFromNativeDate, convertToNativeDate } from './nativeDate';

const FIRST_DAY_OF_WEEK = { sunday: 0, monday: 1 } as const;

export function AndroidDatePicker(props: DatePickerProps): null {
  const { initialDate, range, weekStart, onSelect, onDismiss } = props;
  const openDialog = useLatestCallback(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: convertToNativeDate(initialDate),
      minimumDate: convertToNativeDate(range.startDate),
      maximumDate: convertToNativeDate(range.endDate),
      firstDayOfWeek: FIRST_DAY_OF_WEEK[weekStart],
      onValueChange: (_event, nativeDate) => onSelect(convertFromNativeDate(nativeDate)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, [openDialog]);
  return null;
}
