// <barline>: its style, and the endings, repeat signs and fermata that stand on it.
import { barlineAfter, sameEnding, type Barline, type Measure } from '../../model';

const STYLES: Record<Barline, string> = {
  single: 'regular',
  double: 'light-light',
  final: 'light-heavy',
  dashed: 'dashed',
  hidden: 'none',
};

/** A repeat may start in the course of a last ending. */
const sharesBracket = (a: Measure | undefined, b: Measure | undefined): boolean =>
  sameEnding(a, b) && !a?.repeatEnd && !(b?.repeatStart && b.ending?.includes(1));

/** Even a regular barline names its style: MuseScore complains otherwise. */
function barline(location: 'left' | 'right', style: string, signs: string): string {
  return `<barline location="${location}"><bar-style>${style}</bar-style>${signs}</barline>`;
}

export function leftBarline(measure: Measure, previous: Measure | undefined, startsRepeat: boolean): string {
  const { ending } = measure;
  let xml = '';
  if (ending && !sharesBracket(previous, measure)) {
    xml += `<ending number="${ending.join(', ')}" type="start">${ending.join(', ')}.</ending>`;
  }
  if (startsRepeat) xml += '<repeat direction="forward"/>';
  return xml && barline('left', startsRepeat ? 'heavy-light' : STYLES.single, xml);
}

export function rightBarline(
  measure: Measure,
  next: Measure | undefined,
  highestEnding: number,
  repeatsAfterJump: boolean,
): string {
  const { ending, repeatEnd } = measure;
  let xml = measure.barlineFermata ? '<fermata/>' : '';
  if (ending && !sharesBracket(measure, next)) {
    xml += `<ending number="${ending.join(', ')}" type="${repeatEnd ? 'stop' : 'discontinue'}"/>`;
  }
  if (repeatEnd) {
    // Other programs go by the count alone, so it must cover every pass of the ending.
    const times = Math.max(repeatEnd, 1 + (ending?.filter((pass) => pass < highestEnding).length ?? 0));
    xml += `<repeat direction="backward"${times > 2 ? ` times="${times}"` : ''}${repeatsAfterJump ? ' after-jump="yes"' : ''}/>`;
    return barline('right', STYLES.final, xml);
  }
  const style = barlineAfter(measure, next);
  return xml || measure.barline || style !== 'single' ? barline('right', STYLES[style], xml) : '';
}
