const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// @exodus/bytes imports this file by its own package name. Metro swaps in the platform's twin first, and then warns
// that the twin is not exported. By its path, the same twin is found without the warning.
const UTF16 = '@exodus/bytes/utf16.js';
const utf16Path = require.resolve(UTF16).replace('.node.js', '.js');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === UTF16 ? utf16Path : name, platform);

// These files evaluate an import when they first use it, so the Library shows before the code of other screens has run.
// The rest do it up front: the editor's stores subscribe as they load, and inner loops would pay for each look-up.
const ON_THE_WAY_TO_THE_LIBRARY = [
  /mobile\/src\/(App|navigation\/|screens\/(library|error)\/|components\/(common|overlays)\/|platform\/(storage|incoming)\/)/,
  /mobile\/src\/(strings\/|stores\/(?!editor\/|playback))/,
  /notation\/src\/(formats\/(xml|musil)|engrave\/paper)\/index/,
  /node_modules\/(@react-navigation\/(elements|native-stack)|react-native-gesture-handler)\/lib\/module\/(index|views\/)/,
];
const isEager = (path) => !ON_THE_WAY_TO_THE_LIBRARY.some((files) => files.test(path.replaceAll('\\', '/')));
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: new Proxy({}, { has: (_, path) => isEager(path) }) },
  },
});

module.exports = config;
