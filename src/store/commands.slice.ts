import type { RulesSeries } from '@pataca/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ProblemCode } from '@/api/problem';

import { childForgotten } from './family.slice';
import { sessionEnded } from './session.slice';

const lookForSchema = z.union([
  z.object({ what: z.literal('goalMove'), goalId: z.string(), id: z.string() }),
  z.object({ what: z.enum(['pass', 'noDevice', 'noSignIn']), id: z.string() }),
  z.object({ what: z.literal('noOtherSignIn') }),
]);

/** What is kept on the phone. It holds neither the call nor its PIN hash, so a restart repeats nothing. */
const keptCommandSchema = z.object({
  subject: z.string(),
  childId: z.string().optional(),
  label: z.string(),
  page: z.enum(['card', 'restrictions']).optional(),
  leaves: z.unknown().optional(),
  removes: z.unknown().optional(),
  lookFor: lookForSchema.optional(),
  /** `checking` while the call is being repeated, and `unconfirmed` once only reading the state can settle it. */
  stage: z.enum(['sending', 'checking', 'unconfirmed', 'done', 'failed']),
});
export const keptCommandsSchema = z.array(keptCommandSchema);
export type KeptCommand = z.infer<typeof keptCommandSchema>;

/** A command from its sending until the user has been told how it ended. */
export interface TrackedCommand extends KeptCommand {
  /** The call that carries it. None after a restart. */
  callId?: string;
  series?: RulesSeries;
  /** Why it failed, for as long as that is true. */
  problem?: ProblemCode;
}

export const isSettled = ({ stage }: TrackedCommand): boolean => stage === 'done' || stage === 'failed';

export const isUnderWay = ({ stage }: TrackedCommand): boolean => stage === 'sending' || stage === 'checking';

export const afterRestart = (command: KeptCommand): TrackedCommand =>
  isSettled(command) ? command : { ...command, stage: 'unconfirmed' };

const initialState: TrackedCommand[] = [];

export const commandsSlice = createSlice({
  name: 'commands',
  initialState,
  reducers: {
    /** Each takes the place of any earlier one on its subject. */
    commandsTracked: (state, { payload }: PayloadAction<TrackedCommand[]>) => [
      ...new Map([...state, ...payload].map((command) => [command.subject, command])).values(),
    ],
    commandsDismissed: (state, { payload }: PayloadAction<Pick<KeptCommand, 'subject'>[]>) =>
      state.filter(({ subject }) => !payload.some((dismissed) => dismissed.subject === subject)),
    /** Drops the command on that subject, with all that its call carried, if it is done. */
    successSeen(state, { payload }: PayloadAction<string>) {
      const seen = state.find(({ subject, stage }) => subject === payload && stage === 'done');
      return seen ? state.filter(({ callId, stage }) => callId !== seen.callId || stage !== 'done') : state;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(childForgotten, (state, { payload }) => state.filter(({ childId }) => childId !== payload)),
  selectors: {
    selectCommands: (state) => state,
    selectCommand: (state, subject: string | undefined) => state.find((each) => each.subject === subject),
  },
});

export const { commandsTracked, commandsDismissed, successSeen } = commandsSlice.actions;
export const { selectCommands, selectCommand } = commandsSlice.selectors;
