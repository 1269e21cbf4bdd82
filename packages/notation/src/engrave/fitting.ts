// Layout only guesses at heights, since it engraves nothing. Systems that are about to be drawn take their exact
// height at no extra cost, which wastes no room and shrinks none of them.
import { engraveAtFullHeight, keepEngraving } from './engraving';
import { layoutOfBlocks, type Layout } from './layout';
import { frameOf, type System } from './system';

/** Between one system's ink and the next one's, besides their own margins. */
const AIR = 0.3;

const fittedSystems = new WeakMap<System, System>();

export function fittedSystem(system: System): System {
  if (system.fitted) return system;
  let fitted = fittedSystems.get(system);
  if (fitted) return fitted;
  const engraving = engraveAtFullHeight(system);
  const { above, below } = engraving;
  fitted = { ...system, ...frameOf({ above, below: below + AIR }, system.format), fitted: true };
  keepEngraving(fitted, engraving);
  fittedSystems.set(system, fitted);
  return fitted;
}

/**
 * Gives exact heights, which later layouts keep, to the system at `index` and to those that reach within `above`
 * points over its top and `below` points under it.
 */
export function fitSystems(layout: Layout, index: number, above: number, below: number): Layout {
  const { systems } = layout;
  let [first, end] = [index, index];
  for (let room = above; room > 0 && first > 0;) room -= fittedSystem(systems[--first]!).height;
  for (let room = below; room >= 0 && end < systems.length;) room -= fittedSystem(systems[end++]!).height;
  if (systems.slice(first, end).every(({ fitted }) => fitted)) return layout;

  let passed = 0;
  const blocks = layout.blocks.map((block) => {
    const start = passed;
    passed += block.systems.length;
    if (passed <= first || start >= end) return block;
    const fit = (system: System, offset: number): System =>
      start + offset >= first && start + offset < end ? fittedSystem(system) : system;
    return { ...block, systems: block.systems.map(fit) };
  });
  return layoutOfBlocks(blocks, layout, layout);
}
