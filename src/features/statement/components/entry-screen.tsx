import { canBeExplained, HOME_COUNTRY, isAdultOnly, type Child, type Entry } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { Facts } from '@/components/facts';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Pill } from '@/components/pill';
import { Section } from '@/components/section';
import { Spotlight } from '@/components/spotlight';
import { ExplanationSection } from '@/features/explanations/components/explanation-section';
import { RequestCard } from '@/features/requests/components/request-card';
import { selectRequests } from '@/features/requests/request.service';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { useEntryWords } from '../use-entry-words';

import { DeclineRemedy } from './decline-remedy';

export function EntryScreen({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const { statement, restrictions, transfers, format } = useTexts();
  const isGuardian = usePhoneState(selectIsGuardian);
  const { emblem, title, status, statusInk, amount } = useEntryWords(entry);
  const { purchase, transfer } = entry;
  const request = usePhoneState(selectRequests).find(({ id }) => id === transfer?.requestId);
  const declineWords = isGuardian ? statement.declineForGuardian : statement.declineForChild;
  const reversed = purchase && purchase.reversedCents > 0 && purchase;
  const labels = statement.detail;

  return (
    <Page title={labels.title} exit="back">
      <Spotlight {...emblem} title={title}>
        <Amount size="hero" {...amount} />
        <Pill
          ink={statusInk ?? 'accent'}
          label={entry.kind === 'reversal' ? statement.kinds.reversal : status}
        />
      </Spotlight>
      {purchase?.declineReason && (
        <>
          <Notice
            ink="waiting"
            title={statement.declineReasons[purchase.declineReason]}
            text={isAdultOnly(purchase.mcc) ? statement.adultOnly : declineWords[purchase.declineReason]}
          />
          <DeclineRemedy purchase={purchase} child={child} />
        </>
      )}
      <Facts
        facts={[
          [labels.account, isGuardian && child.firstName],
          [transfers.when, format.dateAndTime(entry.occurredAt)],
          [transfers.note, transfer?.note],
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
      {canBeExplained(entry.kind) && <ExplanationSection entry={entry} childName={child.firstName} />}
    </Page>
  );
}
