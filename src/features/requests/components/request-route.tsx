import type { MoneyRequest } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { MissingScreen } from '@/components/missing-screen';
import { usePhoneState } from '@/store/hooks';

import { selectRequest } from '../request.selectors';

/** Hands a screen the request that the route names. */
export function RequestRoute({
  screen: Screen,
}: {
  screen: ComponentType<{ request: MoneyRequest }>;
}): ReactNode {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const request = usePhoneState((state) => selectRequest(state, requestId));
  return request ? <Screen key={request.id} request={request} /> : <MissingScreen />;
}
