import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Screen } from '@/components/common/Screen';
import { ReadErrorMessage } from '@/components/common/StatusMessage';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ReadErrorMessage onRetry={() => resetErrorBoundary()} />
    </Screen>
  );
}
