import type { Goal, GoalEditInput, GoalInput, GoalMoveInput } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

type Named = Pick<Goal, 'id' | 'childId' | 'name'>;

export const openGoal = (input: GoalInput): Command => ({
  subject: `goal:${input.id}`,
  childId: input.childId,
  label: (t, name) => t.goals.command.open(name, input.name),
  send: (api, { pinHash }) => api.openGoal(input, pinHash),
  leaves: { child: { goals: [input] } },
});

export const editGoal = ({ id, childId, name }: Named, edits: GoalEditInput): Command => ({
  subject: `goal:${id}`,
  childId,
  label: (t, childName) => t.goals.command.edit(childName, name),
  send: (api, { pinHash }) => api.editGoal(id, edits, pinHash),
  leaves: { child: { goals: [{ id, ...edits }] } },
});

export const closeGoal = ({ id, childId, name }: Named): Command => ({
  subject: `goal:${id}`,
  childId,
  label: (t, childName) => t.goals.command.close(childName, name),
  send: (api, { pinHash }) => api.closeGoal(id, pinHash),
  removes: { child: { goals: [{ id }] } },
});

/** It has no `leaves`, since the child or an allowance may move the same amount meanwhile. */
export const moveSavings = ({ id, childId }: Named, move: GoalMoveInput): Command => ({
  subject: `goal-move:${move.id}`,
  childId,
  label: ({ goals, format }, name) =>
    goals.move[move.amountCents > 0 ? 'in' : 'out'].order(name, format.money(Math.abs(move.amountCents))),
  send: (api, { pinHash }) => api.moveSavings(id, move, pinHash),
  lookFor: { what: 'goalMove', goalId: id, id: move.id },
});

/** The approval goes first, since closing a goal cancels its requests. It alone decides what the guardian is told. */
export const thenCloseGoal = (approval: Command, goal: Named): Command => ({
  ...approval,
  send: async (api, attempt) =>
    Object.assign({}, await approval.send(api, attempt), await closeGoal(goal).send(api, attempt)),
});
