import { fixture, newFamily, newId } from './api';
import { smallJpeg } from './photos';

const TASKS = [
  { title: 'Arrumar a cama', picture: 'bed', repeat: 'day', rewardCents: 100 },
  { title: 'Passear com o cachorro', picture: 'dog_walk', repeat: 'day', rewardCents: 300 },
  { title: 'Arrumar os brinquedos', picture: 'tidying', repeat: 'week', rewardCents: 200 },
  { title: 'Lavar o carro com o vovô no domingo', repeat: 'once', rewardCents: 2000 },
  { title: 'Varrer o chão', picture: 'broom', repeat: 'week', rewardCents: 500 },
];

export async function familyWithTasks(server, options) {
  const { guardian, child } = await newFamily(server, options);
  for (const task of TASKS) await guardian.post('/tasks', { id: newId(), childId: child.id, ...task });
  const { tasks } = await child.state();

  /** The first claim has a photo and a recording. */
  async function claimAll() {
    const files = {
      audioPath: (await child.upload(fixture('iphone.m4a'))).path,
      photoPath: (await child.upload(await smallJpeg())).path,
    };
    const claims = [];
    for (const { id: taskId } of tasks) {
      const claim = { id: newId(), kind: 'task', taskId, ...(claims.length === 0 && files) };
      claims.push((await child.post('/requests', claim)).request);
    }
    return claims;
  }
  return { guardian, child, tasks, claimAll };
}
