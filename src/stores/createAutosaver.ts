import pLimit from 'p-limit';

import { getChangedFields } from '@/models/outfit';
import type { Outfit, OutfitFields } from '@/models/outfit';

import type { EditActions } from './editActions';

export interface Autosaver {
  /** The outfit with every successful save applied. */
  getSavedOutfit(): Outfit;
  hasFailedSave(): boolean;
  /** Writes those of `fields` that changed. Resolves to false if the write failed. */
  saveFields(fields: Partial<OutfitFields>): Promise<boolean>;
}

/** Saves one editing session. Saves are queued, so each is compared with the previous result. */
export function createAutosaver(
  outfit: Outfit,
  updateOutfit: EditActions['updateOutfit'],
): Autosaver {
  const enqueue = pLimit(1);
  let savedOutfit = outfit;
  let isLastSaveSuccessful = true;

  return {
    getSavedOutfit: () => savedOutfit,
    hasFailedSave: () => !isLastSaveSuccessful,
    saveFields: (fields) =>
      enqueue(async () => {
        const changes = getChangedFields(savedOutfit, fields);
        isLastSaveSuccessful =
          Object.keys(changes).length === 0 || (await updateOutfit(outfit.id, changes));
        if (isLastSaveSuccessful) savedOutfit = { ...savedOutfit, ...changes };
        return isLastSaveSuccessful;
      }),
  };
}
