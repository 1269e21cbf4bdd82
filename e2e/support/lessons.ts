// Which Help topic teaches each control. A control is named by its testID, with * for any text and # for a number.
import { entryHelp } from '../../apps/mobile/src/strings/help/entry';
import { filesHelp } from '../../apps/mobile/src/strings/help/files';
import { fixingHelp } from '../../apps/mobile/src/strings/help/fixing';
import { keysHelp } from '../../apps/mobile/src/strings/help/keys';
import { libraryHelp } from '../../apps/mobile/src/strings/help/library';
import { marksHelp } from '../../apps/mobile/src/strings/help/marks';
import { measuresHelp } from '../../apps/mobile/src/strings/help/measures';
import { paperHelp } from '../../apps/mobile/src/strings/help/paper';
import { passagesHelp } from '../../apps/mobile/src/strings/help/passages';
import { playbackHelp } from '../../apps/mobile/src/strings/help/playback';
import { readingHelp } from '../../apps/mobile/src/strings/help/reading';
import { settingsHelp } from '../../apps/mobile/src/strings/help/settings';
import { toolbarHelp } from '../../apps/mobile/src/strings/help/toolbar';
import { INSTRUMENTS } from '../../packages/notation/src/model';

function lessons({ topics }, controls) {
  return Object.entries(controls).map(([name, testIDs]) => ({
    words: topics[name].join(' '),
    explanation: topics[name][1],
    pattern: new RegExp(`^(${testIDs.replaceAll('*', '.+').replaceAll('#', '\\d+').replaceAll(' ', '|')})$`),
  }));
}

const each = (prefixes, names) =>
  prefixes
    .split(' ')
    .flatMap((prefix) => names.split(' ').map((name) => `${prefix}-${name}`))
    .join(' ');
const marks = (names) => each('mark more', names);

export const LESSONS = [
  lessons(entryHelp, {
    pad: 'pad',
    suggestion: 'suggestion',
    keepAccidental: 'keep-accidental keep-accidental-setting',
  }),
  lessons(keysHelp, {
    durations: 'duration-*',
    dots: 'dots-#',
    accidentals: 'accidental-*',
    octave: 'octave-up octave-down',
    rest: 'rest',
    fillRests: 'fill-rests',
    tie: 'tie',
    tuplet: 'tuplet tuplet-# tuplet-more',
    tupletRun: 'tuplet-lock',
    repeat: 'repeat-measure',
  }),
  lessons(fixingHelp, {
    select: 'measure-# measure-#-continued staff-extra-measure',
    respell: 'respell-note',
    multiRest: 'rest-count rest-measure',
    delete: 'delete',
    step: 'cursor-prev cursor-next',
    gap: 'gap-prev gap-next',
    end: 'cursor-end',
    jump: `jump ${each('jump', 'go number alike start end short mark')}`,
    short: 'close-gap accept-length',
  }),
  lessons(marksHelp, {
    marks: 'marks',
    slur: marks('slur'),
    articulations: marks('staccato accent tenuto marcato staccatissimo'),
    dynamics: `${marks('[pmfsrz]+ cresc dim')} more-moment`,
    hairpins: marks('crescendo diminuendo'),
    ornaments: marks('trill trillLine turn tremolo-# fermata breath cue glissando'),
    words: `mark-words more-dashes ${each('words', 'add text placement moment dashes preset-* recent-*')}`,
    more: 'mark-more more-* own-* change-* remove-* detail-*',
    graces: `mark-grace more-grace-* ${each('grace', 'eighth 16th 32nd slash after slur done')}`,
    octaves: `${marks('octaveUp octaveDown')} octaves-keep-places`,
    clefs: 'more-clef-* clefs-keep-places',
    courtesy: marks('courtesy'),
    stems: marks('stem-up stem-down'),
  }),
  lessons(passagesHelp, {
    selecting: 'passage-done',
    ends: each('passage', 'handle-* first-* last-* all to-end'),
    pitches: each('passage', 'step-up step-down respell'),
    transposing: `passage-transpose ${each('transpose', 'apply by-interval by-key key interval up down keys')}`,
    marks: each('passage', 'accent tenuto marcato staccatissimo crescendo diminuendo'),
    copying: `${each('passage', 'copy paste duplicate')} ${each('choice', 'before instead after')}`,
    clearing: 'passage-cut',
    range: 'range-fit range-next',
  }),
  lessons(measuresHelp, {
    measureSettings: `passage-settings ${each('measure', 'settings apply time-* key clef rehearsal')}`,
    changes: each('measure', 'range-end restate-* notes-follow'),
    inserting: 'measure-count insert-before insert-after select-measures repeat-previous delete-measures',
    tempo: each('measure', 'tempo tempo-beat tempo-printed tempo-heading'),
    navigation: each('measure', 'repeat-start repeat-end ending navigation navigation-*'),
    pickup: 'measure-length measure-length-unit',
    rare: each('measure', 'more barline barline-fermata number uncounted'),
  }),
  lessons(playbackHelp, {
    play: 'play playback-start',
    stopped: 'select-stopped',
    click: 'playback-click playback-count-in',
    speed: each('playback', 'slower faster practice'),
    loop: 'playback-loop',
  }),
  lessons(readingHelp, {
    open: 'reading-close',
    turning: each('reading', 'previous next jump start'),
    size: 'reading-smaller reading-larger',
    play: 'reading-play reading-playback',
  }),
  lessons(toolbarHelp, {
    back: 'back',
    history: 'undo redo',
    instrument: `instrument ${each('instrument', ['search', 'correct', ...INSTRUMENTS.map(({ id }) => id)].join(' '))}`,
    songMenu: `song-menu ${each('menu', 'reading export share playback transpose rename credits settings help')}`,
    sheets: `sheet-close ${each('dialog', 'cancel confirm input')}`,
  }),
  lessons(libraryHelp, {
    create: `library-menu library-new empty-new ${each('new', 'create title instrument clef time-* key tempo tempo-beat measures pickup pickup-unit')}`,
    import: `library-import empty-import ${each('import', 'part-# line-* create cancel other-part all-measures')}`,
    search: 'library-search',
    scores: `library-row library-row-menu ${each('choice', 'read rename duplicate delete')}`,
  }),
  lessons(filesHelp, {
    draft: 'resume-draft unreadable-draft',
    backup: 'settings-export-all settings-folder mirror-offer',
    browser: 'update-offer storage-at-risk',
    export: each('export', 'musil musicxml midi run cancel'),
  }),
  lessons(paperHelp, {
    pdf: each('export', 'pdf paper staff-size'),
    credits: `export-credits ${each('credits', 'apply title subtitle composer arranger partName')}`,
    breaks: 'measure-break',
  }),
  lessons(settingsHelp, {
    open: 'library-settings settings-help settings-licenses license',
    sound: 'settings-audio-preview',
    accidentals: 'settings-accidentals-last',
    suggestions: 'settings-suggestions',
    hands: 'settings-pad-on-right',
    instrument: 'settings-instrument',
    display: 'settings-theme settings-note-names',
  }),
].flat();

export const lessonsOn = (testID) => LESSONS.filter(({ pattern }) => pattern.test(testID));
