import { Outcomes } from '@pataca/server/core/ledger/outcome.model';
import { Transfers } from '@pataca/server/core/ledger/transfer.model';
import { Disputes } from '@pataca/server/features/disputes/dispute.model';
import { uploads } from '@pataca/server/features/uploads/uploads';
import { expect, test } from 'vitest';

import { addChild, fixture, newFamily, newId, tally, times } from '../support/api';
import { smallJpeg } from '../support/photos';
import { serverForFile } from '../support/servers';
import { openStream } from '../support/stream';
import { BIRTH_DATE, copyOf, newTalkativeFamily, WORDS } from '../support/talkative-family';

const server = serverForFile();
const NO_MEDIA = { audioPath: null, audioSeconds: null, photoPath: null, erased: true };
const storedOf = async ({ holder, id }) => (await holder.get(`/children/${id}/data/summary`)).stored;

test("erasing media takes every clip and photo, keeps the words and a sibling's files, and reaches a phone as changes", async () => {
  const { guardian, child, files, entryId, erase } = await newTalkativeFamily(server);
  const siblings = await (await addChild(server, guardian)).upload(await smallJpeg());
  const { revision } = await child.state();

  const erased = (await erase('media')).child;
  expect(erased).toMatchObject({ mediaErasedAt: expect.stringMatching(/Z$/), firstName: WORDS.name });
  expect(erased.goals.map(({ photoPath }) => photoPath)).toEqual([null, null]);
  expect(tally(await Promise.all(files.map((path) => child.get(path))))).toEqual({ not_found: 3 });
  expect((await guardian.get(siblings.path)).http).toBe(200);
  expect(await child.get(`/statement?childId=${child.id}&since=${revision}`)).toMatchObject({
    entries: [{ id: entryId, justification: { ...NO_MEDIA, text: WORDS.explanation } }],
    requests: [
      { reason: WORDS.reason, justification: NO_MEDIA },
      { reason: WORDS.wish, justification: NO_MEDIA },
    ],
  });
});

test('a purchase that was explained by voice alone stays explained, among more files than go at once', async () => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await times(3, () => child.buy(100));
  const [spoken, written] = await child.entries();
  for (let count = 0; count < 39; count++) await child.upload(fixture('iphone.m4a'));
  await child.explain(spoken.id, { audioPath: (await child.upload(fixture('iphone.m4a'))).path });
  await child.explain(written.id, { text: 'Pão' });

  expect((await guardian.post(`/children/${child.id}/erase`, { what: 'media' })).child.unexplainedCount).toBe(
    1,
  );
  expect(await storedOf(child)).toMatchObject({ clipCount: 0, explanationCount: 2 });
  expect((await child.entries()).slice(0, 2)).toMatchObject([
    { justification: { ...NO_MEDIA, text: null } },
    { justification: { erased: false } },
  ]);
  expect((await child.explain(spoken.id, { text: 'Suco' })).justification.erased).toBe(false);
});

test('the count of what is stored follows files as they are sent, shared, replaced, removed and erased', async () => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await times(2, () => child.buy(100));
  const [one, other] = await child.entries();
  const newPhoto = async () => (await child.upload(await smallJpeg())).path;
  const remove = (targetId) =>
    child.post('/justifications/remove', { id: newId(), targetType: 'entry', targetId });
  async function counts() {
    const { explanationCount, photoCount, clipCount, requestCount } = await storedOf(child);
    return [explanationCount, photoCount, clipCount, requestCount];
  }

  const [photoPath, audioPath] = [await newPhoto(), (await child.upload(fixture('iphone.m4a'))).path];
  expect(await counts()).toEqual([0, 1, 1, 0]);
  await child.explain(one.id, { photoPath, audioPath });
  await child.explain(other.id, { photoPath });
  expect(await counts()).toEqual([2, 1, 1, 0]);
  await child.explain(one.id, { photoPath: await newPhoto() });
  expect(await counts()).toEqual([2, 2, 0, 0]);
  await times(2, () => remove(other.id));
  expect(await counts()).toEqual([1, 1, 0, 0]);
  await child.ask(100, { photoPath: await newPhoto() });
  expect(await counts()).toEqual([1, 2, 0, 1]);
  await guardian.post(`/children/${child.id}/erase`, { what: 'media' });
  expect(await counts()).toEqual([1, 0, 0, 1]);
});

test('a file that arrives after the account was closed is not kept', async () => {
  const { guardian, child } = await newFamily(server);
  const arriving = server.services.serviceOf(uploads).store(child.id, newId(), async () => {
    await guardian.post(`/children/${child.id}/close`);
    await guardian.post(`/children/${child.id}/erase`, { what: 'media' });
    return fixture('iphone.m4a');
  });
  await expect(arriving).rejects.toMatchObject({ code: 'account_closed' });
  expect((await storedOf(child)).clipCount).toBe(0);
});

test('everything is refused, and nothing erased, while the account is open, disputed or in debt', async () => {
  const { guardian, child, erase, clear, closeAndSettle } = await newTalkativeFamily(server);
  const refusal = async () => (await erase('everything')).error;
  const because = (cause) => ({ code: 'invalid_input', fields: { what: expect.stringContaining(cause) } });

  expect(await refusal()).toMatchObject(because('Close'));
  await guardian.post(`/children/${child.id}/close`);
  expect(await refusal()).toMatchObject(because('dispute'));
  await closeAndSettle();
  await clear(300);
  expect(await refusal()).toMatchObject(because('debt'));
  expect([(await storedOf(child)).photoCount, (await child.state()).guardians.length]).toEqual([2, 2]);
});

test('everything takes the account out of every list, tells each socket, and can be repeated by the holder alone', async () => {
  const { guardian, second, child, entryId, erase, closeAndSettle } = await newTalkativeFamily(server);
  await closeAndSettle();
  const streams = await Promise.all([guardian, second].map(openStream));

  expect(tally([await erase('everything'), await erase('everything')], 'http')).toEqual({ 204: 2 });
  expect((await erase('everything', second)).outcome).toBe('not_found');
  for (const stream of streams)
    await expect.poll(() => stream.messages).toContainEqual({ type: 'removed', childId: child.id });
  for (const who of [guardian, second]) {
    expect([(await who.get('/children')).children, (await who.get('/requests')).requests]).toEqual([[], []]);
    const reads = [`/statement?childId=${child.id}`, `/entries/${entryId}`, `/children/${child.id}/data`];
    expect(tally(await Promise.all(reads.map(who.get)))).toEqual({ not_found: 3 });
  }
});

test('a long history is erased whole, in commits that do not hold the account', async () => {
  const { database, ledger, onCommit } = server.services;
  const { guardian, child } = await newFamily(server);
  const childId = child.id;
  const sent = await database.read(
    Transfers.one({ id: (await child.receive(1, { note: 'Oi' })).transfer.id }),
  );
  await ledger.book(
    () => ({}),
    (_found, booking) => {
      for (let count = 0; count < 1200; count++) {
        const id = newId();
        booking.insert(Transfers, { ...sent, id, status: 'failed', createdAt: new Date(count) });
        booking.insert(Outcomes, { scope: 'transfer', id, fingerprint: childId, result: null, childId });
      }
    },
  );
  await guardian.post(`/children/${childId}/close`);
  const unheld = [];
  onCommit.push(({ restsOn, writes }) => restsOn.length === 0 && unheld.push(...writes));

  expect((await guardian.post(`/children/${childId}/erase`, { what: 'everything' })).http).toBe(204);
  onCommit.pop();
  expect(await database.read(Transfers.count({ childId, note: 'Oi' }))).toBe(0);
  expect(await database.read(Outcomes.count({ fingerprint: childId }))).toBe(0);
  for (const model of [Transfers, Outcomes])
    expect(unheld.filter(({ table }) => table === model).length).toBeGreaterThan(1200);
});

test('a later charge shows the holder alone a nameless account until it is paid, and a later credit reaches them', async () => {
  const { guardian, second, child, erase, closeAndSettle, clear, credit, mails } =
    await newTalkativeFamily(server);
  await closeAndSettle();
  await erase('everything');
  const [before, stream] = [await guardian.balance(), await openStream(guardian)];

  await child.buy(100);
  await clear(300);
  expect(await child.state()).toMatchObject({ firstName: '', balanceCents: -300, card: { nameOnCard: '' } });
  expect((await second.get('/children')).children).toEqual([]);
  expect(await child.entries()).toContainEqual(
    expect.objectContaining({
      amountCents: -700,
      purchase: expect.objectContaining({ merchantName: 'Padaria Estrela' }),
    }),
  );
  const shown = JSON.stringify([await child.state(), await child.entries(), (await copyOf(child)).allText]);
  expect([...Object.values(WORDS), BIRTH_DATE].filter((word) => shown.includes(word))).toEqual([]);
  expect(await mails(/atrasada|cancelado|negativo/)).toMatchObject([
    { text: expect.stringContaining('sem nome') },
  ]);

  await child.receive(100, { note: WORDS.name });
  expect((await child.entries())[0].transfer.note).toBeNull();
  const id = newId();
  expect(tally([await child.receive(200, { id }), await child.receive(200, { id })])).toEqual({ ok: 2 });
  await expect.poll(() => stream.messages.findLast(({ childId }) => childId)?.type).toBe('removed');
  await credit(50);
  expect([await child.state(), await guardian.balance()]).toEqual([undefined, before - 250]);
});

test("the note of a later charge's dispute is kept only until the verdict", async () => {
  const { guardian, erase, closeAndSettle, clear, newest, issuer } = await newTalkativeFamily(server);
  await closeAndSettle();
  await erase('everything');
  await clear(300);
  const [id, note] = [newId(), WORDS.name];
  const storedNote = () => server.services.database.read(Disputes.value('note', { id }));

  await guardian.post('/disputes', { id, entryId: (await newest()).id, reason: 'not_recognised', note });
  expect(await storedNote()).toBe(note);
  await issuer({ type: 'dispute.decided', disputeId: id, outcome: 'lost' });
  expect(await storedNote()).toBeNull();
});
