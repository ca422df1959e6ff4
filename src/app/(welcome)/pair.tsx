import { pairingCodeField } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PairScreen } from '@/features/pairing/components/pair-screen';

export default function PairRoute(): ReactNode {
  return <PairScreen handedCode={pairingCodeField.safeParse(useLocalSearchParams().code).data} />;
}
