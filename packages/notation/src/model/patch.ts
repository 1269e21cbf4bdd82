// Changing immutable values, so that whatever did not change stays the same object.
export function sameElements<T>(a: readonly T[], b: readonly T[]): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) if (a[index] !== b[index]) return false;
  return true;
}

export type Patch<T> = { readonly [Field in keyof T]?: T[Field] | undefined };

/** A copy with `changes`, in which `undefined` removes a field; or `source` itself if nothing differs. */
export function patched<T extends object>(source: T, changes: Patch<T>): T {
  let copy: T | undefined;
  let removes = false;
  for (const field in changes) {
    if (changes[field] === source[field]) continue;
    copy ??= { ...source };
    copy[field] = changes[field]!;
    removes ||= changes[field] === undefined;
  }
  if (!copy || !removes) return copy ?? source;
  // Rebuilding keeps the object compact, which `delete` would not.
  const kept = {} as T;
  for (const field in copy) if (copy[field] !== undefined) kept[field] = copy[field];
  return kept;
}
