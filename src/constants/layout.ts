export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const GUTTER = SPACING.lg;
export const RADIUS = { tag: 6, card: 12, search: 16, sheet: 20, pill: 100 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 58;

/** With the default text size and a one-line title, margins included. */
export const ROW_HEIGHT = 84;
export const SECTION_HEADER_HEIGHT = 42;

export const ADD_BUTTON_SIZE = { width: 84, height: 64 } as const;
/** The height above the tab bar that the floating button occupies. */
export const ADD_BUTTON_CLEARANCE = ADD_BUTTON_SIZE.height + 2 * SPACING.md;
const SNACKBAR_CLEARANCE = 64;
/** Lets a list's last row scroll above the floating button and a snackbar. */
export const LIST_BOTTOM_PADDING = ADD_BUTTON_CLEARANCE + SNACKBAR_CLEARANCE;

export const PRESSED_OPACITY = 0.7;
