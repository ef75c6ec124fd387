import type { ReactElement, ReactNode } from 'react';

import { AppDialog } from '@/components/common/AppDialog';
import { Button } from '@/components/common/Button';

interface DatePickerDialogProps {
  onDone: () => void;
  onDismiss: () => void;
  children: ReactNode;
}

/** The frame for a date control that has no dialog of its own. */
export function DatePickerDialog({
  onDone,
  onDismiss,
  children,
}: DatePickerDialogProps): ReactElement {
  return (
    <AppDialog
      title="Choose a date"
      isWide
      onDismiss={onDismiss}
      buttons={
        <>
          <Button label="Cancel" preset="neutral" flexGrow={1} onPress={onDismiss} />
          <Button label="Done" preset="primary" flexGrow={2} onPress={onDone} />
        </>
      }
    >
      {children}
    </AppDialog>
  );
}
