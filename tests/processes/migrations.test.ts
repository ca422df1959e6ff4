import { readdirSync } from 'node:fs';

import { Model } from '@pataca/server/platform/database/model';
import { expect, onTestFinished, test } from 'vitest';

import { runSql } from '../../dev/server/local-database';
import { newPartnerSecrets } from '../../dev/server/partners';
import { productionSettings } from '../../dev/server/server-process';
import { times } from '../support/api';
import { runBuilt } from '../support/commands';
import { newDatabase, newEmptyDatabase } from '../support/database';

test('the server refuses an empty database, and of two migrations at once one applies everything', async () => {
  const database = await newEmptyDatabase();
  onTestFinished(database.drop);
  const settings = productionSettings(database.url, 'smtp://127.0.0.1:1', newPartnerSecrets());
  expect(await runBuilt('main', [], settings)).toMatchObject({
    code: 1,
    output: expect.stringContaining('npm run server:migrate'),
  });

  const everyMigration = readdirSync('server/src/migrations').flatMap((file) => /^\d[^.]+/.exec(file) ?? []);
  const runs = await times(2, () => runBuilt('migrate', [], settings));
  expect(runs.map(({ output }) => output.trim()).sort()).toEqual([
    `Applied ${everyMigration.join(', ')}`,
    'The database is up to date',
  ]);
});

test('the models name every table and column of the migrated schema, with its type, nulls and key', async () => {
  const database = await newDatabase();
  onTestFinished(database.drop);
  const migrated = await runSql(
    database.url,
    `SELECT concat_ws(' ', relname, attname, format_type(atttypid, atttypmod), (NOT attnotnull)::text,
      (attnum = ANY (indkey))::text, (attidentity <> '')::text) AS line
    FROM pg_class JOIN pg_attribute ON attrelid = oid JOIN pg_index ON indrelid = oid AND indisprimary
    WHERE relnamespace = 'public'::regnamespace AND attnum > 0 AND NOT attisdropped
      AND relname NOT IN ('SequelizeMeta', 'rate_limits')`,
  );

  const declared = Object.values(import.meta.glob('../../server/src/**/*.model.ts', { eager: true }))
    .flatMap(Object.values)
    .filter((exported) => exported instanceof Model)
    .flatMap(({ name, columns }) =>
      Object.entries(columns).map(
        ([column, { sqlType, allowNull, primaryKey = false, autoIncrement = false }]) =>
          [name, column, sqlType, allowNull, primaryKey, autoIncrement].join(' '),
      ),
    );
  expect(declared.sort()).toEqual(migrated.map(({ line }) => line).sort());
});
