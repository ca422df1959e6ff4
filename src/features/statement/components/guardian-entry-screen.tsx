import type { Child, Entry } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Pill } from '@/components/pill';
import { Spotlight } from '@/components/spotlight';
import { RepeatTransfer } from '@/features/allowances/components/repeat-transfer';
import { ExplanationSection } from '@/features/explanations/components/explanation-section';
import { explanationKey } from '@/features/explanations/explanation.selectors';
import { EntryShop } from '@/features/shops/components/entry-shop';
import { CoverDebt } from '@/features/transfers/components/cover-debt';
import { ShareReceipt } from '@/features/transfers/components/share-receipt';
import { useSeen } from '@/hooks/use-seen';
import { useTexts } from '@/i18n/use-texts';

import { describeDecline } from '../describe-decline';
import { isMainEntry, showsExplanation, stepOf } from '../purchase-steps';
import { useEntryWords } from '../use-entry-words';

import { DeclineRemedy } from './decline-remedy';
import { DisputeState } from './dispute-state';
import { EntryFacts } from './entry-facts';
import { PurchaseStory } from './purchase-story';

export function GuardianEntryScreen({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const t = useTexts();
  const { emblem, title, status, statusInk, amount } = useEntryWords(entry);
  const { purchase } = entry;
  const decline = purchase && describeDecline(purchase, child, t);
  useSeen(decline ? entry.id : undefined);
  useSeen(explanationKey(entry));
  const nothingToExplain = entry.kind === 'card_decline' && !entry.justification;
  const canDispute = entry.kind === 'card_purchase' && purchase?.status === 'approved' && !purchase.dispute;

  return (
    <Page title={t.statement.detail.title} exit="back">
      <Spotlight {...emblem} title={title}>
        <Amount size="hero" {...amount} />
        {status !== '' && (
          <Pill
            ink={statusInk ?? 'accent'}
            label={
              entry.kind === 'reversal' || !isMainEntry(entry) ? t.purchases.steps[stepOf(entry)] : status
            }
          />
        )}
      </Spotlight>
      {decline && (
        <>
          <Notice ink="waiting" title={decline.reason} text={decline.forGuardian} />
          <DeclineRemedy entry={entry} child={child} />
        </>
      )}
      {purchase?.dispute && <DisputeState dispute={purchase.dispute} />}
      {entry.balanceAfterCents < 0 && !decline && <CoverDebt child={child} />}
      <PurchaseStory entry={entry} />
      {showsExplanation(entry) && !nothingToExplain && (
        <ExplanationSection entry={entry} childName={child.firstName} />
      )}
      <EntryFacts entry={entry} child={child} />
      <ShareReceipt transfer={entry.transfer} child={child} />
      <RepeatTransfer transfer={entry.transfer} child={child} />
      <EntryShop entry={entry} child={child} />
      {canDispute && (
        <Button
          look="danger"
          icon="alert"
          label={t.disputes.start}
          onPress={() => router.navigate(`/dispute/${entry.id}`)}
        />
      )}
    </Page>
  );
}
