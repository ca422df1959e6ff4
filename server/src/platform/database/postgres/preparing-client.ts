import pg from 'pg';

/** A statement that starts with this is planned once on each connection. */
export const PREPARE = '/* prepare */ ';
/** Each mix of calls in a group is a statement of its own, and each plan takes a third of a megabyte in PostgreSQL. */
const MOST_PREPARED = 200;

type Send = (statement: unknown, ...rest: unknown[]) => unknown;

/** The client that Sequelize is given. Sequelize has no way to name a statement, which is how pg prepares one. */
export class PreparingClient extends pg.Client {
  private readonly names = new Map<string, string>();

  constructor(config: pg.ClientConfig) {
    super(config);
    // Sequelize listens for errors a tick after connecting, and one in between would end the process.
    this.on('error', () => undefined);

    const send = this.query.bind(this) as Send;
    const sendNamed: Send = (text, ...rest) =>
      send(
        typeof text === 'string' && text.startsWith(PREPARE) ? { name: this.nameFor(text), text } : text,
        ...rest,
      );
    this.query = sendNamed as pg.Client['query'];
  }

  /** A statement with no name is planned each time, and leaves nothing behind. */
  private nameFor(text: string): string | undefined {
    const { names } = this;
    if (names.size < MOST_PREPARED && !names.has(text)) names.set(text, `statement_${names.size}`);
    return names.get(text);
  }
}
