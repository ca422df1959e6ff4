import { amountField } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SendMoneyScreen } from '@/features/transfers/components/send-money-screen';

export default function Send(): ReactNode {
  const { childId, direction, cents } = useLocalSearchParams<{
    childId?: string;
    direction?: string;
    cents?: string;
  }>();
  return (
    <SendMoneyScreen
      childId={childId}
      direction={direction === 'to_guardian' ? direction : 'to_child'}
      initialCents={amountField.safeParse(Number(cents)).data ?? 0}
    />
  );
}
