import { Transfers } from '@pataca/server/core/ledger/transfer.model';
import { expect, test } from 'vitest';

import { bornYearsAgo, newFamily, newId } from '../support/api';
import { addGuardian, idOf } from '../support/second-guardian';
import { serverForFile } from '../support/servers';
import { BIRTH_DATE, copyOf, newTalkativeFamily, WORDS } from '../support/talkative-family';

const server = serverForFile();

test('consent is recorded when an account is opened or later, once, with who gave it', async () => {
  const { guardian, child } = await newFamily(server, { consent: null });
  const second = await addGuardian(server, child);
  const consent = (who, value) => who.patch(`/children/${child.id}`, { consent: value });
  expect((await guardian.patch(`/children/${child.id}`, { firstName: 'Lu' })).child.consentedAt).toBeNull();
  expect((await child.receive(100)).outcome).toBe('ok');
  expect((await consent(guardian, false)).outcome).toBe('invalid_input');

  const { consentedAt } = (await consent(second, true)).child;
  server.clock.advanceMinutes(5);
  await consent(guardian, true);
  const [stored] = (await copyOf(child)).rowsOf('children');
  expect([stored.consentedAt, stored.consentedBy]).toEqual([consentedAt, second.id]);

  const profile = { id: newId(), firstName: 'Téo', birthDate: bornYearsAgo(7), avatarColor: 'sun' };
  const opened = (await guardian.post('/children', { ...profile, consent: true })).child;
  expect(opened.consentedAt).toBe(opened.createdAt);
});

test("the holder's copy has every word and file, and no secret, other family or other guardian's affairs", async () => {
  const [{ guardian, child, second, files }, others] = await Promise.all([
    newTalkativeFamily(server),
    newFamily(server, { childCents: 100 }),
  ]);
  const { code } = (await guardian.post(`/children/${child.id}/pairing-code`)).pairingCode;
  await child.put('/push-token', { token: 'push-me' });
  const copy = await copyOf(child);

  expect(copy.headers).toMatchObject({
    'content-type': 'application/zip',
    'content-disposition': expect.stringMatching(/^attachment; filename=pataca-[\d-]+\.zip$/),
    'transfer-encoding': 'chunked',
  });
  const { failedNote, ...words } = WORDS;
  expect([...Object.values(words), BIRTH_DATE].filter((word) => !copy.allText.includes(word))).toEqual([]);
  const withheld = [failedNote, second.email, 'vovo@', others.child.id, code, 'push-me', 'Digest'];
  expect(withheld.filter((word) => copy.allText.includes(word))).toEqual([]);
  expect(copy.rowsOf('entries').map(({ id }) => id)).toEqual(
    (await child.entries()).map(({ id }) => id).reverse(),
  );

  for (const path of files) {
    const name = Object.keys(copy.files).find((each) => each.includes(path.split('/').at(-1)));
    const served = await (await guardian.get(path)).response.arrayBuffer();
    expect(name).toMatch(/^(voice\/.+\.m4a|photos\/.+\.jpg)$/);
    expect(Buffer.from(served).equals(copy.files[name])).toBe(true);
  }
  expect((await second.get(`/children/${child.id}/data/summary`)).stored).toEqual({
    entryCount: 5,
    requestCount: 4,
    explanationCount: 1,
    clipCount: 1,
    photoCount: 2,
    openDisputeCount: 1,
  });
});

test('a long history is copied whole and once, though more than a page of it has one time', async () => {
  const { guardian, child } = await newFamily(server);
  const failed = {
    childId: child.id,
    guardianId: await idOf(guardian),
    direction: 'to_child',
    status: 'failed',
    origin: 'guardian',
  };
  const amounts = Array.from({ length: 1400 }, (_, index) => index + 1);
  await server.services.ledger.book(
    () => ({}),
    (_found, booking) => {
      for (const amountCents of amounts) {
        const createdAt = new Date(amountCents > 400 && amountCents < 1100 ? 400 : amountCents);
        booking.insert(Transfers, { ...failed, id: newId(), amountCents, createdAt });
      }
    },
  );
  const copied = (await copyOf(child)).rowsOf('transfers').map(({ amountCents }) => amountCents);
  expect(copied.sort((one, other) => one - other)).toEqual(amounts);
});
