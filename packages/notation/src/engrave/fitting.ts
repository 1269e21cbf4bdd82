// Line breaking only guesses at heights, since it engraves nothing. Systems that are about to be drawn take their exact
// height at no extra cost, which wastes no room and shrinks none of them.
import { engraveAtFullHeight, keepEngraving } from './engraving';
import { blockWithLines, linesOfBlock, withBlocks, type Galley } from './galley';
import { lineBeside, type GalleyLine } from './galleyLines';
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
 * Gives exact heights, which later galleys keep, to a line and to those that reach within `above` points over its top
 * and `below` points under it.
 */
export function fitLines(galley: Galley, anchor: GalleyLine, above: number, below: number): Galley {
  const guessed: GalleyLine[] = [];
  function fit(line: GalleyLine): number {
    if (!line.system.fitted) guessed.push(line);
    return fittedSystem(line.system).height;
  }
  function fitBeyond(step: 1 | -1, room: number): void {
    let line: GalleyLine | undefined = anchor;
    while (room > 0 && (line = lineBeside(galley, line, step))) room -= fit(line);
  }
  fitBeyond(-1, above);
  // A line that starts on the very edge is reached too.
  fitBeyond(1, below + 1 - fit(anchor));
  if (guessed.length === 0) return galley;

  const blocks = galley.blocks.slice();
  for (const { block, index, system } of guessed) {
    const { run, sized, systems } = linesOfBlock(galley, blocks[block]!);
    blocks[block] = blockWithLines({ run, sized, systems: systems.with(index, fittedSystem(system)) });
  }
  return withBlocks(galley, blocks);
}
