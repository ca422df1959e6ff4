import type { Child, Entry } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Cash } from '@/components/cash';
import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Pill } from '@/components/pill';
import { Spotlight } from '@/components/spotlight';
import { ExplanationSection } from '@/features/explanations/components/explanation-section';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { describeDecline, obstaclePicture } from '../describe-decline';
import { balanceAfter } from '../describe-entry';
import { isMainEntry, showsExplanation, stepOf } from '../purchase-steps';
import { tellEntry } from '../tell-entry';
import { useEntryWords } from '../use-entry-words';

import { DeclineRemedy } from './decline-remedy';
import { disputeStage, DisputeState } from './dispute-state';
import { EntryFacts } from './entry-facts';
import { PurchaseStory } from './purchase-story';

export function ChildEntryScreen({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const t = useTexts();
  const now = useNow();
  const { statement, spoken, format } = t;
  const { emblem, title, detail, amount, explained } = useEntryWords(entry);
  const { purchase, transfer } = entry;
  const why = purchase && describeDecline(purchase, child, t)?.forChild;
  const story = [tellEntry(entry, title, t, now), why, why && statement.moneyIsSafe];
  const says = [
    ...story,
    transfer?.note && spoken.message(transfer.note),
    !why && spoken.leftWith(balanceAfter(entry, child, t)),
    !why &&
      purchase?.entryId &&
      purchase.chargedCents !== -entry.amountCents &&
      t.purchases.costInTheEnd(format.money(purchase.chargedCents)),
    purchase?.dispute && t.disputes.forChild[disputeStage(purchase.dispute)],
    !why &&
      showsExplanation(entry) &&
      (explained && detail ? spoken.youSaid(detail) : !purchase?.dispute && spoken.toExplain),
  ];

  return (
    <Page title={format.day(entry.occurredAt, now)} exit="back" says={says}>
      {purchase?.declineReason && why ? (
        <>
          <Spotlight
            {...obstaclePicture(purchase.declineReason, purchase, child)}
            sign="no"
            title={purchase.cardLost ? t.purchases.lostCard.title : statement.notThisTime}
            detail={why}
            says={story}
          >
            <AppText kind="heading" centred>
              {statement.moneyIsSafe}
            </AppText>
          </Spotlight>
          <Panel>
            <ListItem
              title={title}
              detail={detail ?? undefined}
              trailing={<Amount size="card">{amount.children}</Amount>}
            />
          </Panel>
          <DeclineRemedy entry={entry} child={child} />
        </>
      ) : (
        <Spotlight {...emblem} title={title} says={story}>
          <Amount size="hero" {...amount} />
          <Cash centred cents={Math.abs(entry.amountCents)} />
          {(entry.kind === 'reversal' || !isMainEntry(entry)) && (
            <Pill ink="accent" label={t.purchases.steps[stepOf(entry)]} />
          )}
        </Spotlight>
      )}
      {transfer?.note && <Notice icon="message" text={transfer.note} />}
      {purchase?.dispute && <DisputeState dispute={purchase.dispute} />}
      {showsExplanation(entry) && <ExplanationSection entry={entry} childName={child.firstName} />}
      <PurchaseStory entry={entry} />
      <EntryFacts entry={entry} child={child} />
    </Page>
  );
}
