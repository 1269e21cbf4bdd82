// Android starts the activity with its first intent again when it is restored, or picked in Recents.
// JavaScript cannot tell that from a file that is shared anew, so the intent is dropped before anything reads it.
const { withMainActivity } = require('expo/config-plugins');

const CREATION = 'super.onCreate(null)';
const GUARD = [
  'val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0',
  'if (fromRecents || savedInstanceState != null) intent = android.content.Intent(android.content.Intent.ACTION_MAIN)',
].join('\n    ');

module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(GUARD)) return modConfig;
    if (!contents.includes(CREATION)) throw new Error(`MainActivity.kt no longer calls ${CREATION}`);
    modConfig.modResults.contents = contents.replace(CREATION, `${GUARD}\n    ${CREATION}`);
    return modConfig;
  });
