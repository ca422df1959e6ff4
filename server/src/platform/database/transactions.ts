export interface Transactions {
  /** All of the work is stored, or none. The work may run twice, so it must change nothing but the database. */
  run<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Rejects when the database does not answer. */
  ping(): Promise<void>;
}
