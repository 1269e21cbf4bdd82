// Safari's engine, as WebKitGTK's browser on a virtual screen, worked through WebDriver.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect } from '@playwright/test';

export const hasWebKit = ['WebKitWebDriver', 'xvfb-run'].every(
  (name) => spawnSync('which', [name]).status === 0,
);

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function withWebKit(journey) {
  const port = await freePort();
  const command = [
    '-a',
    '-s',
    '-screen 0 1280x1024x24',
    'WebKitWebDriver',
    '--host=127.0.0.1',
    `--port=${port}`,
  ];
  const driver = spawn('xvfb-run', command, { detached: true, stdio: 'ignore' });
  async function post(path, body) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method: 'POST',
      body: JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  try {
    await expect(() => fetch(`http://127.0.0.1:${port}/status`)).toPass({ timeout: 30_000 });
    const { sessionId } = await post('/session', { capabilities: {} });
    await journey(browserOf((path, body) => post(`/session/${sessionId}${path}`, body)));
  } finally {
    // The driver leads a process group, with its screen and browser.
    process.kill(-driver.pid);
  }
}

function browserOf(post) {
  const run = (script, ...args) =>
    post('/execute/sync', { script: `return (${script})(...arguments)`, args });
  const pointer = (actions) => post('/actions', { actions: [{ type: 'pointer', id: 'finger', actions }] });

  /** Waits until the control is there, with nothing over it. */
  async function centre(testId) {
    const find = (id) => {
      const control = document.querySelector(`[data-testid="${id}"]`);
      const box = control?.getBoundingClientRect();
      const point = box && { x: Math.round(box.x + box.width / 2), y: Math.round(box.y + box.height / 2) };
      return point && control.contains(document.elementFromPoint(point.x, point.y)) ? point : null;
    };
    let point;
    await expect
      .poll(async () => (point = await run(find, testId)), { message: testId, timeout: 30_000 })
      .not.toBeNull();
    return point;
  }

  async function drag(testId, up) {
    const { x, y } = await centre(testId);
    const moves = [0.5, 1].map((share) => ({ type: 'pointerMove', x, y: y - up * share }));
    await pointer([
      { type: 'pointerMove', x, y },
      { type: 'pointerDown', button: 0 },
      ...(up ? moves : []),
      { type: 'pointerUp', button: 0 },
    ]);
  }

  return {
    run,
    drag,
    goTo: (url) => post('/url', { url }),
    tap: (testId) => drag(testId, 0),
    async type(testId, text) {
      await centre(testId);
      const element = await post('/element', { using: 'css selector', value: `[data-testid="${testId}"]` });
      await post(`/element/${Object.values(element)[0]}/value`, { text });
    },
  };
}
