import type { ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { selectReachable } from '@/store/connection.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { catchUp } from '../catch-up';

export function AwaitingSync({ heights }: { heights?: number[] }): ReactNode {
  const dispatch = usePhoneDispatch();
  const reachable = usePhoneState(selectReachable);
  return (
    <Awaiting
      heights={heights}
      problem={reachable ? null : 'no_answer'}
      onRetry={() => void dispatch(catchUp())}
    />
  );
}
