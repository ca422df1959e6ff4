import { selectOpenChildren } from '@/store/family.selectors';
import { selectIsSeen } from '@/store/seen.slice';

import { consentNeeds, signInNeeds } from './account-needs';
import { allowanceNeeds } from './allowance-needs';
import type { NeedSource } from './need';
import { requestNeeds } from './request-needs';
import { declineNeeds, explanationNeeds } from './statement-needs';
import { taskNeeds } from './task-needs';

const cardNeeds: NeedSource = (state, t) =>
  selectOpenChildren(state)
    .filter(({ card }) => card?.state === 'issued')
    .map((child) => ({
      key: `activate ${child.id}`,
      about: child,
      title: t.needs.cardReady(child.firstName),
      detail: t.needs.cardReadyDetail,
      href: `/child/${child.id}/card`,
    }));

/** In the order that Home shows them. */
const SOURCES: NeedSource[] = [
  signInNeeds,
  allowanceNeeds,
  requestNeeds,
  taskNeeds,
  cardNeeds,
  consentNeeds,
  declineNeeds,
  explanationNeeds,
];

export const selectNeeds: NeedSource = (state, t, now) =>
  SOURCES.flatMap((source) => source(state, t, now)).filter(
    ({ key, isNews }) => !(isNews && selectIsSeen(state, key)),
  );
