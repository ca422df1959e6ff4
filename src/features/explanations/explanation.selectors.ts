import { awaitsExplanation, type Child, type Entry, type Justification } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import { attachmentsOf } from '@/features/outbox/attachment';
import type { Attachments } from '@/store/drafts.slice';
import { selectEntries } from '@/store/family.selectors';
import { selectQueue, type QueuedItem } from '@/store/outbox.slice';
import type { PhoneState } from '@/store/root-reducer';

type ExplanationStanding = 'none' | 'explained' | 'queued' | 'unsent' | 'removing';
export type Said = Pick<Justification, 'text' | 'picture'> & Attachments;

export interface ShownExplanation {
  /** `none` and `explained` are the server's word. The others are still in the queue. */
  standing: ExplanationStanding;
  said: Said | null;
  queuedId?: string;
}

/** What waits to be said or unsaid of an entry, oldest first. */
export const queuedFor = (entryId: string, queue: QueuedItem[]): QueuedItem[] =>
  queue.filter(({ message }) => 'entryId' in message && message.entryId === entryId);

export function explanationOf({ id, justification }: Entry, queue: QueuedItem[]): ShownExplanation {
  const onServer = justification && {
    text: justification.text,
    picture: justification.picture,
    ...attachmentsOf(justification),
  };
  const queued = queuedFor(id, queue).at(-1);
  if (!queued) return { standing: onServer ? 'explained' : 'none', said: onServer };

  const { message, audio, photo, accepted, refusal } = queued;
  const said =
    message.kind === 'explanation' ? { text: message.text, picture: message.picture, audio, photo } : null;
  if (accepted) return { standing: said ? 'explained' : 'none', said };
  if (!said) return { standing: 'removing', said: onServer, queuedId: queued.id };
  return { standing: refusal ? 'unsent' : 'queued', said, queuedId: queued.id };
}

/** An explanation is news again each time that the child changes it. A decline's key is its entry's id. */
export function explanationKey({ refId, justification }: Entry): string | undefined {
  return justification ? `${refId} ${justification.updatedAt}` : undefined;
}

/** The entries about which the child has done their part, though the phone's copy doesn't show it yet. */
export const selectEntriesBeingExplained = createSelector(selectQueue, (queue) =>
  queue.flatMap((item) => {
    const { message, refusal } = item;
    return message.kind === 'explanation' && !refusal && queuedFor(message.entryId, queue).at(-1) === item
      ? message.entryId
      : [];
  }),
);

/** The server's count, less what the child has explained since. */
export function selectUnexplainedCount(state: PhoneState, child: Child | undefined): number {
  if (!child) return 0;
  const queued = selectEntriesBeingExplained(state);
  const held = selectEntries(state, child.id).filter(awaitsExplanation);
  // The count can arrive before the entries that it counts.
  return Math.max(child.unexplainedCount, held.length) - held.filter(({ id }) => queued.includes(id)).length;
}
