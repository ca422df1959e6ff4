import type { ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { catchUp } from '../catch-up';

export function AwaitingSync({ heights }: { heights?: number[] }): ReactNode {
  const dispatch = usePhoneDispatch();
  const stall = usePhoneState(({ connection }) => (connection.reachable ? connection.stall : 'no_answer'));
  return (
    <Awaiting
      heights={heights}
      problem={stall === 'slow' ? null : stall}
      onRetry={() => void dispatch(catchUp())}
    />
  );
}
