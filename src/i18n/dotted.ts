/** Several details on one line. Those that are missing are left out. */
export const dotted = (details: (string | false | 0 | null | undefined)[]): string =>
  details.filter(Boolean).join(' · ');
