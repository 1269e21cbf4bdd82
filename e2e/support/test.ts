// Playwright's `test`, with the web build served to each worker.
import { test as base } from '@playwright/test';
import { serveWebBuild } from '../../scripts/serveWebBuild';

export { expect } from '@playwright/test';

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures used from this pattern.
    async ({}, provide) => {
      const site = await serveWebBuild();
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
});
