import pLimit from 'p-limit';

export type SharedRuns<Result> = (work: () => Promise<Result>) => Promise<Result>;

/** Runs one at a time. Whoever asks meanwhile shares the next run, which starts after they asked. */
export function sharedRuns<Result>(): SharedRuns<Result> {
  const inTurn = pLimit(1);
  let next: Promise<Result> | null = null;
  return (work) =>
    (next ??= inTurn(() => {
      next = null;
      return work();
    }));
}
