import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Cash } from '@/components/cash';
import { Drawing } from '@/components/drawing';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { Sayable } from '@/components/sayable';
import { Spotlight } from '@/components/spotlight';
import { TintedCard } from '@/components/tinted-card';
import { gaps } from '@/constants/tokens';
import { RequestRow } from '@/features/requests/components/request-row';
import { canWish } from '@/features/requests/components/save-up-button';
import { isOpen, selectShownRequests } from '@/features/requests/shown-request';
import { useRefresher } from '@/features/sync/use-refresher';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { standingOf } from '../describe-goal';

import { GoalRow } from './goal-row';

export function PiggyBankScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const words = t.piggy;
  const refresher = useRefresher();
  const tall = useIsTallScreen();
  const { goals, savedCents } = child;
  const waiting = usePhoneState(selectShownRequests).filter(
    (request) => isOpen(request) && (request.kind === 'goal' || request.goalId),
  );
  const total = words.total(t.format.money(savedCents));
  const story =
    goals.length > 0
      ? [total, ...goals.flatMap((goal) => [goal.name, standingOf(goal, t)]), words.says.list]
      : [words.empty, words.emptyDetail];

  return (
    <Page
      title={t.goals.title}
      says={[...story, canWish(child) && words.says.wish]}
      refreshControl={refresher}
    >
      {goals.length > 0 ? (
        <TintedCard ink="pink">
          <Sayable says={total} style={styles.total}>
            <Drawing name="piggy" size={tall ? 72 : 44} />
            <Column>
              <AppText kind="strong">{t.goals.inPiggyBank}</AppText>
              <Amount size="hero">{t.format.money(savedCents)}</Amount>
            </Column>
          </Sayable>
          <Cash cents={savedCents} centred />
        </TintedCard>
      ) : (
        <Spotlight icon="piggy" ink="pink" title={words.empty} detail={words.emptyDetail} />
      )}
      {goals.map((goal) => (
        <GoalRow key={goal.id} goal={goal} pictureSize={80} />
      ))}
      {waiting.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
      {canWish(child) && (
        <Button
          look={goals.length > 0 ? 'tonal' : 'filled'}
          icon="wish"
          label={words.newWish}
          says={words.newWish}
          onPress={() => router.navigate('/wish')}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gaps.lg },
});
