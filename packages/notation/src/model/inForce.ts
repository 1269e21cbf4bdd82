// What is in force in each measure follows from what the measures before it state.
import { placedCarriers } from './carriers';
import type { Clef } from './clef';
import { markOf } from './marks';
import { sameSetting, SETTING_NAMES } from './measure';
import { patched } from './patch';
import type { Carrier, Item, Measure, Member, Settings, Slot } from './score';
import { spannerRule } from './spannerKinds';
import { spannerEndsIn } from './spanners';

const holdsClef = (event: Carrier | Slot): boolean => markOf(event, 'clef') !== undefined;

function holdsClefWithin(item: Item | Member): boolean {
  if (item.kind === 'tuplet') return item.members.some(holdsClefWithin);
  if (holdsClef(item)) return true;
  return item.kind === 'note' && !!(item.gracesBefore?.some(holdsClef) || item.gracesAfter?.some(holdsClef));
}

export function clefAtEnd(measure: Measure): Clef {
  if (!measure.items.some(holdsClefWithin)) return measure.settings.clef;
  const { carrier } = placedCarriers(measure).findLast((placed) => holdsClef(placed.carrier))!;
  return markOf(carrier, 'clef')!.clef;
}

function octavesAtEnd(measure: Measure): number | undefined {
  let open = measure.openOctaves;
  for (const { end } of spannerEndsIn(measure)) {
    const { octaves } = spannerRule(end.kind);
    if (octaves) open = end.edge === 'start' ? octaves : undefined;
  }
  return open;
}

/** Measures without a change share one object, which comparisons rely on for speed. */
function settingsAfter(previous: Measure, { settings, stated }: Measure): Settings {
  let inherited = patched(previous.settings, { clef: clefAtEnd(previous) });
  if (settings === inherited) return settings;
  for (const name of SETTING_NAMES) {
    if (stated?.[name]) inherited = { ...inherited, [name]: settings[name] };
  }
  return SETTING_NAMES.every((name) => sameSetting(name, settings, inherited)) ? settings : inherited;
}

/**
 * After an edit to the measures `from` to `through` of its own copy, gives each measure the settings that it
 * does not state, and the octave line that runs into it. It stops where nothing more changes.
 */
export function carryForward(measures: Measure[], from = 0, through = measures.length): void {
  for (let index = from; index < measures.length; index++) {
    const [previous, measure] = [measures[index - 1], measures[index]!];
    measures[index] = previous
      ? patched(measure, { settings: settingsAfter(previous, measure), openOctaves: octavesAtEnd(previous) })
      : patched(measure, { stated: undefined, openOctaves: undefined });
    if (index > through && measures[index] === measure) return;
  }
}
