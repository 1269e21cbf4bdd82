// Every browser on an iPhone is WebKit.
import { DOMParser } from '@xmldom/xmldom';
import { expect, test } from './support/test';
import { hasWebKit, withWebKit } from './support/webkit';

const STEP = 24;

function keepDownloads() {
  const createUrl = URL.createObjectURL;
  URL.createObjectURL = (file) => (file.text().then((text) => (window.exported = text)), createUrl(file));
  HTMLAnchorElement.prototype.click = () => {};
}

test('in WebKit, a score is created, entered, resumed after a relaunch, and exported', async ({
  baseURL,
}) => {
  test.skip(!hasWebKit, 'Needs webkit2gtk-driver and xvfb');
  await withWebKit(async (browser) => {
    await browser.goTo(baseURL);
    await browser.tap('empty-new');
    await browser.type('new-title', 'Etude');
    await browser.tap('new-create');
    for (const steps of [1, 2, -1]) await browser.drag('pad', steps * STEP);

    await browser.goTo('about:blank');
    await browser.goTo(baseURL);
    await browser.tap('resume-draft');
    await browser.drag('pad', 2 * STEP);

    await browser.run(keepDownloads);
    for (const control of ['song-menu', 'menu-export', 'export-musicxml', 'export-run'])
      await browser.tap(control);
    const exported = () => browser.run(() => window.exported ?? '');
    await expect.poll(exported).toContain('Etude');
    const pitches = new DOMParser()
      .parseFromString(await exported(), 'text/xml')
      .getElementsByTagName('pitch');
    expect([...pitches].map((pitch) => pitch.textContent.replace(/\s/g, ''))).toEqual([
      'C5',
      'E5',
      'D5',
      'F5',
    ]);
  });
});
