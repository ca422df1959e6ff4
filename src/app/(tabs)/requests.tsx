import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { GuardianRequestsScreen } from '@/features/requests/components/guardian-requests-screen';
import { ReviewButton } from '@/features/tasks/components/review-button';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

export default function Requests(): ReactNode {
  return usePhoneState(selectIsGuardian) ? (
    <GuardianRequestsScreen shortcut={<ReviewButton fewest={2} />} />
  ) : (
    <Redirect href="/my-requests" />
  );
}
