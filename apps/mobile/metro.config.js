const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// @exodus/bytes imports this file by its own package name. Metro swaps in the platform's twin first, and then warns
// that the twin is not exported. By its path, the same twin is found without the warning.
const UTF16 = '@exodus/bytes/utf16.js';
const utf16Path = require.resolve(UTF16).replace('.node.js', '.js');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === UTF16 ? utf16Path : name, platform);

module.exports = config;
