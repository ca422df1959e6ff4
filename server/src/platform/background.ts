import type { Logger } from 'pino';

/** Work that no reply waits for, such as mail. Its failure is logged and stops nothing else. */
export class Background {
  private readonly running = new Set<Promise<void>>();

  constructor(private readonly log: Logger) {}

  run(task: string, work: () => Promise<void>): void {
    const running = work()
      .catch((err: unknown) => this.log.error({ err, task }, 'Background work failed'))
      .finally(() => this.running.delete(running));
    this.running.add(running);
  }

  /** Also waits for the work that this work starts. */
  async finish(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
