import type { Child } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MissingScreen } from '@/components/missing-screen';
import { usePhone } from '@/device/use-phone';
import { selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { AllowanceForm } from './allowance-form';

/** The guardian's own allowance that the route names, or without one a new one. */
export function AllowanceScreen({ child }: { child: Child }): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [newId] = useState(usePhone().crypto.newId);
  const ownId = usePhoneState(selectGuardianId);
  const current = child.allowances.find((allowance) => allowance.id === id && allowance.guardianId === ownId);
  // An ended allowance leaves the child before the reply that closes this screen comes.
  const [opened] = useState(current);
  const stored = current ?? opened;
  if (id && !stored) return <MissingScreen />;
  return <AllowanceForm key={id} child={child} id={id ?? newId} stored={stored} />;
}
