import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';

import { fixture, newFamily } from '../support/api';
import { record } from '../support/child-forms';
import { test } from '../support/phones';
import { smallJpeg } from '../support/photos';
import { addGuardian } from '../support/second-guardian';

const storedFiles = ({ page }) =>
  page.evaluate(async () => (await (await caches.open('phone downloads')).keys()).length);

test('an older account asks for consent once, and its holder takes a copy, closes it and erases it', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000, consent: null });
  await child.buy(850);
  const [entry] = await child.entries();
  const { path: audioPath } = await child.upload(fixture('iphone.m4a'));
  await child.explain(entry.id, { audioPath, photoPath: (await child.upload(await smallJpeg())).path });
  const phone = await phones.guardian(guardian, { path: `/entry/${entry.id}` });
  await expect.poll(() => storedFiles(phone)).toBe(1);
  await expect(phone.button('Play recording')).toBeVisible();
  await phone.tap('Back');

  await phone.tap(/^Your consent for Luna's data/);
  await phone.tap('I agree');
  await phone.sees(/^Agreed on/);
  await expect(phone.button('Erase everything')).toBeDisabled();
  const download = phone.page.waitForEvent('download');
  await phone.tap('Take a copy');
  await phone.confirm();
  const copy = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(copy)).toContain(`${audioPath.replace('/uploads', 'voice')}.m4a`);

  for (const name of ['Back', /^Luna R\$/, 'Edit account', 'Close account']) await phone.tap(name);
  await expect(phone.toggle('Erase voices and photos')).toBeChecked();
  await phone.tap('Close account');
  await phone.confirm();
  await phone.sees('The voice clip or photo was erased');
  expect([(await guardian.get(audioPath)).http, await storedFiles(phone)]).toEqual([404, 0]);

  await phone.tap('Data and privacy');
  await phone.tap('Erase everything');
  await phone.sees("This can't be undone.");
  await phone.confirm();
  await phone.sees('No child accounts yet');
  expect(await child.state()).toBeUndefined();
});

test("a child's first recording says who will get it, and the next one doesn't", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  await guardian.patch(`/children/${child.id}`, { earlyReader: true, nickname: 'Mum' });
  await addGuardian(server, child, 'Dad');
  const phone = await phones.child(child, {
    path: '/ask',
    before: (page) => page.addInitScript('globalThis.patacaHeard = []'),
  });
  const sentence = 'When you send your voice or a photo, it goes to Mum and Dad.';
  async function speak() {
    await record(phone);
    await phone.tap('Stop recording');
    await expect(phone.button('Play recording')).toBeVisible();
  }

  await speak();
  await expect(phone.text(sentence)).toBeInViewport();
  await expect.poll(() => phone.page.evaluate(() => globalThis.patacaHeard)).toContain(sentence);
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).toContain('audience');
  await phone.launch('/ask');
  await speak();
  await expect(phone.text(sentence)).toBeHidden();
});
