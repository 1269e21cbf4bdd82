// A copy of the web build in a sub-folder of its own server, which can go down and publish a new release.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';

const FOLDER = '/band/tools/';

export async function host(root) {
  const site = root + FOLDER;
  cpSync('apps/mobile/dist', site, { recursive: true });
  const server = createServer(sirv(root, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}${FOLDER}`,
    goDown: () => server.close().closeAllConnections(),

    /** As in a real release, the script has a new name and the old one is gone. It sets `window.release`. */
    publish(release) {
      const scripts = `${site}_expo/static/js/web/`;
      const page = readFileSync(`${site}index.html`, 'utf8');
      const old = readdirSync(scripts).find((name) => name.startsWith('index-') && page.includes(name));
      const name = `index-${String(release).padStart(32, '0')}.js`;
      renameSync(scripts + old, scripts + name);
      writeFileSync(scripts + name, `\n;window.release = ${release};`, { flag: 'a' });
      writeFileSync(`${site}index.html`, page.replace(old, name));
      execFileSync(process.execPath, ['--import', 'tsx', 'scripts/makeOffline.ts', site]);
    },
  };
}
