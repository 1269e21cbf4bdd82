// The service worker that `scripts/makeOffline.ts` writes, and the browser's promise to keep storage.
import type { Website } from './contract';

// Both are absent over plain HTTP. The development server has no worker to give.
const workers = __DEV__ ? undefined : (navigator.serviceWorker as ServiceWorkerContainer | undefined);
const storage = navigator.storage as StorageManager | undefined;

const KEPT_KEY = 'storage-kept';

/** The worker whose release this page is. On a first visit there is none yet. */
let ownWorker = workers?.controller;

export const website: Website | null = {
  async keepOffline(on) {
    if (!workers) return on.state('impossible');
    // Registering again needs no network, so this fails only while there is no worker.
    const registration = await workers.register('sw.js').catch(() => undefined);
    if (!registration) return on.state('failed');

    const report = (): void => {
      const { installing, waiting, active } = registration;
      if (installing) installing.onstatechange = report;
      if (waiting) waiting.onstatechange = report;
      ownWorker ??= active;
      on.state(active ? 'ready' : installing || waiting ? 'preparing' : 'failed');
      // The active worker is another once a second tab has taken the update.
      if (active && (waiting || active !== ownWorker)) on.update();
    };
    registration.onupdatefound = report;
    workers.oncontrollerchange = report;
    report();
    // An app on the home screen can stay open for weeks. Without a network, the next call tries again.
    if (registration.active) await registration.update().catch(() => {});
  },

  async restartUpdated() {
    const waiting = (await workers?.getRegistration())?.waiting;
    if (!waiting) return location.reload();
    waiting.addEventListener('statechange', () => waiting.state === 'activated' && location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  },

  // The browser's own answer can come after the Library's rows, and a notice would then move them under the finger.
  wasStorageKept: () => localStorage.getItem(KEPT_KEY) === 'true',

  async askToKeepStorage() {
    const kept = (await storage?.persist()) ?? false;
    localStorage.setItem(KEPT_KEY, String(kept));
    return kept;
  },
};
