const path = require('node:path');

const SOURCE = path.join(__dirname, 'src');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // A package is evaluated when the app first uses it, so a launch waits for no parser, engraver or picker.
      // The app's own modules load in their usual order, since stores subscribe to each other as they do.
      test: (file) => file?.startsWith(SOURCE),
      presets: [['babel-preset-expo', { lazyImports: true, disableImportExportTransform: false }]],
    },
  ],
};
