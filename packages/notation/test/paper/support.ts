// Pages and PDFs of made-up and real parts.
import { readdirSync, readFileSync } from 'node:fs';
import { readFont } from '../../../../scripts/loadFonts';
import { paginate, USUAL_SETUP } from '../../src/engrave/paper';
import { detectFile } from '../../src/formats/detect';
import { finish, importPart, openMusicXml } from '../../src/formats/musicxml-import';
import { writePdf } from '../../src/formats/pdf';
import { hasSharedData, sharedPath } from '../support/sharedData';

export const pagesOf = (score, setup = {}, ease?) =>
  finish(paginate(score, { ...USUAL_SETUP, ...setup }, ease));

export const pdfOf = (score, setup?) => writePdf(score, pagesOf(score, setup), { readFont });

export const realFiles = hasSharedData
  ? readdirSync(sharedPath('real-scores')).filter((name) => /xml$|mxl$/.test(name))
  : [];

export function partsOf(file) {
  const opened = finish(openMusicXml(detectFile(readFileSync(sharedPath('real-scores', file))).text));
  return opened.parts.map(({ name }, part) => finish(importPart(opened, part, name)).score);
}

/** For each page turn, whether a measure without a note lies on either side of it. */
export function turnsAtRests({ measures }, { pages }) {
  const isSilent = ({ items }) => !JSON.stringify(items).includes('"kind":"note"');
  return pages
    .slice(1)
    .map(({ systems: [{ first }] }) => isSilent(measures[first - 1]) || isSilent(measures[first]));
}

/** Measures that are lost or out of order, and systems that overlap or leave the margins. */
export function faultsOf({ measures }, { sheet, pages }) {
  const faults: string[] = [];
  let [last, next] = [-1, 0];
  pages.forEach(({ systems }, page) => {
    let above = sheet.top;
    for (const { first, count, top, bottom, shapes, projection } of systems) {
      const report = (fault) => faults.push(`page ${page + 1}, measure ${first + 1}: ${fault}`);
      if (first !== next && first !== last) report('out of order');
      if (top < above) report('overlaps what is above');
      if (bottom > sheet.bottom + 0.01) report('runs off the foot');
      if (projection.x + shapes[0].bounds.right * projection.space > sheet.right + 0.01) report('too wide');
      [last, next, above] = [first, first + count, bottom];
    }
  });
  return next === measures.length ? faults : [...faults, 'the end is lost'];
}
