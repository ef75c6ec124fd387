import { useState } from 'react';

import type { Outfit } from '@/models/outfit';
import { createAutosaver } from '@/stores/createAutosaver';
import type { Autosaver } from '@/stores/createAutosaver';
import { waitForTimeout } from '@/stores/waitForTimeout';

import { useActions, useMotionStore } from './useStores';

interface EditorSession {
  outfitId: string;
  autosaver: Autosaver;
  isClosing: boolean;
  /** Stays true after the pin animation, so the pin is shown until the editor has closed. */
  isPinning: boolean;
}

interface EditorSessionControls {
  session: EditorSession | null;
  startSession(outfit: Outfit): void;
  /** Keeps the session, as closing, for `durationMs`. */
  endSession(durationMs: number): Promise<void>;
}

/** The lifetime of an editor for one outfit, from opening to the end of its closing animation. */
export function useEditorSession(initialOutfit: Outfit | null): EditorSessionControls {
  const { updateOutfit } = useActions();

  function createSession(outfit: Outfit): EditorSession {
    const autosaver = createAutosaver(outfit, updateOutfit);
    return { outfitId: outfit.id, autosaver, isClosing: false, isPinning: false };
  }

  const [session, setSession] = useState(() => initialOutfit && createSession(initialOutfit));
  const pinningOutfitIds = useMotionStore((state) => state.pinningOutfitIds);
  if (session && !session.isPinning && pinningOutfitIds.includes(session.outfitId)) {
    setSession({ ...session, isPinning: true });
  }

  return {
    session,
    startSession: (outfit) => setSession(createSession(outfit)),
    async endSession(durationMs) {
      setSession((current) => current && { ...current, isClosing: true });
      await waitForTimeout(durationMs);
      setSession((current) => (current?.isClosing ? null : current));
    },
  };
}
