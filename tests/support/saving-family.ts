import { fixture, newFamily, newId } from './api';
import { smallJpeg } from './photos';

/** Opens a goal with that much of the child's money in it, and gives its id. */
export async function giveGoal({ guardian, child }, savedCents, terms) {
  const id = newId();
  const usual = { name: 'Bicicleta', picture: 'bicycle', targetCents: 30_000 };
  await guardian.post('/goals', { id, childId: child.id, ...usual, ...terms });
  if (savedCents) await guardian.post(`/goals/${id}/moves`, { id: newId(), amountCents: savedCents });
  return id;
}

/** A piggy bank in every state, and the screens that show it. `large` has the longest names and amounts. */
export async function familyThatSaves(server, large) {
  const scale = large ? 33 : 1;
  const family = await newFamily(server, {
    bankCents: 5_000_000,
    childCents: 25_450 * scale,
    categories: ['snack_bars'],
  });
  const { guardian, child } = family;
  await guardian.patch(`/children/${child.id}`, { earlyReader: large, nickname: 'Mamãe' });
  const name = large ? 'Bicicleta vermelha com cestinha e buzina' : 'Minha bicicleta';
  const goalId = await giveGoal(family, 17_500 * scale, {
    name,
    targetCents: 30_000 * scale,
    bonusPercent: 2,
  });
  const reachedId = await giveGoal(family, 5000 * scale, {
    name: 'Urso',
    picture: 'toy',
    targetCents: 5000 * scale,
  });
  await child.ask(499 * scale, { kind: 'save', goalId });
  await guardian.post('/allowances', {
    id: newId(),
    childId: child.id,
    amountCents: 2000,
    every: 'week',
    day: 1,
    goalId,
    savePercent: 50,
  });
  const wish = await child.ask(15_000, {
    kind: 'goal',
    reason: 'Patins',
    audioPath: (await child.upload(fixture('iphone.m4a'))).path,
    photoPath: (await child.upload(await smallJpeg())).path,
  });
  const withdrawal = await child.ask(5000 * scale, { kind: 'withdraw', goalId: reachedId, reason: null });

  const shared = ['/', `/goal/${goalId}`, `/goal/${reachedId}`];
  return {
    ...family,
    childPaths: [...shared, '/piggy-bank', `/goal/${goalId}/save`, '/wish'],
    guardianPaths: [
      ...shared,
      `/child/${child.id}/goals`,
      `/goal/${goalId}/edit`,
      `/goal/${goalId}/put-in`,
      ...[wish, withdrawal].map(({ request }) => `/request/${request.id}/approve`),
    ],
  };
}
