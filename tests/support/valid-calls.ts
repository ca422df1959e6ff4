import { askForCode, bornYearsAgo, newFamily, newId, newPinHash } from './api';
import { familyCalls } from './family-calls';
import { smallJpeg } from './photos';

/**
 * A valid call to each route, with who may make it and whether it names something of one family's.
 * `toSecond` is the refusal that a guardian other than the holder gets.
 * `also` has its other forms. `renew` undoes what a success used up, and gives any fields that must change.
 */
export async function validCalls(server) {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const { cardId, id: childId } = child;
  const { email, bankAccountId } = guardian;
  await child.buy(1000, { id: childId });
  const [entry, { transfer }] = await child.entries();
  const { path: photoPath } = await child.upload(await smallJpeg());
  const { request } = await child.ask(100, { photoPath });
  const [device] = (await guardian.get(`/devices?childId=${childId}`)).devices;
  await guardian.put('/auth/password', { password: 'correct horse' });
  const newPairingCode = async () => ({
    body: { code: (await guardian.post(`/children/${childId}/pairing-code`)).pairingCode.code },
  });
  const childsSide = { picture: 'toy', earlyReader: true, nickname: 'Mamãe', consent: true };
  const cardAction = { who: 'confirmed', owned: true, body: { cardId, rulesRevision: null } };
  async function newPurchase() {
    await child.buy(1);
    return { body: { entryId: (await guardian.get(`/statement?childId=${childId}&limit=1`)).entries[0].id } };
  }
  const disputed = { id: newId(), reason: 'wrong_amount', ...(await newPurchase()).body };
  await guardian.post('/disputes', disputed);
  await child.buy(9000);
  const [declined] = await child.entries();
  const described = { channel: 'online', originalAmount: 1, originalCurrency: 'USD' };
  const limit = { category: 'toys_games', period: 'week', amountCents: 5000 };
  const goal = { name: 'Bola', targetCents: 900_000, picture: 'sport', bonusPercent: 5 };
  const task = { title: 'Cama', rewardCents: 100, picture: 'bed' };
  const [goalId, taskId, allowanceId] = [newId(), newId(), newId()];
  const allowance = { amountCents: 100, every: 'week', day: 1, note: 'Oi', goalId, savePercent: 50 };
  await guardian.post('/goals', { ...goal, id: goalId, childId });
  await guardian.post(`/goals/${goalId}/moves`, { id: newId(), amountCents: 100 });
  await guardian.post('/tasks', { ...task, id: taskId, childId, repeat: 'day' });
  await guardian.post('/allowances', { ...allowance, id: allowanceId, childId });
  const confirmed = { who: 'confirmed', owned: true };
  const holdersOnly = { ...confirmed, toSecond: 'forbidden' };
  /** The three calls on one of a child's lists. The first on the list stays, since other calls name it. */
  const callsOn = (list, id, fields, edits = fields) => ({
    [`post /${list}`]: {
      ...confirmed,
      body: { id: newId(), childId, ...fields },
      async renew() {
        const [, added] = (await child.state())[list];
        if (added) await guardian.delete(`/${list}/${added.id}`);
      },
    },
    [`patch /${list}/:id`]: { ...confirmed, ...(list === 'allowances' && holdersOnly), id, body: edits },
    [`delete /${list}/:id`]: { ...confirmed, ...(list === 'allowances' && holdersOnly), id },
  });
  const calls = {
    'get /health': { who: 'anyone' },
    'get /open/request/:id': { who: 'anyone', id: request.id },
    'post /auth/login': { who: 'anyone', body: { email, password: 'correct horse', deviceLabel: 'Moto' } },
    'post /auth/code': { who: 'anyone', body: { email } },
    'post /auth/verify': {
      who: 'anyone',
      body: { email, code: '123456' },
      renew: async () => ({ body: { code: await askForCode(server, email) } }),
    },
    'post /pair/check': { who: 'anyone', body: { code: '22222222' }, renew: newPairingCode },
    'post /pair': {
      who: 'anyone',
      body: { code: '22222222', deviceLabel: 'Moto', pinHash: newPinHash() },
      async renew() {
        const [, paired] = (await guardian.get(`/devices?childId=${childId}`)).devices;
        if (paired) await guardian.delete(`/devices/${paired.id}`);
        return newPairingCode();
      },
    },
    'get /me': { who: 'both' },
    'put /me/language': { who: 'guardian', body: { language: 'en' } },
    'get /children': { who: 'both' },
    'put /auth/pin': { who: 'both, confirmed', body: { pinHash: guardian.pinHash } },
    'put /push-token': { who: 'both', body: { token: 'abc' } },
    'get /statement': {
      who: 'both',
      owned: true,
      query: { childId, filter: 'in', before: 9, limit: 5 },
      also: [
        { childId, since: 0 },
        { childId, q: 'pão', category: 'other', from: '2020-01-01', to: '2020-01-31' },
      ],
    },
    'get /statement/summary': {
      who: 'both',
      owned: true,
      query: { childId, from: '2020-01-01T00:00:00Z', to: '2020-02-01T00:00:00Z' },
    },
    'get /statement/export': {
      who: 'guardian',
      owned: true,
      query: { childId, from: '2020-01-01', to: '2020-01-31', format: 'csv' },
    },
    'get /transfers/:id/receipt': { who: 'guardian', owned: true, id: transfer.id },
    'get /entries/:id': { who: 'both', owned: true, id: entry.id },
    'get /requests': { who: 'both', owned: true, query: { childId, status: 'pending', before: 9, limit: 5 } },
    'get /requests/:id': { who: 'both', owned: true, id: request.id },
    'get /uploads/:id': { who: 'both', owned: true, id: photoPath.split('/').at(-1) },
    'post /uploads': { who: 'child', body: { id: newId() } },
    'post /requests': {
      who: 'child',
      owned: true,
      body: { id: newId(), amountCents: 1, reason: 'Livro', picture: 'book', photoPath, audioPath: null },
      also: [{ id: newId(), kind: 'purchase', entryId: declined.id, reason: 'Oi' }],
      renew: async (last) => void (last && (await child.post(`/requests/${last.request.id}/cancel`))),
    },
    'post /justifications': {
      who: 'child',
      owned: true,
      body: { id: newId(), targetType: 'entry', targetId: entry.id, text: 'Pão', photoPath, audioPath: null },
    },
    'post /justifications/remove': {
      who: 'child',
      owned: true,
      body: { id: newId(), targetType: 'entry', targetId: entry.id },
    },
    'post /requests/:id/cancel': { who: 'child', owned: true, id: request.id },
    'post /children': {
      who: 'guardian',
      body: { id: newId(), firstName: 'Bia', birthDate: bornYearsAgo(7), avatarColor: 'sky', ...childsSide },
      renew: async (last) => void (last && (await guardian.post(`/children/${last.child.id}/close`))),
    },
    'patch /children/:id': {
      who: 'guardian',
      owned: true,
      id: childId,
      body: { firstName: 'Lu', birthDate: bornYearsAgo(8), avatarColor: 'sun', ...childsSide },
    },
    'post /children/:id/pairing-code': { who: 'guardian', owned: true, id: childId },
    'get /devices': { who: 'guardian', owned: true, query: { childId } },
    'get /transfers/:id': { who: 'guardian', owned: true, id: transfer.id },
    'post /transfers/:id/cancel': { who: 'guardian', id: transfer.id },
    'post /transfers': {
      who: 'confirmed',
      owned: true,
      body: { id: newId(), childId, amountCents: 1, note: 'Oi', direction: 'to_child' },
    },
    'post /requests/:id/decision': {
      who: 'confirmed',
      owned: true,
      id: request.id,
      body: { decision: 'approve', kind: 'money', amountCents: 1, scope: 'once', allowCategory: 'online' },
      also: [{ decision: 'decline', reply: 'Não' }],
      renew: async () => ({ id: (await child.ask(100)).request.id }),
    },
    'put /restrictions': {
      who: 'confirmed',
      owned: true,
      body: { childId, categories: { online: true }, allowAbroad: true, rulesRevision: null },
      also: [{ childId, allowAbroad: true, abroadUntil: '2099-01-24', limits: [limit] }],
    },
    'put /limits': { who: 'confirmed', owned: true, body: { childId, ...limit, rulesRevision: null } },
    'put /shops': {
      who: 'confirmed',
      owned: true,
      body: { childId, entryId: entry.id, rule: 'allow', rulesRevision: null },
      also: [{ childId, shopId: newId(), rule: null }],
    },
    'post /passes': {
      who: 'confirmed',
      owned: true,
      body: { id: newId(), entryId: declined.id, scope: 'always', amountCents: 1 },
    },
    'post /card/request': {
      who: 'confirmed',
      owned: true,
      body: { id: newId(), childId },
      renew: async () => void (await guardian.post('/card/lost', { cardId: (await child.state()).card.id })),
    },
    'post /card/activate': cardAction,
    'post /card/block': cardAction,
    'post /card/unblock': cardAction,
    'post /card/lost': cardAction,
    'post /disputes': {
      who: 'confirmed',
      owned: true,
      body: { id: newId(), entryId: entry.id, reason: 'not_recognised', note: 'Oi' },
      renew: newPurchase,
    },
    'get /goals/:id/moves': { who: 'both', owned: true, id: goalId, query: { before: 9, limit: 5 } },
    'post /goals/:id/moves': { ...confirmed, id: goalId, body: { id: newId(), amountCents: 1 } },
    ...callsOn('allowances', allowanceId, allowance, { ...allowance, paused: false, skipOn: null }),
    ...callsOn('goals', goalId, goal),
    ...callsOn('tasks', taskId, { ...task, repeat: 'week' }, task),
    ...(await familyCalls(server, child, transfer.guardianId)),
    'post /children/:id/close': { ...holdersOnly, id: childId },
    'put /auth/password': { who: 'confirmed', body: { password: 'correct horse' } },
    'get /issuer/card-orders': { who: 'issuer' },
    'get /issuer/notices': { who: 'issuer' },
    'post /issuer/events': {
      who: 'issuer',
      body: child.purchase(1, described),
      also: [
        { id: '', type: 'card.issued', cardId, last4: '4821' },
        { id: '', type: 'purchase.reversed', purchaseId: childId, amountCents: 1 },
        { id: '', type: 'purchase.reversed', purchaseId: 'yet to come', cardId },
        child.purchase(1, { ...described, type: 'purchase.cleared', purchaseId: childId }),
        child.purchase(1, { ...described, type: 'card.credited', purchaseId: childId }),
        { id: '', type: 'dispute.decided', disputeId: disputed.id, outcome: 'won' },
        { id: '', type: 'notice.received', noticeId: newId() },
      ],
      async renew(_last, { type, amountCents }) {
        if (type !== 'purchase.reversed' || !amountCents) return;
        const purchaseId = newId();
        await child.buy(1, { id: purchaseId });
        return { body: { purchaseId } };
      },
    },
    'post /bank/events': {
      who: 'bank',
      body: { id: newId(), type: 'account.moved', bankAccountId, amountCents: 1 },
      also: [
        { id: '', type: 'customer.enrolled', bankAccountId, fullName: 'Ana', email },
        {
          id: '',
          type: 'customer.updated',
          bankAccountId,
          fullName: 'Ana',
          email,
          occurredAt: '2027-01-01T00:00:00Z',
        },
      ],
      renew: (_last, { type }) =>
        type === 'customer.enrolled' && { body: { bankAccountId: newId(), email: `${newId()}@example.com` } },
    },
    'delete /devices/:id': { who: 'guardian', owned: true, id: device.id },
    'post /auth/logout': {
      who: 'both',
      body: { everywhere: false },
      renew: async () => ({ token: await server.signIn({ guardianId: transfer.guardianId, childId: null }) }),
    },
  };
  return { guardian, child, calls };
}

export function make(who, name, { id, query, body }) {
  const [method, path] = name.split(' ');
  const search = query ? `?${new URLSearchParams(query)}` : '';
  return who[method](path.replace(':id', id).replace(':guardianId', newId()) + search, body);
}
