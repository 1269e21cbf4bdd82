// Layout only estimates heights, since it engraves nothing. Systems that are about to be drawn can take their
// exact height at no extra cost, which wastes no room and shrinks none of them.
import { isFull } from '../model';
import { engraveAtFullHeight, keepEngraving } from './engraving';
import { layoutOfBlocks, systemOfMeasure, type Layout } from './layout';
import { frameOf, type System } from './system';

/** Between one system's ink and the next one's, besides their own margins. */
const AIR = 0.3;

const settled = new WeakSet<System>();

function fitted(system: System): System {
  if (settled.has(system)) return system;
  const engraving = engraveAtFullHeight(system);
  const { above, below } = engraving;
  const frame = frameOf({ above, below: below + AIR }, system.format);
  // Measures that are still being filled keep their spare room, so that the staff stays put under the finger.
  const keepsRoom = frame.height <= system.height && !system.measures.every(isFull);
  const same = frame.height === system.height && frame.middleLine === system.middleLine;
  const result = keepsRoom || same ? system : { ...system, ...frame, fitted: true };
  keepEngraving(result, engraving);
  settled.add(result);
  return result;
}

/**
 * Gives the systems from `first` through `last` their exact heights, which later layouts keep. Those that
 * `shown` has too are left alone, so that nothing moves under the user's eyes.
 */
export function fitSystems(layout: Layout, first: number, last: number, shown?: Layout): Layout {
  const changes = new Map<System, System>();
  for (const system of layout.systems.slice(Math.max(0, first), last + 1)) {
    const isShown = shown?.systems[systemOfMeasure(shown, system.first, system.slice?.from)] === system;
    const result = isShown ? system : fitted(system);
    if (result !== system) changes.set(system, result);
  }
  if (changes.size === 0) return layout;
  const replace = (systems: readonly System[]): System[] =>
    systems.map((system) => changes.get(system) ?? system);
  const touched = [...changes.keys()];
  const blocks = layout.blocks.map((block) =>
    touched.some(({ first }) => first >= block.first && first < block.end)
      ? { ...block, systems: replace(block.systems) }
      : block,
  );
  return layoutOfBlocks(blocks, layout, shown);
}
