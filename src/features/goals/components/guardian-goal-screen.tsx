import { bonusCentsOf, roomInGoal } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Panel, Row } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { openAllowance, openAllowances } from '@/features/allowances/open-allowance';
import { nicknameOf } from '@/features/children/nickname-of';
import { useCommand } from '@/features/commands/use-command';
import { RequestCard } from '@/features/requests/components/request-card';
import { selectPendingRequests } from '@/features/requests/request.selectors';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useRefresher } from '@/features/sync/use-refresher';
import { useNow } from '@/hooks/use-now';
import { dotted } from '@/i18n/dotted';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { allowancesToGo } from '../allowances-to-go';
import { describeOutlook } from '../describe-goal';
import { closeGoal } from '../goal-commands';

import { GoalHero } from './goal-hero';
import { GoalMoves } from './goal-moves';
import type { GoalProps } from './goal-route';

/** What goes in by itself, or the way to set that up. */
function StandingIncome({ goal, child }: GoalProps): ReactNode {
  const t = useTexts();
  const { bonus, fromAllowance } = t.goals;
  const now = useNow();
  const ownId = usePhoneState(selectGuardianId);
  const isPayer = ownId === goal.bonusGuardianId;
  const [allowance, another] = child.allowances;
  const onlyOwn = !another && allowance?.guardianId === ownId && allowance;
  const { bonusPercent, bonusDueOn, unpaidOn, unpaidCents } = goal;
  const outlook = allowancesToGo(goal, child.allowances, now);
  const terms = bonusDueOn && [
    bonus.rate(bonusPercent),
    bonusCentsOf(goal) > 0 && bonus.next(t.format.money(bonusCentsOf(goal)), t.format.date(bonusDueOn)),
    !isPayer && bonus.paidBy(nicknameOf(child, t, goal.bonusGuardianId)),
  ];

  return (
    <Panel>
      <ListAction
        emblem={{ icon: 'repeat', ink: 'accent' }}
        {...(outlook?.automaticCents.length ? describeOutlook(outlook, t) : fromAllowance)}
        onPress={() => (onlyOwn ? openAllowance(child.id, { id: onlyOwn.id }) : openAllowances(child))}
      />
      <ListAction
        emblem={{ icon: 'bonus', ink: 'accent' }}
        title={bonus.title}
        detail={terms ? dotted(terms) : bonus.none}
        onPress={() => router.navigate(`/goal/${goal.id}/edit`)}
      />
      {unpaidOn && (
        <Notice
          icon="clock"
          ink="waiting"
          detail={isPayer ? bonus.waitsForBalance : undefined}
          text={bonus.unpaid(t.format.money(unpaidCents), t.format.date(unpaidOn))}
        />
      )}
    </Panel>
  );
}

export function GuardianGoalScreen({ goal, child }: GoalProps): ReactNode {
  const t = useTexts();
  const words = t.goals;
  const closing = useCommand();
  const refresher = useRefresher();
  const asked = usePhoneState(selectPendingRequests).filter(({ goalId }) => goalId === goal.id);
  const open = (page: 'put-in' | 'take-out' | 'edit') => (): void =>
    router.navigate(`/goal/${goal.id}/${page}`);
  const [reached, hasNoMoney] = [roomInGoal(goal) === 0, child.availableCents <= 0];

  function close(): void {
    const detail =
      goal.savedCents > 0 ? words.close.detail(child.firstName, t.format.money(goal.savedCents)) : undefined;
    void closing.send(closeGoal(goal), { confirm: { detail } });
  }

  return (
    <Page
      title={goal.name}
      exit="back"
      action={<IconButton icon="edit" label={words.edit} onPress={open('edit')} />}
      refreshControl={refresher}
    >
      <GoalHero goal={goal} />
      <Row gap="sm" wrap>
        <Button
          grow
          look="tonal"
          icon="moneyOut"
          label={words.move.out.title}
          disabled={goal.savedCents === 0}
          onPress={open('take-out')}
        />
        <Button
          grow
          icon="piggy"
          label={words.move.in.title}
          disabled={reached || hasNoMoney}
          onPress={open('put-in')}
        />
      </Row>
      {hasNoMoney && !reached && (
        <AppText kind="detail" ink="quiet" centred>
          {words.move.nothingToSave(child.firstName)}
        </AppText>
      )}
      {asked.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {!reached && <StandingIncome goal={goal} child={child} />}
      <GoalMoves goal={goal} child={child} />
      <OnlineButton look="danger" label={words.close.label} {...closing.button} onPress={close} />
      {closing.sheet}
    </Page>
  );
}
