import { fork } from 'node:child_process';
import { once } from 'node:events';

import { afterAll, beforeAll } from '@jest/globals';
import { act } from 'expo-router/testing-library';

import release1 from '../../fixtures/phone-format-1.json';

import { send } from './network';
import { newPhone } from './phone';

let server;
beforeAll(() => {
  server = fork('tests/app/support/family-server.ts', { execArgv: ['--import', 'tsx'] });
  return once(server, 'message');
});
afterAll(() => server.disconnect());

/** A phone that is signed in to a new family on a real server. */
export async function newFamilyPhone(role) {
  server.send(release1.guardian.secrets['pataca.pin'].value.hash);
  const [{ url, childId, tokens }] = await once(server, 'message');
  const { storage, secrets } = release1[role];
  const stored = {
    storage: { 'pataca.installed': storage['pataca.installed'] },
    secrets: { ...secrets, 'pataca.sign-in': { version: 1, value: { role, token: tokens[role] } } },
  };
  const headers = { Authorization: `Bearer ${tokens.guardian}` };
  // The app runs on meanwhile.
  const download = async (path) => (await act(() => send(url + path, { headers }))).data;
  return {
    ...(await newPhone(role, stored, url)),
    childId,
    download,
    onServer: async (path) => JSON.parse(await download(path)),
  };
}
