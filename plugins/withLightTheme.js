const {withAndroidStyles} = require('expo/config-plugins');

/** Android's default theme follows dark mode, which would darken system dialogs and bars over the white screens. */
module.exports = function withLightTheme(config) {
  return withAndroidStyles(config, mod => {
    const theme = mod.modResults.resources.style.find(
      style => style.$.name === 'AppTheme',
    );
    if (theme) theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return mod;
  });
};
