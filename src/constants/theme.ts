import { LINEN, PALETTE } from './materials';

const LIGHT_COLORS = {
  background: '#FFFAF9',
  surface: '#FFFFFF',
  surfaceMuted: '#F5EEED',
  dialog: '#FFFFFF',
  wall: '#FBE6E4',
  wallLight: '#FDEEEC',
  wallGroove: '#C98F8A',
  text: '#071827',
  textSecondary: '#5C6977',
  divider: '#EFE4E3',
  chipOutline: '#DFD1D0',
  fieldOutline: '#8C8586',
  primary: '#D4313E',
  onPrimary: '#FFFFFF',
  tint: '#FFE9EA',
  onTint: '#AA2731',
  wine: PALETTE.wine,
  onWine: '#FFF1F2',
  linen: LINEN.base,
  onLinen: LINEN.text,
  gold: '#B4862B',
  snackbar: '#2B2325',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#FF9AA2',
  snackbarGold: '#F3D67F',
  /** The caret on iOS, and the highlight of selected text. */
  selection: '#D4313E99',
  scrim: '#1A0C0E80',
  shadow: '#4A10182E',
  /** Occasion colors for markers and stitching drawn directly on a surface. */
  Casual: '#3F6C9B',
  Work: '#3B4656',
  Evening: '#9A2440',
  Workout: '#24756A',
  /** Separates dark fabric from a dark surface. */
  fabricEdge: '#FFFFFF00',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#171213',
  surface: '#241C1E',
  surfaceMuted: '#33292B',
  dialog: '#2C2325',
  wall: '#35232A',
  wallLight: '#503639',
  wallGroove: '#0B0507',
  text: '#F6EEEE',
  textSecondary: '#B5A7A9',
  divider: '#3A2F31',
  chipOutline: '#4E4143',
  primary: '#FF7A84',
  onPrimary: '#2B070B',
  tint: '#45222A',
  onTint: '#FFC2C8',
  wine: '#98262F',
  gold: PALETTE.gold,
  snackbar: '#453A3C',
  selection: '#FF7A8499',
  scrim: '#000000A6',
  shadow: '#00000080',
  Casual: '#7FB0E0',
  Work: '#9AA7BA',
  Evening: '#E56B88',
  Workout: '#5CC0AE',
  fabricEdge: '#FFFFFF52',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
