import { expect, test } from 'vitest';

import { editChild } from '@/features/children/child-commands';
import { sendCommand } from '@/features/commands/send-command';
import { keepMailLanguage } from '@/features/settings/mail-language';
import { catchUp } from '@/features/sync/catch-up';
import { languageChanged } from '@/store/language.slice';

import { bornYearsAgo, newFamily } from '../support/api';
import { guardiansPhone } from '../support/guardians-phone';
import { launchApp, signedInApp } from '../support/node-phone';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test('a language chosen offline reaches the server once, after a restart', async () => {
  const { app, relay } = await guardiansPhone(server);
  relay.meddle = () => null;
  app.keep(keepMailLanguage());
  app.dispatch(languageChanged({ chosen: 'en' }));
  await expect.poll(() => app.disk.storage.get('pataca.language')).toContain('"en"');

  const statuses = [];
  relay.meddle = async (call, forward) => {
    const reply = await forward();
    if (call === 'PUT /me/language') statuses.push(reply.status);
    return reply;
  };
  const restarted = await launchApp(relay.url, structuredClone(app.disk));
  restarted.keep(keepMailLanguage());
  await restarted.dispatch(catchUp());
  await expect.poll(() => restarted.disk.storage.get('pataca.mail-language')).toContain('"en"');
  await restarted.dispatch(catchUp());
  await restarted.dispatch(catchUp());
  expect(statuses).toEqual([204]);
});

test('editing a colour and a birth date keeps a name that another phone changed meanwhile', async () => {
  const { guardian, child } = await newFamily(server);
  const app = await signedInApp('guardian', guardian);
  const shown = await child.state();
  await guardian.patch(`/children/${child.id}`, { firstName: 'Luna Maria' });
  const edits = { avatarColor: 'sun', birthDate: bornYearsAgo(7) };
  await app.dispatch(sendCommand(editChild(child.id, shown, { firstName: 'Luna', ...edits })));
  expect(await child.state()).toMatchObject({ firstName: 'Luna Maria', ...edits });
});
