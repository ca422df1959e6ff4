export type AccountAnnouncement = { id: string; revision: number } & (
  { about: 'child'; guardianIds: string[] } | { about: 'guardian' }
);

/** Tells every server process that something changed. It names things and carries none of their content. */
export type Announcement = AccountAnnouncement | { about: 'session-ended'; id: string };
