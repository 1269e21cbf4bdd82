// What the app needs from a browser that an installed app has anyway: its own files, and storage that lasts.

/** `impossible` is a site without HTTPS, or a browser that refuses service workers. */
export type OfflineState = 'preparing' | 'ready' | 'failed' | 'impossible';

export interface Website {
  /** Has the browser keep the site's files, and look for a newer release. May be called again at any time. */
  keepOffline(on: { state: (state: OfflineState) => void; update: () => void }): Promise<void>;
  /** Starts the app again as the newer release. */
  restartUpdated(): Promise<void>;
  /** Whether the browser promised, when last asked, not to delete the scores by itself. */
  wasStorageKept(): boolean;
  /** Asks for that promise. Firefox puts the question to the user. */
  askToKeepStorage(): Promise<boolean>;
}
