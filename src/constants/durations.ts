export const SNACKBAR_TIMEOUT_MS = 5_000;
export const SCREEN_READER_SNACKBAR_TIMEOUT_MS = 15_000;
/** At start, outfits soft-deleted for longer than this are purged. */
export const PURGE_AGE_MS = 10_000;

export const PIN_DURATION_MS = 800;
/** Offsets within the pin animation. */
export const PIN_SLIDE_END_MS = 250;
export const PIN_CLASP_END_MS = 400;

export const DOUBLE_TAP_TIMEOUT_MS = 400;
export const LONG_PRESS_DURATION_MS = 450;
export const PRESS_RELEASE_DURATION_MS = 160;
export const SHEET_DURATION_MS = 260;
export const ROW_EXPAND_DURATION_MS = 220;
export const FADE_DURATION_MS = 160;
export const COUNT_POP_DURATION_MS = 320;

export const HANGER_DROP_DURATION_MS = 320;
export const HANGER_LIFT_DURATION_MS = 320;
export const HANGER_SLIDE_DURATION_MS = 380;
/** The time from one extreme of a swing to the other, for the first hanger. */
export const SWING_HALF_PERIOD_MS = 340;
/** Added to the half period for each later hanger, which puts the hangers out of phase. */
export const SWING_PHASE_STEP_MS = 22;
