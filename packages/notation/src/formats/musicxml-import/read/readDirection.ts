// <direction> and <sound>: tempos, signs, rehearsal marks, dynamics, words and lines.
import { characterCount, LIMITS, spannerRule, type Placement } from '../../../model';
import { TIE_SYMBOL } from '../../musicxml/tempoText';
import type { XmlElement } from '../../xml';
import { child, children, childText, isFirstStaff, shortened, textOf } from '../elements';
import { omission, type Losses } from '../losses';
import type { Direction, Shared, SourceMeasure, SourceNote } from '../sourceMeasure';
import { readEnd, SPANNER_NAMES } from './markElements';
import type { PartState } from './partState';
import { dynamicMark, hasDynamic, printedText, TEXT_ELEMENTS, textMark } from './printedText';
import { soundedSigns, takeSign } from './readSigns';
import { takeTempo } from './readTempo';
import { PLAYER_WORD, TEMPO_CHANGE, TEMPO_NAME } from './tempoWords';

const isPrinted = ({ attributes }: XmlElement): boolean =>
  attributes['print-object'] !== 'no' && !/^#00\w{6}$/.test(attributes.color ?? '');

function readPlayback(sound: XmlElement | undefined, onset: number, shared: Shared): number | undefined {
  const { tempo, 'forward-repeat': repeats, 'time-only': times } = sound?.attributes ?? {};
  if (repeats === 'yes') shared.changes.push({ onset, marks: { repeatStart: true } });
  if (tempo && times) shared.losses.add('timeOnly');
  if (child(sound, 'swing') && !child(child(sound, 'swing'), 'straight')) shared.losses.add('swing');
  return Number(tempo) > 0 && Number.isFinite(Number(tempo)) ? Number(tempo) : undefined;
}

export function readSound(sound: XmlElement, onset: number, shared: Shared): void {
  const played = readPlayback(sound, onset, shared);
  if (played) shared.changes.push({ onset, marks: { tempo: { isPrinted: false, played } } });
  shared.signs.push(...soundedSigns(sound.attributes, onset));
}

/** Sibelius gives a height above the top line in place of a placement. */
function placementOf(direction: XmlElement, first: XmlElement | undefined, usual: Placement): Placement {
  const { placement } = direction.attributes;
  if (placement === 'above' || placement === 'below') return placement;
  const height = Number(first?.attributes['default-y']);
  return Number.isNaN(height) ? usual : height < 0 ? 'below' : 'above';
}

export function readNoteDynamics(notations: XmlElement, note: SourceNote, measure: SourceMeasure): void {
  for (const dynamics of children(notations, 'dynamics')) {
    const text = printedText([[dynamics]], false, measure.losses);
    if (!note.isOnFirstStaff || !text) continue;
    const mark = dynamicMark(text, placementOf(dynamics, dynamics, 'below'), measure.losses);
    measure.directions.push({ onset: note.onset, mark });
  }
}

function readRehearsalMark(element: XmlElement, onset: number, { changes, losses }: Shared): void {
  const text = textOf(element);
  if (text)
    changes.push({
      onset,
      marks: { rehearsalMark: shortened(text, LIMITS.rehearsalMarkLength, losses, 'rehearsalMark') },
    });
}

/** A measure has one heading. Of several, the last that sets a tempo is it, and the others stay words. */
function addHeading(text: string, setsTempo: boolean, { changes, directions, losses }: Shared): void {
  const index = changes.findIndex(({ marks }) => marks.tempoHeading);
  const heading = { onset: 0, marks: { tempoHeading: text } };
  if (index < 0) return void changes.push(heading);
  const other = changes[index]!.marks.tempoHeading!;
  if (other === text) return;
  if (setsTempo) changes[index] = heading;
  directions.push({ onset: 0, mark: textMark(setsTempo ? other : text, 'above', losses) });
}

function readLine(part: XmlElement, placement: Placement, losses: Losses): Direction['end'] {
  const end = readEnd(part);
  if (end?.starts && part.name === 'bracket') losses.add('bracketLine');
  if (Number(part.attributes.size) > 15) losses.add('octaveLine');
  return end?.starts && placement === 'above' && !spannerRule(end.starts).octaves
    ? { ...end, placement }
    : end;
}

export function readDirection(
  direction: XmlElement,
  position: number,
  measure: SourceMeasure,
  state: PartState,
): void {
  const { shared } = measure;
  const { isOwnExport } = state;
  const { system = 'none', directive } = direction.attributes;
  const groups = children(direction, 'direction-type').map((type) =>
    type.children.filter((part) => isPrinted(part) || part.name === 'metronome'),
  );
  const parts = groups.flat();
  const named = (name: string): XmlElement | undefined => parts.find((part) => part.name === name);
  const [sound, offset] = [child(direction, 'sound'), child(direction, 'offset')];
  const shift = Number(textOf(offset)) * (state.ticksPerDivision ?? 0);
  const onset = Math.max(0, position + (Number.isFinite(shift) ? shift : 0));
  const isRough = onset !== position && !isOwnExport && offset?.attributes.sound !== 'yes';
  const moment = isRough ? position : onset;

  // In the app's own files, whatever the user typed as words is only words.
  const isPlainWords =
    isOwnExport && !sound && system === 'none' && !directive && !named('segno') && !named('coda');
  const texts = groups.map((group) => group.filter(({ name }) => TEXT_ELEMENTS.has(name)));
  const printed = printedText(texts, isOwnExport, measure.losses);
  const isDynamic = named('dynamics') !== undefined || hasDynamic(printed);
  const played = readPlayback(sound, moment, shared);
  const mayBeTyped = !isOwnExport || (played !== undefined && printed.includes(TIE_SYMBOL));
  const [mark, beside] = takeTempo(printed, named('metronome'), mayBeTyped, shared.losses);
  const hasTempo = mark !== undefined || played !== undefined;
  if (hasTempo)
    shared.changes.push({ onset: moment, marks: { tempo: { isPrinted: false, ...mark, played } } });
  const mayBeSign = !isPlainWords && !isDynamic && !(isOwnExport && (directive || hasTempo));
  const text = mayBeSign ? takeSign(beside, sound, moment, isOwnExport, shared) : beside;

  const placement = placementOf(direction, parts[0], text && !isDynamic ? 'above' : 'below');
  const isBold = named('words')?.attributes['font-weight'] === 'bold' && placement === 'above';
  const namesTempo =
    hasTempo ||
    directive === 'yes' ||
    (!isOwnExport && (TEMPO_NAME.test(text) || (isBold && !PLAYER_WORD.test(text))));
  const isForAll =
    !isDynamic &&
    !named('wedge') &&
    (system !== 'none' || (text !== '' && (namesTempo || (!isOwnExport && TEMPO_CHANGE.test(text)))));
  const hasLine = parts.some(({ name }) => SPANNER_NAMES.has(name));
  const isOnStaff = isForAll || isFirstStaff(childText(direction, 'staff'));
  const { directions, losses } = isForAll ? shared : measure;
  const add = (placed: Pick<Direction, 'mark' | 'end'>): void =>
    void (isOnStaff ? directions.push({ onset, isRough, ...placed }) : losses.add('otherStaff'));

  const isHeading =
    isForAll &&
    namesTempo &&
    moment === 0 &&
    !hasLine &&
    placement === 'above' &&
    characterCount(text) <= LIMITS.headingLength.max;
  if (text && isHeading) addHeading(text, hasTempo || TEMPO_NAME.test(text), shared);
  else if (text) add({ mark: (isDynamic ? dynamicMark : textMark)(text, placement, losses) });
  for (const part of parts) {
    const {
      name,
      attributes: { type },
    } = part;
    const end = SPANNER_NAMES.has(name) && readLine(part, placement, losses);
    if (end) add({ end });
    else if (name === 'rehearsal') readRehearsalMark(part, moment, shared);
    else if (!SPANNER_NAMES.has(name) && !TEXT_ELEMENTS.has(name) && type !== 'stop' && type !== 'continue') {
      measure.losses.add(omission(name));
    }
  }
}
