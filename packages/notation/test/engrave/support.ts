import { fitLines, galleyOf, layoutScore, lineAtY, linesBetween } from '../../src/engrave';
import { engravingOf } from '../../src/engrave/engraving';
import { fittedSystem } from '../../src/engrave/fitting';
import { scoreOf } from '../support/shorthand';

export const PHONE = { width: 360, staffSpace: 7.5, extraMeasure: true };

export const systemsOf = (score, options) =>
  layoutScore(score, { ...PHONE, ...options }).systems.map(fittedSystem);

export const fitAll = (galley) => fitLines(galley, lineAtY(galley, 0), 0, Infinity);
export const allLines = (galley) => linesBetween(galley, 0, Infinity);

/** The systems that an edit makes anew, in a score that has all been on the screen. */
export function redrawn(before, after) {
  const earlier = fitAll(galleyOf(before, PHONE));
  const kept = new Set(allLines(earlier).map(({ system }) => system));
  return allLines(galleyOf(after, PHONE, earlier)).flatMap(({ system }) => (kept.has(system) ? [] : system));
}

/** The first system of some shorthand on a wide page, in staff spaces, with y pointing down from the middle line. */
export function engraved(music, fields) {
  const score = typeof music === 'string' ? scoreOf(music, fields) : music;
  return engravingOf(systemsOf(score, { width: 1200, extraMeasure: false })[0]);
}

export const boxes = ({ plate }, role) => plate.obstacles.filter((obstacle) => obstacle.role === role);
export const glyphs = ({ plate }, pattern) => plate.shapes.filter(({ name }) => name && pattern.test(name));
export const words = ({ plate }) => plate.texts.map(({ text }) => text);

/** Things whose boxes meet by design. */
const JOINED = new Set([
  'head stem',
  'head ledger',
  'flag head',
  'ledger stem',
  'flag stem',
  'flag ledger',
  'beam stem',
  'beam beam',
  'slash stem',
  'flag slash',
  'beam slash',
  'ledger slash',
  'stem tremolo',
  'flag tremolo',
  'ledger tremolo',
  'barline glissando',
  'arc glissando',
  'glissando glissando',
  'barline barline',
  'sign sign',
  'gap gap',
  'tuplet tuplet',
  'arc barline',
  'arc gap',
]);
const TOLERANCE = 0.06;

const overlap = (a, b) =>
  a.right - b.left > TOLERANCE &&
  b.right - a.left > TOLERANCE &&
  a.bottom - b.top > TOLERANCE &&
  b.bottom - a.top > TOLERANCE;

/** Points along one edge of a tie or slur, which a box round it would describe badly. */
function arcPoints({ points }) {
  return Array.from({ length: 61 }, (_, step) => {
    const t = step / 60;
    const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t * t * (1 - t), t ** 3];
    const [x, y] = [0, 1].map((axis) =>
      weights.reduce((sum, weight, at) => sum + weight * points[2 * at + axis], 0),
    );
    return { role: 'arc', left: x, right: x, top: y, bottom: y };
  });
}

export const arcs = ({ plate }) => plate.shapes.filter(({ kind }) => kind === 'curve').map(arcPoints);

export function collisions(engraving) {
  // The tie of a tempo's beat is part of that mark.
  const arcRoles = engraving.plate.obstacles.filter(({ role }) => role === 'tie' || role === 'slur');
  const curves = arcs(engraving).filter(([{ left, top }]) =>
    arcRoles.some((box) => Math.abs(box.left - left) < 1e-6 && box.top - 0.2 < top && top < box.bottom + 0.2),
  );
  const solid = engraving.plate.obstacles.filter(({ role }) => role !== 'tie' && role !== 'slur');
  return [...solid, ...curves.flat()].flatMap((a, index) =>
    solid
      .slice(0, index)
      .filter((b) => overlap(a, b))
      .map((b) => ({ pair: [a.role, b.role].sort().join(' '), a, b }))
      .filter(({ pair }) => !JOINED.has(pair)),
  );
}

/** Whatever lies outside the system's own picture. */
export function clipped(system) {
  const { plate, projection } = engravingOf(system);
  const { x, y, space } = projection;
  return plate.obstacles.filter(
    ({ left, top, right, bottom }) =>
      !(x + left * space >= 0 && x + right * space <= system.format.width) ||
      !(y + top * space >= 0 && y + bottom * space <= system.height),
  );
}
