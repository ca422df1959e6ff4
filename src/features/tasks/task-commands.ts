import type { Task, TaskEditInput, TaskInput } from '@pataca/domain';

import { changedFields } from '@/features/commands/changed-fields';
import type { Command } from '@/features/commands/command';

export const addTask = (input: TaskInput): Command => ({
  subject: `task:${input.id}`,
  childId: input.childId,
  label: (t, name) => t.tasks.command.add(input.title, name),
  send: (api, { pinHash }) => api.addTask(input, pinHash),
  leaves: { child: { tasks: [input] } },
});

export function editTask(shown: Task, typed: TaskEditInput): Command {
  const { id, childId, title } = shown;
  const edits = changedFields(shown, typed);
  return {
    subject: `task:${id}`,
    childId,
    label: (t, name) => t.tasks.command.edit(title, name),
    send: (api, { pinHash }) => api.editTask(id, edits, pinHash),
    leaves: { child: { tasks: [{ id, ...edits }] } },
  };
}

export const deleteTask = ({ id, childId, title }: Task): Command => ({
  subject: `task:${id}`,
  childId,
  label: (t, name) => t.tasks.command.remove(title, name),
  send: (api, { pinHash }) => api.deleteTask(id, pinHash),
  removes: { child: { tasks: [{ id }] } },
});
