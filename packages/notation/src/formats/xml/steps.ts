// Long work that can be paused between short slices.

/** Yields the share done, from 0 to 1. To cancel, stop asking for the next step. */
export type Steps<Result> = Generator<number, Result, void>;

export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
