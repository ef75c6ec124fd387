import { formatCount } from '@/models/labels';
import { DEFAULT_SETTINGS } from '@/models/settings';

import { runWrite } from './actionContext';
import type { ActionContext } from './actionContext';
import { LOADING_RESULT } from './queryStore';

/** Each action resolves to true if the write succeeded. */
export interface DeleteActions {
  /** Soft-deletes the outfit and adds it to the pending Undo. */
  deleteOutfit(id: string): Promise<boolean>;
  deleteAllData(): Promise<boolean>;
}

export function createDeleteActions(context: ActionContext): DeleteActions {
  const { repository, clock, queryStore, snackbarStore } = context;
  const { showSnackbar, dismissAllSnackbars } = snackbarStore.getState();
  const pendingIds = new Set<string>();

  function takePendingIds(): string[] {
    const ids = [...pendingIds];
    pendingIds.clear();
    return ids;
  }

  function purgePendingOutfits(): void {
    // After a failure the rows stay hidden, and the next start purges them.
    repository.purgeOutfits(takePendingIds()).catch(() => undefined);
  }

  async function restorePendingOutfits(): Promise<void> {
    const ids = takePendingIds();
    if (!(await runWrite(context, () => repository.restoreOutfits(ids)))) showUndo(ids);
  }

  function showUndo(deletedIds: string[]): void {
    for (const id of deletedIds) pendingIds.add(id);
    showSnackbar('deletion', {
      text:
        pendingIds.size === 1 ? 'Look deleted' : `${formatCount(pendingIds.size, 'look')} deleted`,
      icon: 'deleted',
      action: { label: 'Undo', onPress: () => void restorePendingOutfits() },
      onExpire: purgePendingOutfits,
    });
  }

  return {
    deleteOutfit: (id) =>
      runWrite(context, async () => {
        await repository.softDeleteOutfit(id, clock.getTimestamp());
        // Before the refresh, during which an earlier delete's timer could expire.
        showUndo([id]);
      }),

    async deleteAllData() {
      const isSaved = await runWrite(context, async () => {
        await repository.deleteAllData();
        pendingIds.clear();
        dismissAllSnackbars();
        queryStore.setState({
          resetCount: queryStore.getState().resetCount + 1,
          settings: DEFAULT_SETTINGS,
          plannedOutfits: LOADING_RESULT,
          wornOutfits: LOADING_RESULT,
        });
      });
      if (isSaved) showSnackbar('message', { text: 'All data deleted', icon: 'deleted' });
      return isSaved;
    },
  };
}
