import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyPress,
  enterGrace,
  markTarget,
  marksOn,
  removeGrace,
  removeSpanner,
  removeWithDashes,
  spannersOver,
} from '../../../src/edit';
import { readMusil, writeMusil } from '../../../src/formats/musil';
import { filledTicks, Refusal, repairSpanners, SPANNER_KINDS } from '../../../src/model';
import { anyScore } from '../../support/arbitraries';
import { anyMark } from '../../support/arbitraryMarks';
import { pitch, value } from '../../support/shorthand';
import { carriersOf, linesOf, marksOf, on, pitchesOf } from './support';

const shownMark = anyMark.filter(({ kind }) => kind !== 'shelvedClef').map(({ offset: _, ...mark }) => mark);
const anyAction = fc.oneof(
  fc.record({ mark: shownMark, moment: fc.nat(3) }),
  fc.record({ line: fc.constantFrom(...SPANNER_KINDS), adds: fc.boolean() }),
  fc.record({ line: fc.constantFrom('slur', 'crescendo', 'diminuendo') }),
  fc.record({ grace: fc.constantFrom('before', 'after') }),
  fc.constantFrom('unmark', 'unline'),
);

function act(state, action) {
  const at = markTarget(state);
  const { measures } = state.score;
  if (action === 'unline') return spannersOver(measures, at).slice(0, 1).reduce(removeSpanner, state);
  if (action === 'unmark')
    return at.grace
      ? removeGrace(state, at)
      : marksOn(measures, at).slice(0, 1).reduce(removeWithDashes, state);
  if (action.grace) return enterGrace(state, at, action.grace, { pitch: pitch('A4'), value: value('8') });
  const hasMoments = ['dynamic', 'words'].includes(action.mark?.kind);
  return applyPress(state, { ...action, moment: hasMoments ? action.moment : 0 });
}

test('whatever is tapped on any score, lines stay paired, no time moves, and it all saves and opens', () => {
  const steps = fc.array(fc.tuple(fc.nat(7), anyAction), { minLength: 10, maxLength: 25 });
  fc.assert(
    fc.property(anyScore, steps, (score, actions) => {
      let state = { score, open: [] };
      fc.pre(carriersOf(state).length > 0);
      for (const [note, action] of actions) {
        const selected = on(state, 1 + (note % carriersOf(state).length));
        try {
          state = { ...selected, ...act(selected, action) };
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      const { measures } = state.score;
      const repaired = measures.slice();
      repairSpanners(repaired);
      expect(repaired).toEqual(measures);
      expect(measures.map(filledTicks)).toEqual(score.measures.map(filledTicks));
      const shown = (own) => [pitchesOf(own), marksOf(own), linesOf(own)];
      expect(shown({ score: readMusil(writeMusil(state.score)) })).toEqual(shown(state));
    }),
  );
}, 60_000);
