// One family name per weight: with a fontWeight other than normal, Android uses the system font.
export const FONT_FAMILIES = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semiBold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
} as const;

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  screenTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  dayNumber: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  patchCount: { fontFamily: bold, fontSize: 36, letterSpacing: -0.5 },
  tagOccasion: { fontFamily: bold, fontSize: 11, lineHeight: 14, letterSpacing: 1.3 },
  tagTitle: { fontFamily: bold, fontSize: 13 },
  tagDate: { fontFamily: semiBold, fontSize: 13 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** No lineHeight: iOS misaligns the text of a single-line input that has one. */
export const INPUT_TEXT_STYLE = { fontFamily: regular, fontSize: 16 } as const;

/** Caps on the system text size. */
export const MAX_FONT_SCALE = {
  default: 2,
  /** Fixed headers, the tab bar, day numbers and the hint beside the floating button. */
  compact: 1.3,
  /** Text on tags and patches, which must stay inside the drawing. */
  artwork: 1.15,
} as const;
