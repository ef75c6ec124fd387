import { useEffect, useState } from 'react';

import { UnsupportedSchemaVersionError } from '@/services/migrations';
import type { Services } from '@/services/Services';
import { initializeStores } from '@/stores/initializeStores';
import type { AppStores } from '@/stores/initializeStores';

type Initialization =
  | { status: 'loading' }
  | { status: 'ready'; stores: AppStores }
  | { status: 'error'; isNewerSchema: boolean; attemptCount: number };

/** Opens storage on mount, and again on each call of the returned function. */
export function useInitialization(services: Services): [Initialization, () => void] {
  const [initialization, setInitialization] = useState<Initialization>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    initializeStores(services).then(
      (stores) => setInitialization({ status: 'ready', stores }),
      (error: unknown) => {
        const isNewerSchema = error instanceof UnsupportedSchemaVersionError;
        setInitialization({ status: 'error', isNewerSchema, attemptCount });
      },
    );
  }, [services, attemptCount]);

  // Derived from the last failed attempt, so a double tap on Retry starts one attempt.
  function retryInitialization(): void {
    if (initialization.status === 'error') setAttemptCount(initialization.attemptCount + 1);
  }

  return [initialization, retryInitialization];
}
