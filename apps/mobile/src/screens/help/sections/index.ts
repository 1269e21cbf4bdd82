// Help's sections, in the order that they are shown.
import { entrySection } from './entry';
import { filesSection } from './files';
import { fixingSection } from './fixing';
import { keysSection } from './keys';
import { librarySection } from './library';
import { marksSection } from './marks';
import { measuresSection } from './measures';
import { paperSection } from './paper';
import { passagesSection } from './passages';
import { playbackSection } from './playback';
import { readingSection } from './reading';
import { settingsSection } from './settings';
import { toolbarSection } from './toolbar';

export const HELP_SECTIONS = [
  entrySection,
  keysSection,
  fixingSection,
  marksSection,
  passagesSection,
  measuresSection,
  playbackSection,
  readingSection,
  toolbarSection,
  librarySection,
  filesSection,
  paperSection,
  settingsSection,
];
