import { enrolGuardian } from './api';

export const idOf = async (guardian) => (await guardian.get('/me')).guardian.id;

/** Gives the code. */
export async function invite(child, { email }) {
  return (await child.holder.post(`/children/${child.id}/invitation`, { email })).invitation.code;
}

export const accept = (guardian, code, nickname) => guardian.post('/invitations/accept', { code, nickname });

/** Another guardian of the child, with R$30 in the bank. */
export async function addGuardian(server, child, nickname = 'Papai') {
  const second = await enrolGuardian(server, 3000);
  const id = await idOf(second);
  const path = `/children/${child.id}/guardians/${id}`;
  const code = await invite(child, second);
  await accept(second, code, nickname);
  return { ...second, id, code, leave: () => second.delete(path), remove: () => child.holder.delete(path) };
}
