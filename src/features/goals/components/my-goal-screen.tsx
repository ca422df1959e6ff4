import { roomInGoal, type Goal } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Drawing } from '@/components/drawing';
import { Column, Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Sayable } from '@/components/sayable';
import { Shortcuts, type Shortcut } from '@/components/shortcuts';
import { corners, gaps } from '@/constants/tokens';
import { RequestRow } from '@/features/requests/components/request-row';
import { statusOf } from '@/features/requests/describe-request';
import { isOpen, selectShownRequest, selectShownRequests } from '@/features/requests/shown-request';
import { useAnswerSeen } from '@/features/requests/use-answer-seen';
import { useRefresher } from '@/features/sync/use-refresher';
import { useNow } from '@/hooks/use-now';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { progressOf, prospectsOf, standingOf } from '../describe-goal';
import { enqueueForGoal, selectQueuedCents, selectSavableCents } from '../saving.service';

import { GoalHero } from './goal-hero';
import { GoalMoves } from './goal-moves';
import type { GoalProps } from './goal-route';
import { ReachedCelebration } from './reached-celebration';
import { SaveControls } from './save-controls';

function AskForTheMoney({ goal }: { goal: Goal }): ReactNode {
  const { piggy } = useTexts();
  const dispatch = usePhoneDispatch();
  const task = useTask();
  async function ask(): Promise<void> {
    // In the goal's place, since the answer may close it.
    router.replace(`/request/${await dispatch(enqueueForGoal('withdraw', goal, goal.savedCents))}`);
  }
  return (
    <Button
      icon="ask"
      label={piggy.askForMoney}
      says={piggy.askForMoney}
      problem={task.problem}
      onPress={() => task.run(ask)}
    />
  );
}

export function MyGoalScreen({ goal, child }: GoalProps): ReactNode {
  const t = useTexts();
  const words = t.piggy;
  const refresher = useRefresher();
  const prospects = prospectsOf(goal, child, useNow(), t);
  const queuedCents = usePhoneState((state) => selectQueuedCents(state, goal.id));
  const canSave = usePhoneState((state) => selectSavableCents(state, goal)) > 0;
  const waiting = usePhoneState(selectShownRequests).filter(
    (request) => request.goalId === goal.id && isOpen(request),
  );
  // The goal itself is the yes to the wish for it.
  const wish = usePhoneState((state) => selectShownRequest(state, goal.id))?.onServer ?? null;
  useAnswerSeen(wish, !wish?.guardianReply);
  const withdrawal = waiting.find(({ kind }) => kind === 'withdraw');
  const reached = roomInGoal(goal) === 0;
  const canWithdraw = goal.savedCents > 0 && !withdrawal;
  const hasNoMoney = !reached && !canSave && queuedCents === 0;

  const says = [
    goal.name,
    progressOf(goal, t),
    standingOf(goal, t),
    queuedCents > 0 && words.says.notSentYet(t.format.money(queuedCents)),
    ...prospects.flatMap(({ title, detail }) => [title, detail]),
    withdrawal &&
      t.requestKinds.withdraw.asked(t.format.money(withdrawal.amountCents), statusOf(withdrawal, t)),
    reached && !withdrawal && words.says.askForMoney,
    canSave && words.says.save,
    hasNoMoney && words.says.noMoney,
    canWithdraw && !reached && words.says.withdraw,
  ];
  const shortcut = (kind: 'save' | 'withdraw', icon: Shortcut['icon'], label: string): Shortcut => ({
    icon,
    label,
    says: label,
    onPress: () => router.navigate(`/goal/${goal.id}/${kind}`),
  });
  const shortcuts = [
    ...(canSave ? [shortcut('save', 'digits', t.requests.otherAmount)] : []),
    ...(canWithdraw ? [shortcut('withdraw', 'moneyOut', words.amount.withdraw.title)] : []),
  ];
  const footer = reached
    ? !withdrawal && <AskForTheMoney goal={goal} />
    : canSave && <SaveControls goal={goal} />;

  return (
    <View style={styles.screen}>
      <Page title={goal.name} exit="back" says={says} footer={footer} refreshControl={refresher}>
        <GoalHero goal={goal} />
        {waiting.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
        {hasNoMoney && <Notice icon="purse" ink="pink" text={words.says.noMoney} />}
        {prospects.length > 0 && (
          <Panel gap="sm" style={styles.prospects}>
            {prospects.map(({ picture, ...prospect }) => (
              <Sayable key={picture} says={Object.values(prospect)} style={styles.prospect}>
                <Drawing name={picture} />
                <Column grow>
                  <ListItem {...prospect} />
                </Column>
              </Sayable>
            ))}
          </Panel>
        )}
        {shortcuts.length > 0 && <Shortcuts items={shortcuts} />}
        <GoalMoves goal={goal} child={child} />
      </Page>
      <ReachedCelebration goal={goal} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  prospects: { paddingVertical: gaps.md, borderRadius: corners.hero },
  prospect: { flexDirection: 'row', alignItems: 'center', gap: gaps.md },
});
