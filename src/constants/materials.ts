// Artwork colors. Materials look the same in both themes.

export const PALETTE = {
  coral: '#FF3B4A',
  coralLight: '#FF6570',
  coralDark: '#DD2939',
  blush: '#FFD8DB',
  wine: '#801E25',
  gold: '#D9A93E',
  highlight: '#FFFFFF',
  shade: '#000000',
  castShadow: '#3A0A12',
  transparent: '#00000000',
};

export const OAK = {
  gradient: ['#9A6233', '#E9BF88', '#C98F54', '#A56B38', '#57310F'],
  gradientPositions: [0, 0.22, 0.45, 0.72, 1],
  grain: '#4A230A',
  grainLight: '#FFE2B4',
};

export const BRASS = {
  light: '#FFF1BC',
  base: '#E2B64E',
  edge: '#B4862B',
  dark: '#835A12',
  gradient: ['#B98A2A', '#FFF1BC', '#DCAF47', '#7F5711'],
  gradientPositions: [0, 0.26, 0.6, 1],
};

export const SPARKLE = {
  core: '#FFFDF0',
  edge: '#DFA11F',
  glowGradient: ['#FFD668D9', '#FFB82E47', '#FFB82E00'],
  glintGradient: ['#FFFFFF00', '#FFFFFF', '#FFFFFF00'],
};

/** Light falling on cloth from the upper left. */
export const CLOTH_SHEEN_GRADIENT = ['#FFFFFF1F', '#FFFFFF00', '#00000030'];
export const VELVET_PILE = {
  gradient: ['#2A000C40', '#FF8FA32B', '#2A000C38', '#FF8FA31C', '#2A000C40'],
  highlight: '#FF8FA3',
};

export const TAG = {
  stitch: '#F6E7C8',
  cord: '#CDA96F',
  cordTwist: '#8A6634',
  text: '#FFF6E5',
  label: '#FFFAF0',
  labelText: '#071827',
  todayBadge: PALETTE.blush,
  todayText: PALETTE.wine,
};

export const FELT = { base: '#8E2029', edge: '#6F141C', stitch: '#FFC9CE', text: '#FFF1F2' };
export const LINEN = { base: '#EFE0C4', edge: '#D9C295', stitch: '#B4862B', text: '#5B3A14' };
export const STAR_BADGE_FILL = '#FFF2D0';

export const OCCASION_MATERIALS = {
  Casual: {
    fabric: '#3F6C9B',
    fabricShade: '#27466A',
    stitch: '#F2C078',
    satin: { light: '#F0F6FC', base: '#A9C4E0', shade: '#5B80A9' },
  },
  Work: {
    fabric: '#3B4656',
    fabricShade: '#202834',
    stitch: TAG.stitch,
    satin: { light: '#FFFDF7', base: '#E6DAC4', shade: '#A38F6C' },
  },
  Evening: {
    fabric: '#801E35',
    fabricShade: '#4E0E1F',
    stitch: '#F3D67F',
    satin: { light: '#FFEFF0', base: '#F3AEB8', shade: '#BC5D71' },
  },
  Workout: {
    fabric: '#24756A',
    fabricShade: '#124841',
    stitch: '#DDF6EC',
    satin: { light: '#F0FBF6', base: '#A6D6C4', shade: '#559782' },
  },
};
