import { readFileSync } from 'node:fs';
import { readMusil } from '../../src/formats/musil';

export const GOOD_FILES = ['good-clarinet-etude', 'good-minimal', 'good-two-parts-crlf'];

export const openFile = (name) =>
  readMusil(readFileSync(`packages/notation/test/musil/files/${name}.musil`, 'utf8'));

export const meter = (num, den) => ({ meter: { num, den } });
