import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { isHeldBy } from '@/features/children/holder';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardianId, selectOpenChildren } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

interface Props {
  email: string;
  /** Guardians who are known not to be the invited person. */
  earlier: Child['guardians'];
}

/** An invitation is for one child, and most families want it for all of them. */
export function SiblingInvitations({ email, earlier }: Props): ReactNode {
  const words = useTexts().guardians;
  const now = useNow().toISOString();
  const ownId = usePhoneState(selectGuardianId);
  const lacksThem = ({ guardians, invitedUntil }: Child): boolean =>
    (invitedUntil ?? now) <= now && guardians.every(({ id }) => earlier.some((known) => known.id === id));

  return usePhoneState(selectOpenChildren)
    .filter((child) => isHeldBy(child, ownId) && lacksThem(child))
    .map(({ id, firstName }) => (
      <Button
        key={id}
        look="tonal"
        icon="people"
        label={words.inviteToo(firstName)}
        onPress={() => router.push({ pathname: '/child/[childId]/invite', params: { childId: id, email } })}
      />
    ));
}
