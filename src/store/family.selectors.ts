import type { Child, Entry, Guardian } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import type { PhoneState } from './root-reducer';

const NO_ENTRIES: Entry[] = [];

/** Null on a child's phone. */
export const selectGuardian = (state: PhoneState): Guardian | null => state.family.guardian;

export const selectGuardianId = (state: PhoneState): string | undefined => state.family.guardian?.id;

export const selectChildren = (state: PhoneState): Child[] => state.family.children;
export const selectOpenChildren = createSelector(selectChildren, (children) =>
  children.filter(({ status }) => status === 'active'),
);
export const selectChild = (state: PhoneState, id: string | undefined): Child | undefined =>
  state.family.children.find((child) => child.id === id);

/** The open account that the guardian last chose, or else the first. */
export function selectUsualChild(state: PhoneState): Child | undefined {
  const open = selectOpenChildren(state);
  return open.find(({ id }) => id === state.session.chosenChildId) ?? open[0];
}

/** On a child's phone, which holds that child alone. */
export const selectOwnAccount = (state: PhoneState): Child | undefined => state.family.children[0];

export const selectEntries = (state: PhoneState, childId: string): Entry[] =>
  state.family.entries[childId] ?? NO_ENTRIES;

export const selectEntry = (state: PhoneState, id: string): Entry | undefined =>
  Object.values(state.family.entries)
    .flat()
    .find((entry) => entry.id === id);

export const selectPendingCount = (state: PhoneState): number =>
  state.family.children.reduce((count, child) => count + child.pendingRequestCount, 0);

/** True while the phone knows of a revision whose changes it has not applied. */
export const selectIsBehind = ({ family }: PhoneState): boolean =>
  family.children.some(({ id, revision }) => revision > (family.feeds[id]?.cursor ?? -1));

/** Changes when a feed starts afresh, so that a screen can fetch again the old thing that it shows. */
export const selectFeedStarts = ({ family }: PhoneState): number =>
  Object.values(family.feeds).reduce((sum, { startedAt }) => sum + startedAt, 0);
