import appJson from '../../app.json';
import { BUTTON_PRESETS } from '../components/common/Button';

import { FELT, LINEN, OCCASION_MATERIALS, TAG } from './materials';
import { DARK_THEME, LIGHT_THEME } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Each text token and every background that it is drawn on. */
const BACKGROUNDS_BY_TEXT = {
  text: ['background', 'surface', 'surfaceMuted', 'dialog', 'wall', 'wallLight'],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'dialog', 'wall', 'wallLight'],
  primary: ['background', 'surface'],
  onPrimary: ['primary'],
  onTint: ['tint', 'background', 'surface'],
  onLinen: ['linen'],
  onSnackbar: ['snackbar'],
  snackbarAction: ['snackbar'],
};

const TOKEN_PAIRS = [
  ...Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([text, fills]) =>
    fills.map((fill) => [text, fill]),
  ),
  ...Object.values(BUTTON_PRESETS).map(({ text, fill }) => [text, fill]),
];

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME.colors],
  ['dark', DARK_THEME.colors],
])('the %s theme', (_name, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of 4.5', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each([
  ['felt', FELT.text, FELT.base],
  ['linen', LINEN.text, LINEN.base],
  ['the label', TAG.labelText, TAG.label],
  ['the Today badge', TAG.todayText, TAG.todayBadge],
  ...Object.entries(OCCASION_MATERIALS).map(([name, { fabric }]) => [name, TAG.text, fabric]),
])('text on %s has a contrast of 4.5', (_name, text, fill) => {
  expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test("the splash screen has the app's background colors, so start-up does not flash", () => {
  const [, splashOptions] = appJson.expo.plugins.find(([name]) => name === 'expo-splash-screen');

  expect(splashOptions).toMatchObject({
    backgroundColor: LIGHT_THEME.colors.background,
    dark: { backgroundColor: DARK_THEME.colors.background },
  });
});
