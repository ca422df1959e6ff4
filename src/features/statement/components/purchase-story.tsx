import { mainEntryId, type Entry, type Purchase } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { Column, Panel, Row } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Notice } from '@/components/notice';
import { Sayable } from '@/components/sayable';
import { Section } from '@/components/section';
import { CATEGORY_EMBLEMS, type Emblem } from '@/constants/icons';
import { gaps } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { useFetched } from '@/hooks/use-fetched';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';
import { selectEntries, selectFeedStarts } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { isMainEntry, loadSteps, stepOf, stepsAmong, type Step } from '../purchase-steps';

const STEP_EMBLEMS: Record<Step, Emblem> = {
  authorised: { icon: 'card', ink: 'blue' },
  chargedDirectly: { icon: 'card', ink: 'blue' },
  chargedLater: { icon: 'moneyOut', ink: 'waiting' },
  costLess: { icon: 'undo', ink: 'moneyIn' },
  refunded: { icon: 'undo', ink: 'moneyIn' },
  unknown: { icon: 'shapes', ink: 'quiet' },
};

function StepLine({ entry }: { entry: Entry }): ReactNode {
  const { purchases, format } = useTexts();
  const step = stepOf(entry);
  const now = useNow();
  const { occurredAt, amountCents } = entry;
  return (
    <Sayable
      says={`${format.day(occurredAt, now)}. ${purchases.steps[step]}: ${format.money(Math.abs(amountCents))}`}
    >
      <Column testID="purchase-step">
        <ListItem
          emblem={STEP_EMBLEMS[step]}
          title={purchases.steps[step]}
          detail={format.dayAndTime(occurredAt, now)}
          trailing={
            <Amount ink={amountCents > 0 ? 'moneyIn' : 'moneyOut'}>{format.signedMoney(amountCents)}</Amount>
          }
        />
      </Column>
    </Sayable>
  );
}

function Total({ label, cents }: { label: string; cents: number }): ReactNode {
  const amount = useTexts().format.money(cents);
  return (
    <Row accessible spread style={[styles.total, { borderColor: usePalette().switchOff }]}>
      <AppText kind="strong">{label}</AppText>
      <Amount>{amount}</Amount>
    </Row>
  );
}

function Steps({ entry, purchase }: { entry: Entry; purchase: Purchase }): ReactNode {
  const words = useTexts().purchases;
  const { childId, revision } = entry;
  const steps = stepsAmong(
    usePhoneState((state) => selectEntries(state, childId)),
    purchase,
  );
  const { problem, retry } = useFetched(
    loadSteps(childId, purchase),
    purchase.id,
    revision + usePhoneState(selectFeedStarts),
  );
  const { clearedCents, creditedCents, chargedCents } = purchase;
  return (
    <Section title={words.story}>
      <Panel>
        {steps?.map((step) => <StepLine key={step.id} entry={step} />) ?? (
          <Awaiting heights={[44, 44]} problem={problem} onRetry={retry} />
        )}
        {clearedCents > 0 && (
          <Total label={creditedCents > 0 ? words.beforeRefunds : words.finalAmount} cents={clearedCents} />
        )}
        {(creditedCents > 0 || clearedCents === 0) && (
          <Total label={words.afterRefunds} cents={chargedCents} />
        )}
      </Panel>
    </Section>
  );
}

/** What happened to a purchase after the till. It draws nothing while nothing has. */
export function PurchaseStory({ entry }: { entry: Entry }): ReactNode {
  const words = useTexts().purchases;
  const { forChild } = useAppStatus();
  const { purchase } = entry;
  if (!purchase) return null;
  const { authorisedCents, reversedCents, clearedCents, creditedCents, cardLost, cardLast4 } = purchase;
  const hasMovedOn = clearedCents > 0 || (authorisedCents > 0 && reversedCents + creditedCents > 0);

  return (
    <>
      {!isMainEntry(entry) && (
        <Button
          look="tonal"
          icon={CATEGORY_EMBLEMS[purchase.category].icon}
          label={words.seePurchase}
          says={words.seePurchase}
          onPress={() => router.push(`/entry/${mainEntryId(entry)}`)}
        />
      )}
      {stepOf(entry) === 'chargedDirectly' && (
        <Notice
          icon="clock"
          text={words.chargedDirectly}
          detail={cardLost && cardLast4 && !forChild ? words.chargedOnLostCard(cardLast4) : undefined}
        />
      )}
      {hasMovedOn && <Steps entry={entry} purchase={purchase} />}
    </>
  );
}

const styles = StyleSheet.create({
  total: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: gaps.md },
});
