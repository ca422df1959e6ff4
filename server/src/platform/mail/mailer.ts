import type { Letter } from './letters';

export interface Mailer {
  send(to: string, letter: Letter): Promise<void>;
}
