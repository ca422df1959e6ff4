import { shopKey, type Entry } from '@pataca/domain';
import { subDays } from 'date-fns/subDays';

import { explanationKey, explanationOf } from '@/features/explanations/explanation.selectors';
import { gistOf } from '@/features/explanations/gist';
import { selectShownRequests } from '@/features/requests/shown-request';
import { describeEntry } from '@/features/statement/describe-entry';
import { isMainEntry } from '@/features/statement/purchase-steps';
import { isRetriable, retryOutlook } from '@/features/statement/retry-outlook';
import { selectEntries, selectOpenChildren } from '@/store/family.selectors';
import { selectIsSeen } from '@/store/seen.slice';

import type { Need, NeedSource } from './need';

const NEWS_DAYS = 7;
const oldestNews = (now: Date): string => subDays(now, NEWS_DAYS).toISOString();

/** A till tries a card several times, and the newest try stands for them all. */
function newestAtEachShop(declines: Entry[]): Entry[] {
  const shops = declines.map(({ purchase }) => purchase && `${purchase.cardLost} ${shopKey(purchase)}`);
  return declines.filter((_decline, place) => shops.indexOf(shops[place] ?? null) === place);
}

export const declineNeeds: NeedSource = (state, t, now) =>
  selectOpenChildren(state).flatMap((child) => {
    const [entries, since] = [selectEntries(state, child.id), oldestNews(now)];
    function isHandled(entry: Entry): boolean {
      if (!isRetriable(entry)) return false;
      const { request, paid, pass } = retryOutlook(
        entry,
        { child, entries, requests: selectShownRequests(state) },
        now,
      );
      return Boolean(paid ?? pass) || (request !== undefined && request.standing !== 'cancelled');
    }
    return newestAtEachShop(
      entries.filter(({ kind, occurredAt }) => kind === 'card_decline' && occurredAt > since),
    )
      .filter((entry) => !selectIsSeen(state, entry.id) && !isHandled(entry))
      .map((entry): Need => {
        const { title: shop, detail: why } = describeEntry(entry, t, child);
        return {
          key: entry.id,
          about: child,
          title: (entry.purchase?.cardLost ? t.purchases.news.lostCard : t.needs.declined)(child.firstName),
          detail: `${shop} · ${why}`,
          amountCents: entry.purchase?.amountCents,
          href: `/entry/${entry.id}`,
          isNews: true,
          topic: entry.purchase?.cardLost ? undefined : 'declined',
          shop,
        };
      });
  });

export const explanationNeeds: NeedSource = (state, t, now) =>
  selectOpenChildren(state).flatMap((child) => {
    const since = oldestNews(now);
    return selectEntries(state, child.id).flatMap((entry) => {
      const key =
        entry.justification &&
        entry.justification.updatedAt > since &&
        isMainEntry(entry) &&
        explanationKey(entry);
      const said = key && explanationOf(entry, []).said;
      if (!said) return [];
      const shop = describeEntry(entry, t, child).title;
      return {
        key,
        about: child,
        title: t.needs.explained(child.firstName),
        detail: `${shop} · ${said.text ? `“${said.text}”` : gistOf(said, t)}`,
        sign: said.audio ? 'play' : said.photo ? 'camera' : undefined,
        href: `/entry/${entry.id}`,
        isNews: true,
        topic: 'explained',
        shop,
      };
    });
  });
