// The members of a tuplet. The group's length is fixed, so a member grows from its empty slots and shrinks into them.
import {
  fewestValues,
  patched,
  Refusal,
  tiesOnward,
  tupletCount,
  tupletRatio,
  valueOfTicks,
  valueTicks,
  type Member,
  type Note,
  type NoteValue,
  type Rest,
  type Tuplet,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';

const unitsOf = ({ units = 1 }: Member): number => units;
const withUnits = (member: Member, units: number): Member =>
  patched(member, { units: units === 1 ? undefined : units });
const isSlot = ({ kind }: Member): boolean => kind === 'slot';

export const isUntouched = (tuplet: Tuplet | undefined): boolean => tuplet?.members.every(isSlot) ?? false;

/** The drawn length of one equal part. */
const unitTicks = (tuplet: Tuplet): number =>
  valueTicks(tupletRatio(tupletCount(tuplet), tuplet.value).memberValue);

/** Free time from `start` to `end`, in units, as a slot for each equal part and for what is left of one. */
function slotUnits(start: number, end: number, unit: number): number[] {
  const units: number[] = [];
  for (let from = start; from < end; from = Math.floor(from) + 1) {
    const ticks = (Math.min(end, Math.floor(from) + 1) - from) * unit;
    units.push(...fewestValues(ticks).map((value) => valueTicks(value) / unit));
  }
  return units;
}

/** The group with `members`, each run of slots divided anew. */
function withMembers(tuplet: Tuplet, members: readonly Member[]): Tuplet {
  const tidy: Member[] = [];
  let run: Member[] = [];
  for (const member of [...members, undefined]) {
    if (member && isSlot(member)) {
      run.push(member);
      continue;
    }
    const start = tupletCount({ members: tidy });
    const free = slotUnits(start, start + tupletCount({ members: run }), unitTicks(tuplet));
    tidy.push(...free.map((units, index) => withUnits(run[index] ?? { kind: 'slot' }, units)));
    if (member) tidy.push(member);
    run = [];
  }
  return { ...tuplet, members: tidy };
}

/** Indexes of the slots, nearest first: those from `from` on, and then those before it. */
function slotsAround(members: readonly Member[], from: number): number[] {
  const slots = [...members.keys()].filter((index) => isSlot(members[index]!));
  return [...slots.filter((index) => index >= from), ...slots.filter((index) => index < from).reverse()];
}

/** Takes `units` out of the slots around `from`. A slot that is used up stays, with none. */
function takeRoom(members: Member[], from: number, units: number): void {
  const slots = slotsAround(members, from);
  for (const index of slots) {
    const taken = Math.min(units, unitsOf(members[index]!));
    members[index] = withUnits(members[index]!, unitsOf(members[index]!) - taken);
    units -= taken;
  }
  if (units > 0) throw new Refusal(EDIT_TEXT.noRoomInTuplet);
}

/** The value of a member that is entered before `index`: `wanted` if there is room, or else the nearest slot's. */
export function newMemberValue(tuplet: Tuplet, index: number, wanted?: NoteValue): NoteValue {
  const unit = unitTicks(tuplet);
  const room = tupletCount({ members: tuplet.members.filter(isSlot) }) * unit;
  if (wanted && valueOfTicks(valueTicks(wanted)) && valueTicks(wanted) <= room) return wanted;
  const slot = tuplet.members[slotsAround(tuplet.members, index)[0] ?? -1];
  return valueOfTicks(slot ? unitsOf(slot) * unit : unit)!;
}

/** Puts `event` before the member at `index`. */
export function withNewMember(tuplet: Tuplet, index: number, event: Note | Rest, wanted?: NoteValue): Tuplet {
  const members = tuplet.members.slice();
  const [nearest] = slotsAround(members, index);
  if (nearest === undefined) throw new Refusal(EDIT_TEXT.tupletFull);
  const slot = members[nearest]!;
  const units = valueTicks(newMemberValue(tuplet, index, wanted)) / unitTicks(tuplet);
  members[nearest] = patched(slot, { extras: undefined });
  takeRoom(members, index, units);
  members.splice(index, 0, withUnits(patched(event, { extras: slot.extras }), units));
  return withMembers(tuplet, members);
}

/**
 * Time that is freed goes behind the members that follow, as a measure's gap is at its end. Notes that are tied out
 * of the group stay at its end.
 */
function giveRoom(members: Member[], from: number, units: number, leavesTied: boolean): void {
  const slot = members.findIndex((member, index) => index >= from && isSlot(member));
  const end = leavesTied ? members.findLastIndex((member) => !tiesOnward(member)) + 1 : members.length;
  members.splice(slot < 0 ? end : slot, 0, { kind: 'slot', units });
}

export function withMemberValue(tuplet: Tuplet, index: number, value: NoteValue): Tuplet {
  const members = tuplet.members.slice();
  const units = valueTicks(value) / unitTicks(tuplet);
  const growth = units - unitsOf(members[index]!);
  members[index] = withUnits(members[index]!, units);
  if (growth > 0) takeRoom(members, index, growth);
  else giveRoom(members, index, -growth, tiesOnward(members.at(-1)));
  return withMembers(tuplet, members);
}

export function withoutMember(tuplet: Tuplet, index: number): Tuplet {
  const members = tuplet.members.slice();
  const leavesTied = index < members.length - 1 && tiesOnward(members.at(-1));
  giveRoom(members, index, unitsOf(members.splice(index, 1)[0]!), leavesTied);
  return withMembers(tuplet, members);
}

/** Once no tie holds the last members at the group's end, its free time goes behind them. */
export function withSlotsLast(tuplet: Tuplet): Tuplet {
  const { members } = tuplet;
  return withMembers(tuplet, [...members.filter((member) => !isSlot(member)), ...members.filter(isSlot)]);
}

export const memberIndex = ({ members }: Tuplet, id: string): number =>
  members.findIndex((member) => member.kind !== 'slot' && member.id === id);

/** The slot that is filled next, if the group has one from `from` on. */
export function nextSlot({ members }: Tuplet, from: number): number | undefined {
  return slotsAround(members, from).find((index) => index >= from);
}

/** How long the member sounds, in whole ticks. */
export function memberTicks(tuplet: Tuplet, index: number): number {
  return Math.floor((valueTicks(tuplet.value) * unitsOf(tuplet.members[index]!)) / tupletCount(tuplet));
}

export function memberValueAt(tuplet: Tuplet, index: number): NoteValue | undefined {
  return valueOfTicks(unitsOf(tuplet.members[index]!) * unitTicks(tuplet));
}
