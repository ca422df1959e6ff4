import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { useTexts } from '@/i18n/use-texts';
import { useExpectsOthers } from '@/store/use-household';

import { useLeaveSeat } from '../use-leave-seat';

/** Draws nothing on one person's device. */
export function SwitchPersonButton(): ReactNode {
  const t = useTexts();
  const leaveSeat = useLeaveSeat();
  return (
    useExpectsOthers() && (
      <IconButton
        icon="people"
        ink="accent"
        fill="card"
        label={t.people.switchPerson}
        onPress={() => leaveSeat()}
      />
    )
  );
}
