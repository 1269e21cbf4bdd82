// What outlives a deleted measure: the changes that it made pass to the next one, unless that makes its own.
import { clefAtEnd, patched, sameSetting, SETTING_NAMES, type Measure, type SettingName } from '../../model';
import { clefLayoutsOf } from './clefLayout';
import { stating } from './statements';

/** A change that is made and taken back within the deleted measures leaves nothing to pass on. */
function passesOn(name: SettingName, previous: Measure, going: readonly Measure[], next: Measure): boolean {
  const inherited = patched(previous.settings, { clef: clefAtEnd(previous) });
  if (!sameSetting(name, inherited, next.settings)) return true;
  const stated = going.filter((measure) => measure.stated?.[name]);
  return stated.length > 0 && stated.every(({ settings }) => sameSetting(name, inherited, settings));
}

/** The measure whose tempo heading `next` takes. A later tempo ends a heading. */
export function inheritedHeading(going: readonly Measure[], next: Measure | undefined): Measure | undefined {
  if (!next) return undefined;
  const latest = [...going, next].findLast(({ tempoHeading, stated }) => tempoHeading || stated?.tempo);
  return latest === next ? undefined : latest;
}

/** `next` as it must be once the measures `going`, between it and `previous`, are gone. */
export function inheriting(
  previous: Measure | undefined,
  going: readonly Measure[],
  next: Measure,
  instrumentId: string,
): Measure {
  const shelved = [...clefLayoutsOf(going, instrumentId)]
    .slice(1)
    .map(([id, layout]) => [id, layout.at(-1)!.clef]);
  const heir = patched(next, {
    tempoHeading: next.tempoHeading ?? inheritedHeading(going, next)?.tempoHeading,
    number: next.number ?? going.findLast(({ number }) => number !== undefined)?.number,
    ...(shelved.length > 0 && { shelvedClefs: { ...Object.fromEntries(shelved), ...next.shelvedClefs } }),
  });
  return SETTING_NAMES.filter((name) => previous && passesOn(name, previous, going, next)).reduce(
    (measure, name) => stating(measure, name, next.settings),
    heir,
  );
}
