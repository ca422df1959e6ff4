const RUNS = ['012345678901234', '987654321098765'];

/** A run such as 123456, or a repetition such as 000000, 121212 or 123123: a child's first guesses. */
export function isGuessablePin(pin: string): boolean {
  return /^(\d{1,3})\1+$/.test(pin) || RUNS.some((run) => run.includes(pin));
}
