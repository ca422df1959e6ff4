import { payClaim } from '@/features/tasks/payments';
import { addTask, deleteTask, editTask } from '@/features/tasks/task-commands';

import { newId } from '../../support/api';

const bedOf = (child) => ({
  id: newId(),
  childId: child.id,
  title: 'Cama',
  rewardCents: 100,
  repeat: 'day',
  picture: 'bed',
});

async function prepare({ guardian, child }) {
  const [task] = (await guardian.post('/tasks', bedOf(child))).child.tasks;
  const { request } = await child.post('/requests', { id: newId(), kind: 'task', taskId: task.id });
  return { task, request };
}

export default [
  {
    says: "Add “Cama” to Luna's tasks",
    call: 'addTask',
    prepare: ({ child }) => ({ input: bedOf(child) }),
    command: ({ input }) => addTask(input),
    onServer: async ({ child }) => (await child.state()).tasks.length,
  },
  {
    says: "Change Luna's task “Cama”",
    call: 'editTask',
    prepare,
    command: ({ task }) => editTask(task, { title: 'Cama', rewardCents: 250, picture: null }),
    onServer: async ({ child }) => (await child.state()).tasks[0].rewardCents === 250,
  },
  {
    says: "Delete Luna's task “Cama”",
    call: 'deleteTask',
    prepare,
    command: ({ task }) => deleteTask(task),
    onServer: async ({ child }) => (await child.state()).tasks.length === 0,
  },
  {
    says: 'Pay Luna R$1.00 for “Cama”',
    call: 'decide',
    prepare,
    command: ({ request }) => payClaim(request),
    onServer: async ({ child }) => (await child.entries()).length,
  },
];
