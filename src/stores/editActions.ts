import type { Outfit, OutfitFields } from '@/models/outfit';

import { runWrite } from './actionContext';
import type { ActionContext } from './actionContext';

/** Each action resolves to true if the write succeeded. */
export interface EditActions {
  createOutfit(fields: OutfitFields): Promise<boolean>;
  updateOutfit(id: string, changes: Partial<OutfitFields>): Promise<boolean>;
}

export function createEditActions(context: ActionContext): EditActions {
  const { repository, clock, createId } = context;
  const { queryStore, snackbarStore, modalStore, motionStore } = context;

  function showCreatedMessage(outfit: Outfit): void {
    const upcomingOutfits = queryStore.getState().rack.data?.upcomingOutfits ?? [];
    const isOnRail = upcomingOutfits.some(({ id }) => id === outfit.id);
    const viewAction = {
      label: 'View',
      onPress: () => modalStore.getState().openSheet({ type: 'editor', outfit }),
    };
    snackbarStore.getState().showSnackbar('message', {
      text: 'Hung on the rail',
      icon: 'success',
      action: isOnRail ? undefined : viewAction,
    });
  }

  return {
    async createOutfit(fields) {
      const timestamp = clock.getTimestamp();
      const outfit: Outfit = {
        ...fields,
        id: createId(),
        status: 'planned',
        wornDate: null,
        createdAt: timestamp,
        updatedAt: timestamp,
        deletedAt: null,
      };
      if (!(await runWrite(context, () => repository.insertOutfit(outfit)))) return false;
      motionStore.setState({ lastCreatedOutfitId: outfit.id });
      showCreatedMessage(outfit);
      return true;
    },

    updateOutfit: (id, changes) =>
      runWrite(context, () => repository.updateOutfit(id, changes, clock.getTimestamp())),
  };
}
