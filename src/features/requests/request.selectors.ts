import type { MoneyRequest } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import { isUnseenAnswer } from '@/store/family.slice';
import type { PhoneState } from '@/store/root-reducer';

export const selectRequests = ({ family }: PhoneState): MoneyRequest[] => family.requests;
export const selectRequest = (state: PhoneState, id: string | null | undefined): MoneyRequest | undefined =>
  selectRequests(state).find((request) => request.id === id);

export const selectPendingRequests = createSelector(selectRequests, (requests) =>
  requests.filter(({ status }) => status === 'pending'),
);
export const selectAnsweredRequests = createSelector(selectRequests, (requests) =>
  requests.filter(({ status }) => status !== 'pending'),
);

export const selectUnseenAnswers = createSelector(
  [selectRequests, ({ family }: PhoneState) => family.feeds],
  (requests, feeds) => requests.filter((request) => isUnseenAnswer(request, feeds[request.childId])),
);
