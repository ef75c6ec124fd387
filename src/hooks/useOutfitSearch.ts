import { useMemo } from 'react';

import type { Outfit } from '@/models/outfit';
import { createOutfitSearch } from '@/models/search';

/** Returns the `outfits` that match `query`, and the one with `retainedId` in any case. */
export function useOutfitSearch<T extends Outfit>(
  outfits: T[] | undefined,
  query: string,
  retainedId?: string,
): T[] {
  const searchOutfits = useMemo(() => createOutfitSearch(outfits ?? []), [outfits]);
  return useMemo(() => searchOutfits(query, retainedId), [searchOutfits, query, retainedId]);
}
