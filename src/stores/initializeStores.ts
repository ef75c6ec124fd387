import { PURGE_AGE_MS } from '@/constants/durations';
import type { Clock } from '@/services/clock';
import type { Services } from '@/services/Services';

import type { ActionContext, Stores } from './actionContext';
import { createDeleteActions } from './deleteActions';
import type { DeleteActions } from './deleteActions';
import { createEditActions } from './editActions';
import type { EditActions } from './editActions';
import { createModalStore } from './modalStore';
import { createMotionStore } from './motionStore';
import { createQueryStore } from './queryStore';
import { createSettingsActions } from './settingsActions';
import type { SettingsActions } from './settingsActions';
import { createSnackbarStore } from './snackbarStore';
import { createWornActions } from './wornActions';
import type { WornActions } from './wornActions';

export type Actions = EditActions & WornActions & DeleteActions & SettingsActions;

export interface AppStores extends Stores {
  actions: Actions;
  clock: Clock;
}

/** Opens storage and loads Rack. Rejects if storage cannot be opened, migrated or read. */
export async function initializeStores(services: Services): Promise<AppStores> {
  const { clock } = services;
  const repository = await services.openRepository();
  const stores: Stores = {
    queryStore: createQueryStore(repository, clock, await repository.getSettings()),
    snackbarStore: createSnackbarStore(services),
    modalStore: createModalStore(),
    motionStore: createMotionStore(),
  };
  await stores.queryStore.getState().refreshRack();
  if (stores.queryStore.getState().rack.status === 'error') {
    throw new Error('The first Rack query failed, so the database is treated as unreadable');
  }

  // A failed purge, as on a full disk, does not block the start: the rows stay hidden.
  await repository
    .purgeOutfitsDeletedBefore(clock.getTimestamp() - PURGE_AGE_MS)
    .catch(() => undefined);

  const context: ActionContext = { ...services, ...stores, repository };
  const actions = {
    ...createEditActions(context),
    ...createWornActions(context),
    ...createDeleteActions(context),
    ...createSettingsActions(context),
  };
  return { ...stores, actions, clock };
}
