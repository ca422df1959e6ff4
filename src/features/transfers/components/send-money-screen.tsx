import type { TransferDirection } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { MissingScreen } from '@/components/missing-screen';
import { Page } from '@/components/page';
import { NoChildren } from '@/features/children/components/no-children';
import { isHeldBy } from '@/features/children/holder';
import { useTexts } from '@/i18n/use-texts';
import {
  selectChild,
  selectGuardianId,
  selectOpenChildren,
  selectUsualChild,
} from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectTrackedTransfers } from '@/store/transfers.slice';

import { TransferForm } from './transfer-form';

interface Props {
  childId?: string;
  direction: TransferDirection;
  initialCents: number;
}

export function SendMoneyScreen({ childId, direction, initialCents }: Props): ReactNode {
  const t = useTexts();
  const ownId = usePhoneState(selectGuardianId);
  const options = usePhoneState(selectOpenChildren).filter(
    (child) => direction === 'to_child' || isHeldBy(child, ownId),
  );
  const [unfinished] = usePhoneState(selectTrackedTransfers);
  const [chosenId, setChosenId] = useState(childId ?? unfinished?.order.childId);
  const chosen = usePhoneState((state) => selectChild(state, chosenId) ?? selectUsualChild(state));
  // Once shown, the recipient changes only by the guardian's own tap.
  if (usePhoneState(({ family }) => family.gone.includes(chosenId ?? ''))) return <MissingScreen />;
  if (chosen && chosen.id !== chosenId) setChosenId(chosen.id);

  if (!chosen)
    return (
      <Page title={t.transfers.title[direction]} exit="close">
        <NoChildren />
      </Page>
    );
  return (
    <TransferForm
      direction={direction}
      initialCents={initialCents}
      options={options}
      chosen={chosen}
      onChoose={setChosenId}
    />
  );
}
