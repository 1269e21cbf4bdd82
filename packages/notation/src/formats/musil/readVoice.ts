// The measures of one voice, as the file states them.
import { checkMeasure, DEFAULT_SETTINGS, instrumentOf, type Measure, type Settings } from '../../model';
import { childOutlines, inMeasure, type Attributes, type Outline, type Steps, type Writable } from '../xml';
import { readMeasureDetails } from './details';
import { addedElements, eventElements, type Version } from './elements';
import { between, readExtras } from './extras';
import { nestSlurs } from './nestedSlurs';
import { readItems, type ItemReading } from './readItems';
import { readSettings, settingsAtEnd } from './settings';
import { SignReader } from './signs';
import { flag, integer, integers } from './values';

export interface VoiceOptions {
  readonly version: Version;
  readonly instrumentId: string;
  /** Each measure also says which measure of the other voices it sounds with. */
  readonly aligned: boolean;
}

/** The same file always gets the same ids, and none that it holds already. */
function idInventor(text: string): () => string {
  let taken: Set<string> | undefined;
  let count = 0;
  return () => {
    taken ??= new Set(text.match(/e\d+(?=["'])/g));
    while (taken.has(`e${++count}`));
    return `e${count}`;
  };
}

function readOwnAttributes(measure: Writable<Measure>, attributes: Attributes): void {
  const actualTicks = integer(attributes, 'actualTicks');
  const repeatEnd = integer(attributes, 'repeatEnd');
  const ending = integers(attributes, 'ending');
  if (attributes.rehearsalMark) measure.rehearsalMark = attributes.rehearsalMark;
  if (actualTicks !== undefined) measure.actualTicks = actualTicks;
  if (flag(attributes, 'repeatStart')) measure.repeatStart = true;
  if (repeatEnd !== undefined) measure.repeatEnd = repeatEnd;
  if (ending) measure.ending = ending;
}

export function* readVoice(text: string, voice: Outline, options: VoiceOptions): Steps<Measure[]> {
  const { version, instrumentId, aligned } = options;
  const reading: ItemReading = {
    text,
    version,
    inventId: idInventor(text),
    notesRead: new Map(),
    readWhole: new Set(),
    allKnownOn: new Map(),
  };
  const signReader = new SignReader();
  let inherited: Settings = { ...DEFAULT_SETTINGS, clef: instrumentOf(instrumentId).defaultClef };

  const outlines = childOutlines(voice, 'measure');
  const readMeasure = (element: Outline, index: number): Measure =>
    inMeasure(index, () => {
      const { attributes } = element;
      const added = addedElements(element, version);
      const { settings, stated } = readSettings(attributes, added, inherited, reading);
      const measure: Writable<Measure> = { settings, items: [] };
      const signs = signReader.read(element, added, reading);
      if (stated && index > 0) measure.stated = stated;
      if (signs) measure.signs = signs;
      readOwnAttributes(measure, attributes);
      readMeasureDetails(measure, added, reading);
      measure.items = readItems(element, reading);
      if (aligned && attributes.alignsWith !== 'none') {
        measure.alignsWith = integer(attributes, 'alignsWith') ?? index;
      }
      const after = between(text, element.end, outlines[index + 1]?.start ?? voice.contentEnd);
      const extras = readExtras(reading, element, eventElements(element)[0], after);
      if (extras) measure.extras = extras;
      checkMeasure(measure);
      inherited = version === 1 ? settings : settingsAtEnd(measure);
      return measure;
    });
  const measures: Measure[] = [];
  for (const outline of outlines)
    yield measures.push(readMeasure(outline, measures.length)) / outlines.length;
  signReader.spellOutJumps(measures);
  if (version === 1) nestSlurs(measures);
  return measures;
}
