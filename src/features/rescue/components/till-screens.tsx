import type { Child, Entry, MoneyRequest } from '@pataca/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { Page } from '@/components/page';
import { MyRequestPage } from '@/features/requests/components/my-request-page';
import { RequestCard } from '@/features/requests/components/request-card';
import { isOpen, type ShownRequest } from '@/features/requests/shown-request';
import { isRetriable } from '@/features/statement/retry-outlook';
import { useEntry } from '@/features/statement/use-entry';
import { useTexts } from '@/i18n/use-texts';
import { selectEntry } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { ChildTillScreen } from './child-till-screen';
import { RescueScreen } from './rescue-screen';

/** A decline, for either role. */
export function TillScreen({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const Screen = usePhoneState(selectIsGuardian) ? RescueScreen : ChildTillScreen;
  return isRetriable(entry) ? (
    <Screen decline={entry} child={child} />
  ) : (
    <Redirect href={`/entry/${entry.id}`} />
  );
}

export function PurchaseAnswerScreen({ request }: { request: MoneyRequest }): ReactNode {
  const t = useTexts();
  const { entry, child, problem, retry } = useEntry(request.entryId ?? '');
  if (child && isRetriable(entry)) return <RescueScreen decline={entry} child={child} request={request} />;
  return (
    <Page title={t.requests.one} exit="close">
      {child ? (
        // It was declined by a rule that only a newer app can show.
        <RequestCard request={{ ...request, kind: 'unknown' }} />
      ) : (
        <Awaiting heights={[180, 120]} problem={problem} onRetry={retry} />
      )}
    </Page>
  );
}

/** While a request can still end in a purchase, the child follows it on the till screen. */
export function PurchaseRequestPage({ request, child }: { request: ShownRequest; child: Child }): ReactNode {
  const entry = usePhoneState((state) => selectEntry(state, request.entryId ?? ''));
  const [underWay] = useState(
    isOpen(request) || child.passes.some(({ entryId }) => entryId === request.entryId),
  );
  return underWay && isRetriable(entry) ? (
    <Redirect href={`/till/${entry.id}`} />
  ) : (
    <MyRequestPage request={request} child={child} />
  );
}
