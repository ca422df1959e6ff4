import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

import type { Background } from './background';
import type { Clock } from './clock';

const LOOK_EVERY_MS = 1_000;

/** Work that nobody calls for. Every process runs it, so it must be safe to run twice at once. */
export interface Job {
  name: string;
  every: Duration;
  /** Does a bounded part of what is due, and gives true if more may remain. */
  run(now: Date): Promise<boolean | void>;
}

interface Progress {
  startedAtMs: number;
  running: boolean;
  wanted: boolean;
}

/** Runs each job at the start and then at its interval, by the handed-in clock. A slow job delays no other. */
export class DueWork {
  private readonly jobs = new Map<Job, Progress>();
  private stopLooking: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly background: Background,
  ) {}

  /** Gives a function that runs the job without waiting for its interval. */
  add(job: Job): () => void {
    const progress = { startedAtMs: -Infinity, running: false, wanted: false };
    this.jobs.set(job, progress);
    return () => this.run(job, progress);
  }

  start(): void {
    const timer = setInterval(() => this.runWhatIsDue(), LOOK_EVERY_MS);
    this.stopLooking = (): void => clearInterval(timer);
    this.runWhatIsDue();
  }

  /** Each job still finishes the part that it is at. */
  stop(): void {
    this.stopLooking?.();
    this.stopLooking = undefined;
  }

  /** Runs every job now and waits for it, as after the clock was moved. */
  catchUp(): Promise<void> {
    this.jobs.forEach((progress, job) => this.run(job, progress));
    return this.background.finish();
  }

  private runWhatIsDue(): void {
    const nowMs = this.clock.now().getTime();
    for (const [job, progress] of this.jobs)
      if (Math.abs(nowMs - progress.startedAtMs) >= milliseconds(job.every)) this.run(job, progress);
  }

  private run(job: Job, progress: Progress): void {
    progress.wanted = true;
    if (progress.running) return;
    progress.running = true;
    this.background.run(job.name, async () => {
      try {
        while (progress.wanted && this.stopLooking) {
          const now = this.clock.now();
          Object.assign(progress, { wanted: false, startedAtMs: now.getTime() });
          if (await job.run(now)) progress.wanted = true;
        }
      } finally {
        progress.running = false;
      }
    });
  }
}
