import type { Child, MoneyRequest } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';

import { isFinalRefusal } from '@/api/problem';
import { Awaiting } from '@/components/awaiting';
import { MissingScreen } from '@/components/missing-screen';
import { Page } from '@/components/page';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';
import { selectFeedStarts, selectOwnAccount } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { KIND_LOOKS } from '../request-kinds';
import { loadRequest } from '../request.service';
import { selectShownRequest, type ShownRequest } from '../shown-request';

import { MyRequestPage } from './my-request-page';
import { RequestCard } from './request-card';

/** What a kind of request brings to the screens. */
export interface KindScreens {
  /** Where a guardian approves it. */
  Answer: ComponentType<{ request: MoneyRequest }>;
  /** Takes the place of the child's usual page. */
  ChildsPage?: ComponentType<{ request: ShownRequest; child: Child }>;
}

/** The request that the route names, for either role. A link may point past what the phone holds. */
export function RequestScreen({
  screens,
}: {
  screens: Record<MoneyRequest['kind'], KindScreens>;
}): ReactNode {
  const words = useTexts().requests;
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const { problem, retry } = useFetched(loadRequest(requestId), requestId, usePhoneState(selectFeedStarts));
  const isGuardian = usePhoneState(selectIsGuardian);
  const child = usePhoneState(selectOwnAccount);
  const held = usePhoneState((state) => selectShownRequest(state, requestId));
  const [last, setLast] = useState(held);
  if (held && held !== last) setLast(held);
  // One that leaves the queue without reaching the server was withdrawn, and its files are gone.
  const withdrawn = last?.id === requestId && !last.onServer;
  const request =
    held ?? (withdrawn ? ({ ...last, standing: 'cancelled', audio: null, photo: null } as const) : null);

  const { Answer, ChildsPage = MyRequestPage } = screens[request?.kind ?? 'unknown'];
  if (!isGuardian && request && child) return <ChildsPage key={request.id} request={request} child={child} />;
  if (isGuardian && request?.onServer && KIND_LOOKS[request.kind].urgent)
    return <Answer key={request.id} request={request.onServer} />;
  if (!request && problem && isFinalRefusal(problem)) return <MissingScreen />;
  return (
    <Page title={words.one} exit="back">
      {isGuardian && request?.onServer ? (
        <RequestCard request={request.onServer} />
      ) : (
        <Awaiting heights={[200]} problem={problem} onRetry={retry} />
      )}
    </Page>
  );
}
