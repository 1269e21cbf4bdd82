// Gives the web build its service worker, which keeps every file of the site. Takes the site's folder.
import { generateSW } from 'workbox-build';

async function makeOffline(site: string): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: site,
    globPatterns: ['**/*'],
    // In place of Workbox's own list, which would leave out the fonts that come from packages.
    globIgnores: ['metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // Names with a hash may come from the browser's cache, so the first visit fetches them only once.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: `${site}/sw.js`,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Offline: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}

void makeOffline(process.argv[2] ?? 'apps/mobile/dist');
