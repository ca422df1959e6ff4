import type { MoneyRequest } from '@pataca/domain';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { LostCardAnswerScreen } from '@/features/lost-card/components/lost-card-answer-screen';
import { ApproveScreen } from '@/features/requests/components/approve-screen';
import { DeclineScreen } from '@/features/requests/components/decline-screen';
import type { KindScreens } from '@/features/requests/components/request-screen';
import { PurchaseAnswerScreen, PurchaseRequestPage } from '@/features/rescue/components/till-screens';
import { ClaimPage } from '@/features/tasks/components/claim-page';

/** Each kind's feature imports `requests`, so they meet here. */
export const REQUEST_SCREENS: Record<MoneyRequest['kind'], KindScreens> = {
  money: { Answer: ApproveScreen },
  purchase: { Answer: PurchaseAnswerScreen, ChildsPage: PurchaseRequestPage },
  lost_card: { Answer: LostCardAnswerScreen },
  goal: { Answer: DeclineScreen },
  save: { Answer: DeclineScreen },
  withdraw: { Answer: DeclineScreen },
  task: { Answer: ApproveScreen, ChildsPage: ClaimPage },
  unknown: { Answer: ({ request }) => <Redirect href={`/request/${request.id}`} /> },
};

export function AnswerScreen({ request }: { request: MoneyRequest }): ReactNode {
  const { Answer } = REQUEST_SCREENS[request.kind];
  return <Answer request={request} />;
}
