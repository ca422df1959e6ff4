import { PREPARE, PreparingClient } from '@pataca/server/platform/database/postgres/preparing-client';
import { expect, onTestFinished, test } from 'vitest';

import { newEmptyDatabase } from '../support/database';

test('a connection answers any number of different statements, and keeps the plans of only 200', async () => {
  const database = await newEmptyDatabase();
  const client = new PreparingClient({ connectionString: database.url });
  onTestFinished(() => client.end().then(database.drop));
  await client.connect();

  for (const number of [...Array(250).keys(), 0, 249])
    expect((await client.query(`${PREPARE}SELECT $1::int + ${number} AS sum`, [1])).rows).toEqual([
      { sum: number + 1 },
    ]);
  expect((await client.query('SELECT FROM pg_prepared_statements')).rowCount).toBe(200);
});
