import type { ReactElement } from 'react';

import { AppDialog } from '@/components/common/AppDialog';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import type { Confirmation } from '@/stores/modalStore';

interface ConfirmationDialogProps extends Confirmation {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog(props: ConfirmationDialogProps): ReactElement {
  const { title, message, cancelLabel, confirmLabel, isDestructive, onResult } = props;
  return (
    <AppDialog
      title={title}
      onDismiss={() => onResult(false)}
      buttons={
        <>
          <Button
            label={cancelLabel}
            preset="neutral"
            flexGrow={1}
            onPress={() => onResult(false)}
          />
          <Button
            label={confirmLabel}
            preset={isDestructive ? 'destructive' : 'wine'}
            icon={isDestructive ? undefined : 'gold-pin'}
            flexGrow={1}
            onPress={() => onResult(true)}
          />
        </>
      }
    >
      <AppText variant="paragraph" color="textSecondary">
        {message}
      </AppText>
    </AppDialog>
  );
}
