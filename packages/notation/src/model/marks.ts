// The marks of one event, read and changed by the rules of their kinds.
import { MARK_KINDS, MARK_RULES, type Mark, type MarkKind, type MarkOf, type MarkRule } from './markKinds';
import type { Carrier, Marked, Slot } from './score';

export function markRule(kind: MarkKind): MarkRule {
  return MARK_RULES[kind];
}

export function markOf<Kind extends MarkKind>(event: Carrier | Slot, kind: Kind): MarkOf<Kind> | undefined {
  return (event as Marked).marks?.find((mark): mark is MarkOf<Kind> & Mark => mark.kind === kind);
}

export function offsetOf(mark: Mark): number {
  return ('offset' in mark && mark.offset) || 0;
}

export function nonEmpty<Element>(list: readonly Element[]): readonly Element[] | undefined {
  return list.length > 0 ? list : undefined;
}

/** The list as an event stores it: by kind and then by moment, and absent if it is empty. */
export function markList(marks: readonly Mark[]): readonly Mark[] | undefined {
  const order = ({ kind }: Mark): number => MARK_KINDS.indexOf(kind);
  return nonEmpty([...marks].sort((a, b) => order(a) - order(b) || offsetOf(a) - offsetOf(b)));
}

export function excludes(a: Mark, b: Mark): boolean {
  const { group, several } = markRule(a.kind);
  if (a.kind !== b.kind) return group !== undefined && group === markRule(b.kind).group;
  return several === undefined || (several === 'eachMoment' && offsetOf(a) === offsetOf(b));
}

/** Adds a mark in place of those that it excludes. */
export function withMark(marks: readonly Mark[] | undefined, added: Mark): readonly Mark[] {
  return markList([...(marks ?? []).filter((mark) => !excludes(mark, added)), added])!;
}

/** Those that stay when their note becomes a rest. */
export function marksForRest(marks: readonly Mark[] | undefined): readonly Mark[] | undefined {
  return marks && nonEmpty(marks.filter(({ kind }) => markRule(kind).onRest));
}
