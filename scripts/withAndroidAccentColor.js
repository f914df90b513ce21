const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function setColorResource(config, value) {
  config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
  return config;
}

function setThemeAttribute(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** A config plugin for the colour of Android's text cursor, selection handles and dialogs. The default is teal. */
module.exports = function withAndroidAccentColor(appConfig, { light, dark }) {
  return withPlugins(appConfig, [
    [withAndroidColors, (config) => setColorResource(config, light)],
    [withAndroidColorsNight, (config) => setColorResource(config, dark)],
    [withAndroidStyles, setThemeAttribute],
  ]);
};
