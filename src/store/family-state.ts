import {
  childSchema,
  entrySchema,
  guardianSchema,
  moneyRequestSchema,
  STATEMENT_FILTERS,
  type Child,
  type Entry,
  type Guardian,
  type MoneyRequest,
} from '@pataca/domain';
import { original } from '@reduxjs/toolkit';
import { z } from 'zod';

/** How much of one child's history the phone holds. */
const feedSchema = z.object({
  /** The revision at which the phone began to follow changes. */
  startedAt: z.int(),
  /** Of the app that began to. */
  appVersion: z.string().nullable(),
  /** Every change up to this revision has been applied. */
  cursor: z.int(),
  /** The child has seen the answers to requests up to this revision. */
  answersSeen: z.int(),
  /** The revisions of later answers that they have seen too. */
  laterAnswersSeen: z.array(z.int()).optional(),
  /** For each filter, the sequence from which no entry is missing. 0 once the first entry is held. */
  completeFrom: z.record(z.enum(STATEMENT_FILTERS), z.int()),
});
export type Feed = z.infer<typeof feedSchema>;

export const familySchema = z.object({
  /** False until the list of children has come once. */
  known: z.boolean(),
  guardian: guardianSchema.nullable(),
  children: z.array(childSchema),
  feeds: z.record(z.string(), feedSchema),
  /** By child, newest first. */
  entries: z.record(z.string(), z.array(entrySchema)),
  /** Newest first. */
  requests: z.array(moneyRequestSchema),
  bankContact: z.string().nullable().default(null),
  /** The ids of forgotten children, so that a reply which was already on its way brings none of them back. */
  gone: z.array(z.string()).default([]),
  /** A child was forgotten, and the guardian has not been told. */
  untoldLoss: z.boolean().default(false),
  /** Rises whenever the phone may hold a file that it should no longer have. */
  erasures: z.int().default(0),
});
export type FamilyState = z.infer<typeof familySchema>;

export const NO_FAMILY: FamilyState = {
  known: false,
  guardian: null,
  children: [],
  feeds: {},
  entries: {},
  requests: [],
  bankContact: null,
  gone: [],
  untoldLoss: false,
  erasures: 0,
};

/** Never replaces a newer revision with an older one, so the order of arrival doesn't matter. */
function merged<Thing extends { id: string; revision: number }>(
  held: Thing[],
  arrived: Thing[],
  order?: (one: Thing, other: Thing) => number,
): Thing[] {
  const byId = new Map(held.map((thing) => [thing.id, thing]));
  const isNewer = ({ id, revision }: Thing): boolean => revision > (byId.get(id)?.revision ?? -1);
  if (!arrived.some(isNewer)) return held;
  for (const thing of arrived) if (isNewer(thing)) byId.set(thing.id, thing);
  const things = [...byId.values()];
  return order ? things.sort(order) : things;
}

export interface Arrival {
  guardian?: Guardian;
  children?: Child[];
  /** All of one child. */
  entries?: Entry[];
  requests?: MoneyRequest[];
}

/** `held` is not the draft, since reading through that would wrap every held entry in a proxy. */
export function absorb(
  state: FamilyState,
  { guardian, ...arrived }: Arrival,
  held: FamilyState = original(state) ?? state,
): void {
  const isKept = ({ childId }: Entry | MoneyRequest): boolean => !held.gone.includes(childId);
  const [entries, requests] = [arrived.entries?.filter(isKept) ?? [], arrived.requests?.filter(isKept) ?? []];
  const earlier = (child: Child): Child | undefined => held.children.find(({ id }) => id === child.id);
  // An account that was erased unseen waits for a catch-up to forget what it was.
  const children = (arrived.children ?? []).filter(
    (child) => !held.gone.includes(child.id) && (earlier(child) ?? child).erasedAt === child.erasedAt,
  );
  if (children.some((child) => (child.mediaErasedAt ?? '') > (earlier(child)?.mediaErasedAt ?? '')))
    state.erasures += 1;

  if (guardian && guardian.revision > (held.guardian?.revision ?? -1)) state.guardian = guardian;
  state.children = merged(held.children, children, (one, other) =>
    one.createdAt && other.createdAt ? Date.parse(one.createdAt) - Date.parse(other.createdAt) : 0,
  );
  state.requests = merged(
    held.requests,
    requests,
    (one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt),
  );
  const childId = entries[0]?.childId;
  if (childId)
    state.entries[childId] = merged(
      held.entries[childId] ?? [],
      entries,
      (one, other) => other.sequence - one.sequence,
    );
}
