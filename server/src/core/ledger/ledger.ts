import type { Clock } from '../../platform/clock';
import type { Commit, Connection, Database, Revision } from '../../platform/database/database';
import { together, type Queries, type Query, type ResultsOf } from '../../platform/database/query';
import type { Deadline } from '../../platform/deadline';
import { Refusal } from '../../platform/refusal';
import { Share } from '../../platform/share';

import { Booking } from './booking';

/** A try that holds its rows loses only to a race for an id, or for an account that the last try did not read. */
const MOST_TRIES = 5;

/** A thrown refusal stores nothing. A returned one is thrown after the booking's writes are stored. */
type Decide<Found, Result> = (found: Found, booking: Booking) => Result | Refusal | Promise<Result | Refusal>;

/** One try, ready to run. */
interface Try<Found> {
  connection: Connection;
  booking: Booking;
  query: Query<Found>;
}

type Ending<Result> = { answer: Result | Refusal; commit: Commit | null } | { lostOn: Revision[] };

const busy = (): Refusal => new Refusal('unavailable', 'The account is busy. Try again');

/** The one way to change an account: read, decide, commit. */
export class Ledger {
  /** Calls about one account wait here, since all but one of them would lose if they ran at once. */
  private readonly queues = new Share({ atOnce: 1, mostWaiting: 200, longestWaitMs: 5_000, refusal: busy });

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly onCommit: ((commit: Commit) => void)[],
  ) {}

  /**
   * `read` names what the call needs, which is fetched in one statement. `decide` is plain code that notes its
   * writes in the booking. They are stored in one more statement, if no account that was read has changed since.
   * Otherwise both run again while the accounts are held, so neither may have any other effect.
   */
  async book<Asked extends Queries, Result>(
    read: (booking: Booking) => Asked,
    decide: Decide<ResultsOf<Asked>, Result>,
    deadline?: Deadline,
  ): Promise<Result> {
    const prepare = (connection: Connection): Try<ResultsOf<Asked>> => {
      const booking = new Booking(connection, this.clock);
      return { connection, booking, query: together(read(booking)) };
    };
    const first = prepare(this.database);

    const work = this.queues.takeAll([...first.booking.subjects], async () => {
      let ending = await this.attempt(first, decide, deadline);
      for (let tries = 1; 'lostOn' in ending; tries++) {
        if (tries === MOST_TRIES) throw busy();
        ending = await this.database.holding(ending.lostOn, (held) =>
          this.attempt(prepare(held), decide, deadline),
        );
      }
      if (ending.commit) for (const step of this.onCommit) step(ending.commit);
      if (ending.answer instanceof Refusal) throw ending.answer;
      return ending.answer;
    });
    return deadline?.race(work) ?? work;
  }

  private async attempt<Found, Result>(
    { connection, booking, query }: Try<Found>,
    decide: Decide<Found, Result>,
    deadline?: Deadline,
  ): Promise<Ending<Result>> {
    deadline?.requireInTime();
    let answer: Result | Refusal;
    let commit: Commit | null;
    try {
      answer = await decide(await booking.read(query), booking);
      commit = booking.toCommit();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      answer = error;
      commit = booking.toCheck();
    }
    if (commit && !(await this.store(connection, commit, deadline))) return { lostOn: commit.restsOn };
    return { answer, commit };
  }

  private async store(connection: Connection, commit: Commit, deadline?: Deadline): Promise<boolean> {
    const stored = await connection.commit({ ...commit, beforeSending: () => deadline?.beginCommit() });
    if (!stored) deadline?.undoCommit();
    return stored;
  }
}
