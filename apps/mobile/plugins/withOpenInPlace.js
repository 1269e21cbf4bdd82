// Lets the app read a file that iOS opens in place, as Files and iCloud Drive do.
// The right to read travels with the native URL, and JavaScript is given only its text.
const { withAppDelegate } = require('expo/config-plugins');

const FORWARDING = 'return super.application(app, open: url, options: options)';
const CLAIM = '_ = url.startAccessingSecurityScopedResource()';

module.exports = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(CLAIM)) return modConfig;
    if (!contents.includes(FORWARDING)) throw new Error('AppDelegate.swift no longer forwards opened URLs');
    modConfig.modResults.contents = contents.replace(FORWARDING, `${CLAIM}\n    ${FORWARDING}`);
    return modConfig;
  });
