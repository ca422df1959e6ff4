import { readdirSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { newPartnerSecrets } from '../../dev/server/partners';
import { productionSettings } from '../../dev/server/server-process';
import { times } from '../support/api';
import { runBuilt } from '../support/commands';
import { newEmptyDatabase } from '../support/database';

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
