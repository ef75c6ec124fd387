const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

function createColorsMod(colors) {
  return (modConfig) => {
    for (const [name, value] of Object.entries(colors)) {
      AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name, value });
    }
    return modConfig;
  };
}

function addAccentStyle(modConfig) {
  AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return modConfig;
}

/** Sets the `light` and `dark` color resources of the native window, date picker and text handles. */
module.exports = function withAndroidThemeColors(config, { light, dark }) {
  const lightConfig = withAndroidColors(config, createColorsMod(light));
  const darkConfig = withAndroidColorsNight(lightConfig, createColorsMod(dark));
  return withAndroidStyles(darkConfig, addAccentStyle);
};
