// A plain file server for the web build, on a free loopback port. Like any host, it lets the browser keep its files.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export async function serveWebBuild(
  folder = 'apps/mobile/dist',
): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(folder, { etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close().closeAllConnections() };
}
