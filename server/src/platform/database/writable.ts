import type pg from 'pg';
import { ConnectionError } from 'sequelize';

export async function requireWritable(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ transaction_read_only: string }>('SHOW transaction_read_only');
  if (rows[0]?.transaction_read_only !== 'off')
    throw new Error('The database takes no writes: it is a standby, or was made read-only');
}

/**
 * For each new connection of a pool. One to a standby would stay in use long after the address leads
 * to the primary again, and its reads could be old enough to sign a phone out.
 */
export async function keepOnlyWhileWritable(client: pg.Client): Promise<void> {
  client.connection.on('parameterStatus', ({ parameterName }: { parameterName: string }) => {
    if (parameterName === 'default_transaction_read_only') void client.end();
  });
  await requireWritable(client).catch((error: Error) => {
    void client.end();
    throw new ConnectionError(error);
  });
}
