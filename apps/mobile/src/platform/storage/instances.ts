// Coordination between running copies of the app. A phone runs only one.
export function acrossInstances<T>(task: () => Promise<T>): Promise<T> {
  return task();
}

/** Marks a draft as being edited, until the returned function is called or this copy of the app dies. */
export async function claimDraft(_id: string): Promise<() => Promise<void>> {
  return async () => {};
}

export async function claimedDrafts(): Promise<string[]> {
  return [];
}

/** A phone gives an app no say in being closed. */
export function warnBeforeClosing(_hasWorkAtRisk: () => boolean): void {}
