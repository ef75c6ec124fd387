import { useEffect, useState } from 'react';

import { HANGER_LIFT_DURATION_MS } from '@/constants/durations';
import { useReduceMotion } from '@/hooks/presentation/useReduceMotion';
import type { Outfit } from '@/models/outfit';

export interface RailEntry {
  outfit: Outfit;
  /** `initial` hangers were on the rail when it mounted; `removed` ones are lifting off. */
  phase: 'initial' | 'added' | 'removed';
}

function reconcileEntries(entries: RailEntry[], outfits: Outfit[]): RailEntry[] {
  const previousPhases = new Map(entries.map(({ outfit, phase }) => [outfit.id, phase]));
  const nextEntries = outfits.map((outfit): RailEntry => ({
    outfit,
    phase: previousPhases.get(outfit.id) === 'initial' ? 'initial' : 'added',
  }));
  // A removed entry keeps its index: Android recreates the canvas of a view that is reordered.
  entries.forEach(({ outfit }, index) => {
    if (outfits.some(({ id }) => id === outfit.id)) return;
    nextEntries.splice(index, 0, { outfit, phase: 'removed' });
  });
  return nextEntries;
}

function omitRemovedEntries(entries: RailEntry[]): RailEntry[] {
  return entries.filter(({ phase }) => phase !== 'removed');
}

/** Returns an entry for each of `outfits`, in order, and for each hanger that is lifting off. */
export function useRailEntries(outfits: Outfit[]): RailEntry[] {
  const isMotionReduced = useReduceMotion();
  const [previousOutfits, setPreviousOutfits] = useState(outfits);
  const [entries, setEntries] = useState(() =>
    outfits.map((outfit): RailEntry => ({ outfit, phase: 'initial' })),
  );
  if (outfits !== previousOutfits) {
    setPreviousOutfits(outfits);
    setEntries(reconcileEntries(entries, outfits));
  }

  useEffect(() => {
    if (entries.every(({ phase }) => phase !== 'removed')) return;
    const timer = setTimeout(() => setEntries(omitRemovedEntries), HANGER_LIFT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [entries]);

  return isMotionReduced ? omitRemovedEntries(entries) : entries;
}
