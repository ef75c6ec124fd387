import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { IMAGES } from '@/constants/images';

interface MigrationErrorScreenProps {
  isNewerSchema: boolean;
  attemptCount: number;
  onRetry: () => void;
}

export function MigrationErrorScreen(props: MigrationErrorScreenProps): ReactElement {
  const { isNewerSchema, attemptCount, onRetry } = props;
  const advice = isNewerSchema
    ? 'They were saved by a newer version of Goldpin. Update the app to open them.'
    : 'Check that your phone has free space.';
  return (
    <Screen>
      <StatusMessage
        illustration={IMAGES.error}
        title={attemptCount > 1 ? "Still couldn't open your looks" : "Couldn't open your looks"}
        message={`Nothing was changed or removed. ${advice}`}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </Screen>
  );
}
