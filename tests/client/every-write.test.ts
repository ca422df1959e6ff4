import { beforeAll, describe, expect, test } from 'vitest';

import { selectCommands } from '@/store/commands.slice';

import { newFamily, times } from '../support/api';
import { serverForFile } from '../support/servers';
import { FAULTS, sceneFor } from '../support/write-faults';

/** docs/app.md describes a row. */
const ROWS = Object.values(import.meta.glob('./writes/*.ts', { eager: true, import: 'default' })).flat();

const server = serverForFile();

describe.each(ROWS)('$says', (row) => {
  let families;
  // Together, since each waits for its sign-in mail.
  beforeAll(async () => {
    families = await times(Object.keys(FAULTS).length, () => newFamily(server, row.family));
  });

  test.each(Object.keys(FAULTS))('after %s, the user is told what the server holds', async (fault) => {
    const scene = await sceneFor(server, row, families.pop());
    const everTold = new Set();
    scene.app.subscribe(() => scene.acting && everTold.add(scene.told()));
    await FAULTS[fault](scene);
    everTold.add(scene.told());

    const times = await scene.timesOnServer();
    expect(times).toBeLessThanOrEqual(1);
    expect([...everTold]).not.toContain(times === 1 ? 'not done' : 'done');
    if (row.command) expect(selectCommands(scene.app.getState()).at(-1).label).toBe(row.says);
  });
});
