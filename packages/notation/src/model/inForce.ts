// What is in force in each measure follows from what the measures before it state.
import { placedCarriers } from './carriers';
import type { Clef } from './clef';
import { markOf } from './marks';
import { sameSetting, SETTING_NAMES } from './measure';
import { patched } from './patch';
import type { Item, Measure, Settings } from './score';
import { spannerRule } from './spannerKinds';
import { spannerEndsIn } from './spanners';

const lastClefByItems = new WeakMap<Measure['items'], Clef | undefined>();

const mayHoldClef = (item: Item): boolean =>
  item.kind === 'tuplet' ||
  markOf(item, 'clef') !== undefined ||
  (item.kind === 'note' && (item.gracesBefore ?? item.gracesAfter) !== undefined);

export function clefAtEnd(measure: Measure): Clef {
  const { items, settings } = measure;
  if (!items.some(mayHoldClef)) return settings.clef;
  if (!lastClefByItems.has(items)) {
    const changed = placedCarriers(measure).findLast(({ carrier }) => markOf(carrier, 'clef'));
    lastClefByItems.set(items, changed && markOf(changed.carrier, 'clef')!.clef);
  }
  return lastClefByItems.get(items) ?? settings.clef;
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
