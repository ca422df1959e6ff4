import type { MoneyRequest, RequestKind } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import { attachmentsOf } from '@/features/outbox/attachment';
import type { Texts } from '@/i18n/use-texts';
import type { Attachments } from '@/store/drafts.slice';
import { selectQueue, type QueuedItem } from '@/store/outbox.slice';
import type { PhoneState } from '@/store/root-reducer';

import { selectRequests } from './request.selectors';

export type Standing = keyof Texts['requests']['stories'];

/** A request as the child knows it: the server's, the queue's, or the server's with a cancellation on its way. */
export interface ShownRequest
  extends
    Attachments,
    Pick<MoneyRequest, 'id' | 'childId' | 'kind' | 'amountCents' | 'reason' | 'picture' | 'createdAt'>,
    Partial<Pick<MoneyRequest, 'entryId' | 'cardId' | 'goalId' | 'taskId' | 'doneOn'>> {
  standing: Standing;
  onServer: MoneyRequest | null;
}

function shownFromQueue({
  id,
  childId,
  createdAt,
  message,
  audio,
  photo,
  cancelled,
  refusal,
}: QueuedItem): ShownRequest[] {
  // A saving shows in its goal, unless it was refused.
  if (message.kind !== 'request' || (message.about?.kind === 'save' && !refusal)) return [];
  const standing = cancelled ? 'cancelling' : refusal ? 'unsent' : 'queued';
  return [
    {
      ...message,
      kind: 'money',
      ...message.about,
      id,
      childId,
      createdAt,
      audio,
      photo,
      standing,
      onServer: null,
    },
  ];
}

function shownFromServer(request: MoneyRequest, queue: QueuedItem[]): ShownRequest {
  const cancelling =
    request.status === 'pending' && queue.some(({ id, cancelled }) => id === request.id && cancelled);
  return {
    ...request,
    ...attachmentsOf(request.justification),
    standing: cancelling ? 'cancelling' : request.status,
    onServer: request,
  };
}

export const isOpen = ({ onServer }: ShownRequest): boolean => !onServer?.decidedAt;
const lastChange = ({ onServer, createdAt }: ShownRequest): number =>
  Date.parse(onServer?.decidedAt ?? createdAt);

/** Those still open come first, and then the latest answers. */
export const selectShownRequests = createSelector([selectQueue, selectRequests], (queue, requests) =>
  [
    ...queue.filter((item) => !requests.some(({ id }) => id === item.id)).flatMap(shownFromQueue),
    ...requests.map((request) => shownFromServer(request, queue)),
  ].sort((one, other) => Number(isOpen(other)) - Number(isOpen(one)) || lastChange(other) - lastChange(one)),
);

export const selectShownRequest = (state: PhoneState, id: string | undefined): ShownRequest | undefined =>
  selectShownRequests(state).find((request) => request.id === id);

export const isWaiting = ({ standing }: ShownRequest): boolean =>
  standing === 'pending' || standing === 'queued';

/** Toward that kind's limit. Queued requests count, and one being cancelled doesn't, since its cancellation goes first. */
export const selectWaitingCount = (state: PhoneState, kind: RequestKind = 'money'): number =>
  selectShownRequests(state).filter((request) => request.kind === kind && isWaiting(request)).length;
