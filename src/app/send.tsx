import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SendMoneyScreen } from '@/features/transfers/components/send-money-screen';
import { useSuggestedCents } from '@/hooks/use-suggested-cents';

export default function Send(): ReactNode {
  const { childId, direction } = useLocalSearchParams<{
    childId?: string;
    direction?: string;
  }>();
  const initialCents = useSuggestedCents();
  return (
    <SendMoneyScreen
      childId={childId}
      direction={direction === 'to_guardian' ? direction : 'to_child'}
      initialCents={initialCents}
    />
  );
}
