/** Tells every server process that something changed. It names things and carries none of their content. */
export type Announcement = { guardianId: string } & (
  | { about: 'child'; childId: string; revision: number }
  | { about: 'guardian' }
  | { about: 'session-ended'; sessionId: string }
);

export interface AnnouncementListener {
  onAnnouncement(announcement: Announcement): void;
  /** Announcements made while it is not hearing are lost. */
  onHearing(hearing: boolean): void;
}

export interface Announcer {
  /** Heard when the current transaction commits, and never if it doesn't. */
  announce(announcements: Announcement[]): Promise<void>;
  /** Gives the function that stops listening. */
  listen(listener: AnnouncementListener): Promise<() => Promise<void>>;
}
