const ASK_EVERY_MS = 1000;

/** Moves this phone's date along with the dev server's, which the workbench can send forward. */
export function followServerClock(apiUrl: string): void {
  const RealDate = Date;
  let offsetMs = 0;
  const now = (): number => RealDate.now() + offsetMs;
  const MovedDate = new Proxy(RealDate, {
    construct: (target, given, kind): Date =>
      Reflect.construct(target, given.length > 0 ? given : [now()], kind) as Date,
    get: (target, name): unknown => (name === 'now' ? now : Reflect.get(target, name)),
  });

  async function ask(): Promise<void> {
    ({ offsetMs } = (await (await fetch(`${apiUrl}/dev/clock`)).json()) as { offsetMs: number });
    globalThis.Date = offsetMs === 0 ? RealDate : MovedDate;
  }
  // Offline, the phone keeps the date that it had.
  const follow = (): void => void ask().catch(() => undefined);
  follow();
  setInterval(follow, ASK_EVERY_MS);
}
