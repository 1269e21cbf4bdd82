import { DOMParser } from '@xmldom/xmldom';
import { expect, test } from 'vitest';
import { writeSvg, writeSystemSvg } from '../../src/formats/svg';
import { scoreOf } from '../support/shorthand';
import { below, has, SAMPLES } from './samples';
import { systemsOf } from './support';

function texts(svg) {
  const parser = new DOMParser({ onError: (level, message) => expect.fail(message) });
  return [...parser.parseFromString(svg, 'image/svg+xml').getElementsByTagName('text')].map(
    (text) => text.textContent,
  );
}

test.each(Object.keys(SAMPLES))('the sample of %s matches its reference picture', async (name) => {
  await expect(writeSvg(SAMPLES[name], { width: 390 })).toMatchFileSnapshot(`pictures/${name}.svg`);
});

test("users' text stays text", () => {
  const title = '</text><b>&amp;';
  const score = scoreOf('C4:1', {
    title,
    marks: { 1: { rehearsalMark: '<&">' } },
    events: { 1: has(below('<i>')) },
  });
  expect(texts(writeSvg(score))).toEqual(expect.arrayContaining([title, '<&">', '<i>']));
  expect(texts(writeSystemSvg(systemsOf(score)[0]))).toEqual(expect.arrayContaining(['<&">', '<i>']));
});
