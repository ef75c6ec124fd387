import type { StoreApi } from 'zustand/vanilla';

import type { OutfitRepository } from '@/services/OutfitRepository';
import type { Services } from '@/services/Services';

import type { ModalState } from './modalStore';
import type { MotionState } from './motionStore';
import type { QueryState } from './queryStore';
import type { SnackbarState } from './snackbarStore';

export interface Stores {
  queryStore: StoreApi<QueryState>;
  snackbarStore: StoreApi<SnackbarState>;
  modalStore: StoreApi<ModalState>;
  motionStore: StoreApi<MotionState>;
}

export interface ActionContext extends Stores, Services {
  repository: OutfitRepository;
}

/**
 * The path of every write that the user requests: awaits `write`, then refreshes the screens, so nothing looks saved
 * before it is. On rejection it shows the storage error and resolves to false.
 */
export async function runWrite(
  { queryStore, snackbarStore }: Stores,
  write: () => Promise<void>,
): Promise<boolean> {
  const { showSnackbar, dismissSnackbar } = snackbarStore.getState();
  try {
    await write();
  } catch {
    showSnackbar('message', { text: "Couldn't save — try again", icon: 'error' });
    return false;
  }
  dismissSnackbar('message');
  await queryStore.getState().refreshQueries();
  return true;
}
