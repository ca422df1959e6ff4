export const ANNOUNCEMENT_CHANNEL = 'pataca_changes';

export interface AnnouncementListener {
  onAnnouncement(announcement: object): void;
  /** Announcements made while it is not hearing are lost. */
  onHearing(hearing: boolean): void;
}

/** Passes on what the commits of every process announce. */
export interface Announcer {
  /** Gives the function that stops listening. */
  listen(listener: AnnouncementListener): Promise<() => Promise<void>>;
}
