// Coordination between tabs, on Web Locks. The browser frees a tab's locks when it closes or crashes.

// Absent over plain HTTP. Content hashes still keep tabs from overwriting each other there.
const locks = navigator.locks as LockManager | undefined;

export function acrossInstances<T>(task: () => Promise<T>): Promise<T> {
  return locks ? (locks.request('library', task) as Promise<T>) : task();
}

export function claimDraft(id: string): Promise<() => Promise<void>> {
  return new Promise((granted) => {
    if (!locks) return granted(async () => {});
    const held: Promise<unknown> = locks.request(
      id,
      { mode: 'shared' },
      () =>
        new Promise<void>((release) =>
          granted(async () => {
            release();
            await held;
          }),
        ),
    );
  });
}

export async function claimedDrafts(): Promise<string[]> {
  return (await locks?.query())?.held?.flatMap(({ name }) => name ?? []) ?? [];
}

export function warnBeforeClosing(hasWorkAtRisk: () => boolean): void {
  window.addEventListener('beforeunload', (event) => {
    if (hasWorkAtRisk()) event.preventDefault();
  });
}
