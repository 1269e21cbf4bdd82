// Drawing a spanner between two places, moving its ends and removing it.
import {
  canAnchor,
  carrierAt,
  comparePositions,
  markOf,
  Refusal,
  spannerRule,
  type Anchor,
  type Measure,
  type Position,
  type Spanner,
  type SpannerKind,
} from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import type { Direction } from '../events';
import type { EditResult, EditState } from '../state';
import { editMeasures, putMark } from './marks';
import { middleOf } from './moments';
import { spannersAcross } from './spannerSearch';
import { putSpanner, runsForward, settled, spanOf, takeSpanner, type Span } from './spans';
import { carrierPieces, nextCarrier } from './target';

type Measures = readonly Measure[];

export const isHairpin = (kind: SpannerKind): boolean => kind === 'crescendo' || kind === 'diminuendo';

/** Two hairpins that would both lie under one note meet halfway through it. */
function shareNotes(measures: Measure[], span: Span): Span {
  for (const [own, opposite] of [
    ['start', 'stop'],
    ['stop', 'start'],
  ] as const) {
    const { at, offset } = span[own];
    if (offset !== undefined || at.grace !== undefined) continue;
    const pieces = carrierPieces(measures, at);
    const edge = own === 'start' ? pieces.at(-1)! : pieces[0]!;
    const other = spannersAcross(measures, edge, edge).find(
      ({ [opposite]: { at: place, end } }) =>
        isHairpin(end.kind) && end.offset === undefined && comparePositions(place, edge) === 0,
    );
    if (!other) continue;
    const middle = middleOf(measures, at);
    const [shortened, shared] = [
      { ...spanOf(other), [opposite]: middle },
      { ...span, [own]: middle },
    ];
    if (!runsForward(shortened) || !runsForward(shared)) continue;
    takeSpanner(measures, other);
    putSpanner(measures, shortened);
    span = shared;
  }
  return span;
}

export function addSpanner(state: EditState, span: Span): EditResult {
  return editMeasures(state, (measures) => {
    const whole = settled(measures, span);
    putSpanner(measures, isHairpin(span.kind) ? shareNotes(measures, whole) : whole);
    const needsSign = span.kind === 'trillLine' && !markOf(carrierAt(measures, span.start.at)!, 'trill');
    if (needsSign) putMark(measures, span.start.at, { kind: 'trill' });
  });
}

export function removeSpanner(state: EditState, spanner: Spanner): EditResult {
  return editMeasures(state, (measures) => takeSpanner(measures, spanner));
}

/** Also gives the spanner as it now is, for further changes. */
export function changeSpanner(
  state: EditState,
  old: Spanner,
  changes: Partial<Span>,
): EditResult & { readonly spanner: Spanner } {
  let spanner = old;
  const result = editMeasures(state, (measures) => {
    takeSpanner(measures, old);
    spanner = putSpanner(measures, { ...spanOf(old), ...changes });
  });
  return { ...result, spanner };
}

/** Where an end goes when it moves by one note. */
export function nextAnchorPlace(measures: Measures, { at, end }: Anchor, direction: Direction): Position {
  const movesByGraces = !spannerRule(end.kind).onOneEvent;
  const own = movesByGraces ? at : { ...at, grace: undefined };
  const from = carrierPieces(measures, own).at(direction > 0 ? -1 : 0)!;
  const next = nextCarrier(
    measures,
    from,
    direction,
    (carrier) => canAnchor(carrier, end.kind) && (movesByGraces || carrier.kind !== 'grace'),
  );
  if (!next) throw new Refusal(MARKS_TEXT.noNoteBeyond);
  return carrierPieces(measures, next)[0]!;
}
