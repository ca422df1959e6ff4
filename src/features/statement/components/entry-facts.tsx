import { HOME_COUNTRY, type Child, type Entry } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Facts } from '@/components/facts';
import { Section } from '@/components/section';
import { RequestCard } from '@/features/requests/components/request-card';
import { selectRequests } from '@/features/requests/request.service';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

/** An entry's particulars, and the request that it answered. */
export function EntryFacts({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const { statement, restrictions, transfers, format } = useTexts();
  const isGuardian = usePhoneState(selectIsGuardian);
  const { purchase, transfer } = entry;
  const request = usePhoneState(selectRequests).find(({ id }) => id === transfer?.requestId);
  const reversed = purchase && purchase.reversedCents > 0 && purchase;
  const labels = statement.detail;

  return (
    <>
      <Facts
        facts={[
          [labels.account, isGuardian && child.firstName],
          [transfers.when, format.dateAndTime(entry.occurredAt)],
          [transfers.note, isGuardian && transfer?.note],
          [labels.category, purchase && restrictions.categories[purchase.category].name],
          [labels.country, purchase && purchase.country !== HOME_COUNTRY && format.country(purchase.country)],
          [
            labels.originalAmount,
            purchase?.originalCurrency &&
              purchase.originalAmount !== null &&
              format.foreignMoney(purchase.originalAmount, purchase.originalCurrency),
          ],
          [labels.purchaseAmount, reversed && format.money(reversed.amountCents)],
          [labels.reversed, reversed && format.money(reversed.reversedCents)],
          [labels.balanceAfter, format.money(entry.balanceAfterCents)],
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
