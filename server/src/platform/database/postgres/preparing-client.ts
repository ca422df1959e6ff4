import pg from 'pg';

import { digestOf } from '../../digest';

/** A statement that starts with this is planned once on each connection. */
export const PREPARE = '/* prepare */ ';

type Send = (statement: unknown, ...rest: unknown[]) => unknown;

/** The client that Sequelize is given. Sequelize has no way to name a statement, which is how pg prepares one. */
export class PreparingClient extends pg.Client {
  constructor(config: pg.ClientConfig) {
    super(config);
    // Sequelize listens for errors a tick after connecting, and one in between would end the process.
    this.on('error', () => undefined);

    const send = this.query.bind(this) as Send;
    const sendNamed: Send = (text, ...rest) =>
      send(
        typeof text === 'string' && text.startsWith(PREPARE) ? { name: digestOf(text), text } : text,
        ...rest,
      );
    this.query = sendNamed as pg.Client['query'];
  }
}
