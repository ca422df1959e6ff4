/** Plain text only. A subject shows on a lock screen, so it carries no code, name or amount. */
export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  send(to: string, letter: Letter): Promise<void>;
}
