import { Refusal } from './refusal';

function tooLate(): Refusal {
  return new Refusal('unavailable', 'The call waited too long, and nothing was booked');
}

/** The patience of a caller who stops listening after a while, and must not be charged after that. */
export class Deadline {
  /** While a commit is on its way, only the database can say how the call ends. */
  private committing = false;
  private endsAt: number;

  constructor(
    milliseconds: number,
    private readonly hasHungUp: () => boolean,
  ) {
    this.endsAt = performance.now() + milliseconds;
  }

  requireInTime(): void {
    if (performance.now() >= this.endsAt || this.hasHungUp()) throw tooLate();
  }

  beginCommit(): void {
    this.requireInTime();
    this.committing = true;
  }

  /** For a commit that stored nothing. */
  undoCommit(): void {
    this.committing = false;
    this.requireInTime();
  }

  /** Gives the work up once the time has passed, unless it is committing. */
  race<Result>(work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        // A timer may fire a little early, and the work must not then find itself in time.
        this.endsAt = 0;
        if (!this.committing) reject(tooLate());
      }, this.endsAt - performance.now());
      void work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }
}
