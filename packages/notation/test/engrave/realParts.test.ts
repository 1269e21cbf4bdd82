import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { engravingOf } from '../../src/engrave/engraving';
import { detectFile } from '../../src/formats/detect';
import { finish, importPart, openMusicXml } from '../../src/formats/musicxml-import';
import { hasSharedData, sharedPath } from '../support/sharedData';
import { clipped, collisions, PHONE, systemsOf } from './support';

const files = hasSharedData
  ? readdirSync(sharedPath('real-scores')).filter((name) => /xml$|mxl$/.test(name))
  : [];

describe.skipIf(!hasSharedData)('every real part on a phone', () => {
  test.each(files)(
    '%s has nothing that collides, is clipped or is visibly smaller',
    { timeout: 120_000 },
    (file) => {
      const opened = finish(openMusicXml(detectFile(readFileSync(sharedPath('real-scores', file))).text));
      const faults = opened.parts.flatMap(({ name }, part) =>
        systemsOf(finish(importPart(opened, part, name)).score, { width: 390 }).flatMap((system) => {
          const engraving = engravingOf(system);
          const found = [
            ...new Set(collisions(engraving).map(({ pair }) => pair)),
            ...clipped(system).map(({ role }) => `clipped ${role}`),
            ...(engraving.projection.space < 0.9 * PHONE.staffSpace ? ['smaller'] : []),
          ];
          return found.map((fault) => `${name}, measure ${system.numbers[0]}: ${fault}`);
        }),
      );
      expect(faults).toEqual([]);
    },
  );
});
