import { canBeExplained, isAdultOnly, type Child, type Entry, type Purchase } from '@pataca/domain';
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
import type { Emblem } from '@/constants/icons';
import { ExplanationSection } from '@/features/explanations/components/explanation-section';
import { useNow } from '@/hooks/use-now';
import { useTexts, type Texts } from '@/i18n/use-texts';

import { tellEntry } from '../tell-entry';
import { useEntryWords } from '../use-entry-words';

import { DeclineRemedy } from './decline-remedy';
import { EntryFacts } from './entry-facts';

/** The picture shows what was in the way, which is the shop itself only when its kind is not allowed. */
const OBSTACLES: Partial<Record<NonNullable<Purchase['declineReason']>, Emblem>> = {
  blocked: { icon: 'lock', ink: 'waiting' },
  abroad: { icon: 'abroad', ink: 'blue' },
  funds: { icon: 'purse', ink: 'pink' },
};

function whyDeclined({ mcc, declineReason }: Purchase, { statement }: Texts): string | null {
  return declineReason && (isAdultOnly(mcc) ? statement.adultOnly : statement.declineForChild[declineReason]);
}

export function ChildEntryScreen({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const t = useTexts();
  const now = useNow();
  const { statement, spoken, format } = t;
  const { emblem, title, detail, amount, explained } = useEntryWords(entry);
  const { purchase, transfer } = entry;
  const why = purchase && whyDeclined(purchase, t);
  const story = [tellEntry(entry, title, t, now), why, why && statement.moneyIsSafe];
  const says = [
    ...story,
    transfer?.note && spoken.message(transfer.note),
    !why && spoken.leftWith(format.money(entry.balanceAfterCents)),
    purchase?.declineReason === 'funds' && purchase.amountCents > child.balanceCents && spoken.askForMissing,
    entry.kind === 'card_purchase' && (explained && detail ? spoken.youSaid(detail) : spoken.toExplain),
  ];

  return (
    <Page title={format.day(entry.occurredAt, now)} exit="back" says={says}>
      {purchase?.declineReason && why ? (
        <>
          <Spotlight
            {...(OBSTACLES[purchase.declineReason] ?? emblem)}
            title={statement.notThisTime}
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
              detail={statement.declineReasons[purchase.declineReason]}
              trailing={<Amount size="card">{amount.children}</Amount>}
            />
          </Panel>
          <DeclineRemedy purchase={purchase} child={child} />
        </>
      ) : (
        <Spotlight {...emblem} title={title} says={story}>
          <Amount size="hero" {...amount} />
          <Cash centred cents={Math.abs(entry.amountCents)} />
          {entry.kind === 'reversal' && <Pill ink="accent" label={statement.kinds.reversal} />}
        </Spotlight>
      )}
      {transfer?.note && <Notice icon="message" text={transfer.note} />}
      {canBeExplained(entry.kind) && <ExplanationSection entry={entry} childName={child.firstName} />}
      <EntryFacts entry={entry} child={child} />
    </Page>
  );
}
