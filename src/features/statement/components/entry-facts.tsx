import type { Child, Entry } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Facts } from '@/components/facts';
import { Section } from '@/components/section';
import { signerOf } from '@/features/children/nickname-of';
import { RequestCard } from '@/features/requests/components/request-card';
import { selectRequest } from '@/features/requests/request.selectors';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { balanceAfter } from '../describe-entry';
import { purchaseFacts } from '../purchase-facts';

/** An entry's particulars, and the request that it answered. */
export function EntryFacts({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const t = useTexts();
  const { statement, transfers, format } = t;
  const { earlyReader } = useAppStatus();
  const isGuardian = usePhoneState(selectIsGuardian);
  const { transfer } = entry;
  const request = usePhoneState((state) => selectRequest(state, transfer?.requestId));
  const { plain, fine } = purchaseFacts(entry, t);
  const labels = statement.detail;

  return (
    <>
      <Facts
        facts={[
          [labels.account, isGuardian && child.firstName],
          [t.guardians.disputedBy, signerOf(child, t, entry.purchase?.dispute?.guardianId)],
          [t.guardians.sentBy, entry.kind === 'transfer_in' && signerOf(child, t, transfer?.guardianId)],
          [transfers.when, format.dateAndTime(entry.occurredAt)],
          [transfers.note, isGuardian && transfer?.note],
          ...plain,
          ...(earlyReader ? [] : fine),
          [t.purchases.reference, isGuardian && entry.purchase?.reference],
          [labels.balanceAfter, balanceAfter(entry, child, t)],
        ]}
      />
      {request && (
        <Section title={labels.request}>
          <RequestCard request={request} />
        </Section>
      )}
    </>
  );
}
