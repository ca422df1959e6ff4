import { beforeAll, describe, expect, test, vi } from 'vitest';

import { PatacaApi } from '@/api/pataca-api';
import { selectCommands } from '@/store/commands.slice';

import { newFamily, times } from '../support/api';
import { serverForFile } from '../support/servers';
import { FAULTS, sceneFor } from '../support/write-faults';

/**
 * A row's functions get `{ server, guardian, child, app }` and whatever its `prepare` returned.
 * - `says`: the command's label in English, for a child named Luna.
 * - `call`: the method of the API client whose call goes wrong.
 * - `command`: gives the command.
 * - `onServer`: whether, or how many times, it took effect.
 * - `role`, `family`, `prepare`: optionally who holds the phone, options for the family, and more setting up.
 * - `unsureAfterRestart`: marks a result that the app cannot look up.
 *
 * A write that is no command gives `act` (what the user does), `told` (done, not done or unsure),
 * `background` (the watchers to run) and `afterRestart` (what the user does on coming back).
 */
const ROWS = Object.values(import.meta.glob('./writes/*.ts', { eager: true, import: 'default' })).flat();

const server = serverForFile();

const NEED_NO_ROW = [
  // Changes nothing.
  'checkPairingCode',
  // Never repeated by the app. Their lost replies are in codes.test.ts.
  'mailCode',
  'verifyCode',
  // A token that never arrived signs nobody in.
  'login',
  // The app's own upkeep, of which the user is told nothing.
  'logout',
  'savePushToken',
  'setLanguage',
];

test('every write of the API client has a row', () => {
  const call = vi.fn(() => new Promise(() => undefined));
  const api = new PatacaApi({ call });
  const methods = [...Object.keys(api), ...Object.getOwnPropertyNames(PatacaApi.prototype)].filter(
    (name) => typeof api[name] === 'function' && name !== 'constructor',
  );
  const writes = methods.filter((name) => {
    call.mockClear();
    void api[name]({});
    return ['post', 'put', 'patch', 'delete'].includes(call.mock.lastCall?.[0].method);
  });
  expect(new Set([...ROWS.map((row) => row.call), ...NEED_NO_ROW])).toEqual(new Set(writes));
});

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
