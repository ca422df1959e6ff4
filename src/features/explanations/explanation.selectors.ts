import { awaitsExplanation, type Child, type Entry } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import { attachmentsOf, type Attachments } from '@/features/outbox/attachment';
import { selectEntries } from '@/store/family.selectors';
import { selectQueue, type QueuedItem } from '@/store/outbox.slice';
import type { PhoneState } from '@/store/root-reducer';

export interface ShownExplanation extends Attachments {
  text: string | null;
  queued?: QueuedItem;
}

/** One that waits in the queue is newer than the server's. */
export function explanationOf(entry: Entry, queue: QueuedItem[]): ShownExplanation | null {
  for (const queued of [...queue].reverse()) {
    const { message, audio, photo } = queued;
    if (message.kind === 'explanation' && message.entryId === entry.id)
      return { text: message.text, audio, photo, queued };
  }
  return entry.justification && { text: entry.justification.text, ...attachmentsOf(entry.justification) };
}

export const selectEntriesBeingExplained = createSelector(selectQueue, (queue) =>
  queue.flatMap(({ message, refusal }) =>
    message.kind === 'explanation' && !refusal ? message.entryId : [],
  ),
);

/** The server's count, less what the child has explained and the phone has yet to send. */
export function selectUnexplainedCount(state: PhoneState, child: Child | undefined): number {
  if (!child) return 0;
  const queued = selectEntriesBeingExplained(state);
  return (
    child.unexplainedCount -
    selectEntries(state, child.id).filter((entry) => queued.includes(entry.id) && awaitsExplanation(entry))
      .length
  );
}
