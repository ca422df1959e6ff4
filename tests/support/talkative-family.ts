import { unzipSync } from 'fflate';

import { caller, fixture, newId, newPinHash } from './api';
import { newCardHolder } from './card-holder';
import { smallJpeg } from './photos';
import { addGuardian, invite } from './second-guardian';

/** One for each place where someone can write. */
export const WORDS = {
  name: 'Zuleica',
  holdersNickname: 'Mainha',
  secondsNickname: 'Painho',
  device: 'Tablet azul',
  note: 'Para o lanche',
  failedNote: 'Sem saldo hoje',
  reason: 'Gibi novo',
  reply: 'Pode comprar',
  explanation: 'Comprei sonho',
  disputeNote: 'Nunca fomos lá',
  allowanceNote: 'Semanada boa',
  goal: 'Patinete roxo',
  wish: 'Luneta grande',
  task: 'Regar a horta',
};
export const BIRTH_DATE = `${new Date().getFullYear() - 9}-03-14`;

/** A family that has stored something in every table, with one clip and two photos. */
export async function newTalkativeFamily(server) {
  const family = await newCardHolder(server, { firstName: WORDS.name, birthDate: BIRTH_DATE });
  const { guardian, child, issuer } = family;
  const { id: childId } = child;
  async function post(who, path, body) {
    const reply = await who.post(path, { id: newId(), childId, ...body });
    if (reply.outcome !== 'ok') throw new Error(`${path}: ${reply.error.message}`);
    return reply;
  }
  const approve = ({ request: { id, kind } }, reply) =>
    post(guardian, `/requests/${id}/decision`, { decision: 'approve', kind, reply });

  await guardian.patch(`/children/${childId}`, { nickname: WORDS.holdersNickname, consent: true });
  const second = await addGuardian(server, child, WORDS.secondsNickname);
  await invite(child, { email: 'vovo@example.com' });
  const { pairingCode } = await post(guardian, `/children/${childId}/pairing-code`);
  await post(caller(server.url), '/pair', {
    ...pairingCode,
    deviceLabel: WORDS.device,
    pinHash: newPinHash(),
  });
  await child.receive(100, { note: WORDS.note });
  await second.post('/transfers', { id: newId(), childId, amountCents: 3001, note: WORDS.failedNote });

  const { path: audioPath } = await child.upload(fixture('iphone.m4a'));
  const { path: photoPath } = await child.upload(await smallJpeg());
  const { path: loosePath } = await child.upload(await smallJpeg());
  await approve(await child.ask(200, { reason: WORDS.reason, audioPath }), WORDS.reply);
  await approve(
    await post(child, '/requests', { kind: 'goal', amountCents: 900, reason: WORDS.wish, photoPath }),
  );

  const [taskId, goalId, disputeId] = [newId(), newId(), newId()];
  await post(guardian, '/tasks', { id: taskId, title: WORDS.task, rewardCents: 100, repeat: 'day' });
  await approve(await post(child, '/requests', { kind: 'task', taskId }));
  await post(guardian, '/goals', { id: goalId, name: WORDS.goal, targetCents: 9000, bonusPercent: 5 });
  await post(child, '/requests', { kind: 'save', goalId, amountCents: 100 });
  await post(second, '/allowances', { amountCents: 100, every: 'week', day: 1, note: WORDS.allowanceNote });

  await child.buy(700);
  const { id: entryId } = await family.newest();
  await child.explain(entryId, { text: WORDS.explanation, audioPath, photoPath });
  await guardian.get(`/statement?childId=${childId}&q=a`);
  await guardian.put('/shops', { childId, entryId, rule: 'block' });
  await post(guardian, '/disputes', {
    id: disputeId,
    entryId,
    reason: 'wrong_amount',
    note: WORDS.disputeNote,
  });

  return {
    ...family,
    second,
    entryId,
    files: [audioPath, photoPath, loosePath],
    erase: (what, who = guardian) => who.post(`/children/${childId}/erase`, { what }),
    async closeAndSettle() {
      await issuer({ type: 'dispute.decided', disputeId, outcome: 'lost' });
      await post(guardian, `/children/${childId}/close`);
    },
  };
}

export async function copyOf({ holder, id }) {
  const { response } = await holder.get(`/children/${id}/data`);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const textOf = (name) => Buffer.from(files[name]).toString();
  return {
    files,
    headers: Object.fromEntries(response.headers),
    rowsOf: (table) => JSON.parse(textOf(`data/${table}.json`)),
    allText: Object.keys(files).map(textOf).join(),
  };
}
