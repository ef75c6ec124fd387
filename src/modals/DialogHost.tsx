import type { ComponentType, ReactElement } from 'react';

import type { DatePickerProps } from '@/components/date-picker/DatePickerProps';
import { useModalStore, useQueryStore, useToday } from '@/hooks/useStores';
import { clampDate } from '@/models/calendarDate';
import { getSelectableDateRange } from '@/models/outfitDraft';

import { ConfirmationDialog } from './ConfirmationDialog';
import { DeleteAllDataDialog } from './DeleteAllDataDialog';

export interface DialogHostProps {
  DatePicker: ComponentType<DatePickerProps>;
}

export function DialogHost({ DatePicker }: DialogHostProps): ReactElement | null {
  const dialog = useModalStore((state) => state.dialog);
  const closeDialog = useModalStore((state) => state.closeDialog);
  const weekStart = useQueryStore((state) => state.settings.weekStart);
  const today = useToday();
  if (!dialog) return null;

  switch (dialog.type) {
    case 'confirmation':
      return <ConfirmationDialog {...dialog.confirmation} onResult={dialog.resolve} />;
    case 'deleteAllData':
      return <DeleteAllDataDialog onClose={closeDialog} />;
    case 'date': {
      const range = getSelectableDateRange(today);
      return (
        <DatePicker
          initialDate={clampDate(dialog.initialDate, range)}
          range={range}
          weekStart={weekStart}
          onSelect={dialog.resolve}
          onDismiss={() => dialog.resolve(null)}
        />
      );
    }
  }
}
