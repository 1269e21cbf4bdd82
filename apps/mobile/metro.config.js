const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// @exodus/bytes imports this file by its own package name. Metro swaps in the platform's twin first, and then warns
// that the twin is not exported. By its path, the same twin is found without the warning.
const UTF16 = '@exodus/bytes/utf16.js';
const utf16Path = require.resolve(UTF16).replace('.node.js', '.js');

// The library's web build wraps each shape in a component, which costs more than drawing it. Icons go through it too.
const webSvgPath = require.resolve('./src/platform/svg.web.ts');

function standIn(name, platform) {
  if (name === UTF16) return utf16Path;
  return name === 'react-native-svg' && platform === 'web' ? webSvgPath : name;
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, standIn(name, platform), platform);

module.exports = config;
