// Has Android offer to keep the scores when the app is uninstalled.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:hasFragileUserData'] = 'true';
    return modConfig;
  });
