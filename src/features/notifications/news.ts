import { roomInGoal, type Changes, type Child, type Entry } from '@pataca/domain';
import type { Href } from 'expo-router';

import type { ToastSpec } from '@/components/toasts';
import type { PushTopic } from '@/device/push.adapter';
import { nicknameOf } from '@/features/children/nickname-of';
import { headlineOf, KIND_LOOKS } from '@/features/requests/request-kinds';
import { selectRequests } from '@/features/requests/request.selectors';
import { isFreshDecline } from '@/features/rescue/till-news';
import { describeEntry } from '@/features/statement/describe-entry';
import { isMainEntry } from '@/features/statement/purchase-steps';
import type { Texts } from '@/i18n/use-texts';
import { selectChild, selectEntries } from '@/store/family.selectors';
import type { PhoneState } from '@/store/root-reducer';
import { selectIsGuardian } from '@/store/session.slice';

export type News = Omit<ToastSpec, 'onPress'> & { href: Href };

function cardHeadline(entry: Entry, { firstName, balanceCents }: Child, t: Texts): string {
  const { news, belowZero } = t.purchases;
  if (entry.kind === 'card_decline')
    return (entry.purchase?.cardLost ? news.lostCard : t.notifications.wasDeclined)(firstName);
  if (balanceCents < 0) return belowZero.title(firstName);
  return (isMainEntry(entry) ? t.notifications.spent : news.chargedLater)(
    firstName,
    t.format.money(-entry.amountCents),
  );
}

function forGuardian(
  { child, entries, requests }: Changes,
  ownId: string | undefined,
  t: Texts,
): News | null {
  const { firstName } = child;
  const asked = requests.find(({ status }) => status === 'pending');
  if (asked)
    return {
      icon: KIND_LOOKS[asked.kind].icon,
      title: headlineOf(asked, firstName, t),
      detail: asked.reason,
      href: `/request/${asked.id}`,
    };

  for (const { id, status, decidedBy, reason } of requests)
    if ((status === 'approved' || status === 'declined') && decidedBy && decidedBy !== ownId) {
      const title = t.guardians.news[status](nicknameOf(child, t, decidedBy), firstName);
      return { icon: 'people', title, detail: reason, href: `/request/${id}` };
    }

  const entry = entries.find(({ kind }) => kind === 'card_purchase' || kind === 'card_decline');
  if (!entry) return null;
  const detail = describeEntry(entry, t, child).title;
  return { icon: 'card', title: cardHeadline(entry, child, t), detail, href: `/entry/${entry.id}` };
}

function forChild({ child, entries, requests }: Changes, t: Texts): News | null {
  const entry = entries.find(({ kind }) => kind === 'transfer_in');
  if (entry) {
    const { emblem, title } = describeEntry(entry, t, child);
    return {
      icon: emblem.icon,
      title: t.notifications.moneyArrived(t.format.money(entry.amountCents)),
      detail: entry.transfer?.note ? `${title}: ${entry.transfer.note}` : title,
      href: entry.transfer?.requestId ? `/request/${entry.transfer.requestId}` : `/entry/${entry.id}`,
    };
  }

  const refused = entries.find(({ kind, purchase }) => kind === 'card_decline' && !purchase?.cardLost);
  // A fresh one comes up by itself.
  if (refused && !isFreshDecline(refused, new Date()))
    return {
      icon: 'no',
      title: t.statement.notThisTime,
      detail: t.statement.moneyIsSafe,
      href: `/entry/${refused.id}`,
    };

  const blocked = requests.find(({ kind, status }) => kind === 'lost_card' && status === 'approved');
  if (blocked)
    return { icon: 'lock', title: t.requestKinds.lost_card.approved, href: `/request/${blocked.id}` };

  const granted = requests.find(
    ({ kind, status }) => (kind === 'goal' || kind === 'withdraw') && status === 'approved',
  );
  if (granted)
    return {
      icon: 'piggy',
      title: t.requests.stories.approved.title,
      detail: t.requestKinds[granted.kind].approved,
      href: `/request/${granted.id}`,
    };

  const declined = requests.find(({ status }) => status === 'declined');
  return declined
    ? {
        icon: 'no',
        title: t.notifications.requestDeclined,
        detail: declined.guardianReply,
        href: `/request/${declined.id}`,
      }
    : null;
}

function goalReached({ child }: Changes, before: PhoneState, t: Texts): News | null {
  const held = selectChild(before, child.id);
  if (!held || held.revision >= child.revision) return null;
  const unreached = held.goals.filter((goal) => roomInGoal(goal) > 0).map(({ id }) => id);
  const goal = child.goals.find((each) => roomInGoal(each) === 0 && unreached.includes(each.id));
  const title = selectIsGuardian(before) ? t.goals.reachedBy(child.firstName) : t.goals.reached;
  return goal ? { icon: 'piggy', title, detail: goal.name, href: `/goal/${goal.id}` } : null;
}

/** Only a charge that cannot be declined reaches saved money, once all the rest is spent. */
function savingsDrawnOn({ child, entries }: Changes, before: PhoneState, t: Texts): News | null {
  const drawnCents = (selectChild(before, child.id)?.savedCents ?? 0) - child.savedCents;
  const charge = entries.find(({ cause, amountCents }) => cause && -amountCents >= drawnCents);
  if (!charge || drawnCents <= 0 || child.availableCents > 0) return null;
  return {
    icon: 'piggy',
    title: t.purchases.news.drewOnSavings(child.firstName, t.format.money(drawnCents)),
    detail: describeEntry(charge, t, child).title,
    href: `/entry/${charge.id}`,
  };
}

/** The newest thing in these changes that this phone's owner didn't do and hasn't seen. */
export function newsIn(changes: Changes, before: PhoneState, t: Texts): News | null {
  const newestSeen = selectEntries(before, changes.childId)[0]?.sequence ?? 0;
  const seenRequests = selectRequests(before);
  const unseen = {
    ...changes,
    entries: changes.entries.filter(({ sequence }) => sequence > newestSeen).reverse(),
    requests: changes.requests
      // Erasing their media sends old requests again, which the phone may no longer hold.
      .filter(
        ({ id, justification }) => !justification?.erased || seenRequests.some((seen) => seen.id === id),
      )
      .filter(({ id, status }) => !seenRequests.some((seen) => seen.id === id && seen.status === status))
      .reverse(),
  };
  const drawnOn = savingsDrawnOn(unseen, before, t);
  if (drawnOn) return drawnOn;
  const reached = goalReached(changes, before, t);
  return selectIsGuardian(before)
    ? (forGuardian(unseen, before.family.guardian?.id, t) ?? reached)
    : (reached ?? forChild(unseen, t));
}

export function screenAbout(topic: PushTopic): Href {
  if (topic.about === 'entry') return `/entry/${topic.entryId}`;
  return topic.requestId ? `/request/${topic.requestId}` : '/requests';
}
