import type { MoneyRequest } from '@pataca/domain';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { UnsavedPage } from '@/features/goals/components/unsaved-page';
import { WishAnswerScreen } from '@/features/goals/components/wish-answer-screen';
import { WishPage } from '@/features/goals/components/wish-page';
import { WithdrawalAnswerScreen } from '@/features/goals/components/withdrawal-answer-screen';
import { LostCardAnswerScreen } from '@/features/lost-card/components/lost-card-answer-screen';
import { ApproveScreen } from '@/features/requests/components/approve-screen';
import type { KindScreens } from '@/features/requests/components/request-screen';
import { PurchaseAnswerScreen, PurchaseRequestPage } from '@/features/rescue/components/till-screens';
import { ClaimPage } from '@/features/tasks/components/claim-page';

const NoAnswer: KindScreens['Answer'] = ({ request }) => <Redirect href={`/request/${request.id}`} />;

/** Each kind's feature imports `requests`, so they meet here. */
export const REQUEST_SCREENS: Record<MoneyRequest['kind'], KindScreens> = {
  money: { Answer: ApproveScreen },
  purchase: { Answer: PurchaseAnswerScreen, ChildsPage: PurchaseRequestPage },
  lost_card: { Answer: LostCardAnswerScreen },
  goal: { Answer: WishAnswerScreen, ChildsPage: WishPage },
  save: { Answer: NoAnswer, ChildsPage: UnsavedPage },
  withdraw: { Answer: WithdrawalAnswerScreen },
  task: { Answer: ApproveScreen, ChildsPage: ClaimPage },
  unknown: { Answer: NoAnswer },
};

export function AnswerScreen({ request }: { request: MoneyRequest }): ReactNode {
  const { Answer } = REQUEST_SCREENS[request.kind];
  return <Answer request={request} />;
}
