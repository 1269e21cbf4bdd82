// The edited voice's measures as text. A measure is written once, and its text reused until it is edited.
import { checkMeasure, type Measure } from '../../model';
import { inMeasure } from '../xml';
import { writeMeasureDetails } from './details';
import type { Version } from './elements';
import { writeSettings } from './settings';
import { SignWriter } from './signs';
import { attribute, INDENT, type Markup } from './tags';
import { closing, writeItems, type Writing } from './writeItems';

/** A measure's text from the attributes that follow its settings and alignment. */
interface Written {
  /** What the text depends on besides the measure. */
  readonly context: string;
  readonly needsVersion2: boolean;
  readonly byVersion: Readonly<Record<Version, string>>;
}

function ownText(measure: Measure, placed: Markup, line: string, writing: Writing): string {
  const inner = line + INDENT;
  const added = placed.added + writeMeasureDetails(measure, inner);
  if (added) writing.needsVersion2 = true;
  return (
    attribute('rehearsalMark', measure.rehearsalMark) +
    placed.attributes +
    attribute('actualTicks', measure.actualTicks) +
    attribute('repeatStart', measure.repeatStart) +
    attribute('repeatEnd', measure.repeatEnd) +
    attribute('ending', measure.ending?.join(',')) +
    closing('measure', measure.extras, added + writeItems(measure.items, inner, writing), line, writing)
  );
}

const cache = new WeakMap<Measure, Written>();

/** `placed` is the markup that depends on other measures. */
function written(measure: Measure, index: number, placed: Markup, line: string): Written {
  const context = line + placed.attributes + placed.added;
  const cached = cache.get(measure);
  if (cached?.context === context) return cached;
  inMeasure(index, () => checkMeasure(measure));
  const writing: Writing = { version: 1, needsVersion2: false, collides: false };
  const text = ownText(measure, placed, line, writing);
  const wrapped = writing.collides ? ownText(measure, placed, line, { ...writing, version: 2 }) : text;
  const fresh = { context, needsVersion2: writing.needsVersion2, byVersion: { 1: text, 2: wrapped } };
  cache.set(measure, fresh);
  return fresh;
}

export interface MeasureOptions {
  readonly lineEnd: string;
  readonly aligned: boolean;
  /** What the rest of the file needs. */
  readonly lowestVersion: Version;
}

/** The text starts at the first measure's tag and ends with the last measure. The version is the lowest that fits. */
export function writeMeasures(
  measures: readonly Measure[],
  { lineEnd, aligned, lowestVersion }: MeasureOptions,
): { version: Version; text: string } {
  const line = lineEnd + INDENT.repeat(3);
  const inner = line + INDENT;
  const signWriter = new SignWriter(measures);
  const starts: string[] = [];
  const bodies = measures.map((measure, index) => {
    const settings = writeSettings(measure, measures[index - 1], inner);
    const signs = signWriter.write(index, inner);
    const moved = aligned && measure.alignsWith !== index;
    starts.push(
      `<measure${settings.attributes}${moved ? ` alignsWith="${measure.alignsWith ?? 'none'}"` : ''}`,
    );
    const placed = settings.added ? { ...signs, added: settings.added + signs.added } : signs;
    return written(measure, index, placed, line);
  });
  const version = bodies.some(({ needsVersion2 }) => needsVersion2) ? 2 : lowestVersion;
  return {
    version,
    text: bodies.map(({ byVersion }, index) => starts[index] + byVersion[version]).join(line),
  };
}
