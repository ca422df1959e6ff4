import { isHeldBy } from '@/features/children/holder';
import { giveConsent } from '@/features/privacy/privacy-commands';
import { selectLaterSignIns } from '@/features/session/sign-ins';
import { selectOpenChildren } from '@/store/family.selectors';

import type { NeedSource } from './need';

const SIGN_IN_EMBLEM = { icon: 'device', ink: 'waiting' } as const;

export const signInNeeds: NeedSource = (state, t, now) =>
  selectLaterSignIns(state).map(({ id, deviceLabel, createdAt }) => ({
    key: id,
    about: SIGN_IN_EMBLEM,
    title: t.myPhones.isNew,
    detail: `${deviceLabel ?? t.myPhones.unnamed} · ${t.format.dayAndTime(createdAt, now)}`,
    href: '/my-phones',
    isNews: true,
  }));

export const consentNeeds: NeedSource = (state, t) =>
  selectOpenChildren(state)
    // A cache from release 1 has no `createdAt`, and cannot tell whether consent was given since.
    .filter((child) => child.createdAt && !child.consentedAt && isHeldBy(child, state.family.guardian?.id))
    .map((child) => ({
      key: giveConsent(child.id).subject,
      about: child,
      title: t.privacy.consent.needed(child.firstName),
      detail: t.privacy.consent.neededDetail,
      href: `/child/${child.id}/data`,
      isNews: true,
    }));
