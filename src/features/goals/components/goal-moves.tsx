import type { Child, GoalMove, GoalMovePage } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { Column, Panel, Row } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Sayable } from '@/components/sayable';
import { Section } from '@/components/section';
import type { Glyph } from '@/constants/icons';
import { nicknameOf } from '@/features/children/nickname-of';
import { useFetched } from '@/hooks/use-fetched';
import { useNow } from '@/hooks/use-now';
import { useTexts, type Texts } from '@/i18n/use-texts';
import { selectReachable } from '@/store/connection.slice';
import { usePhoneState } from '@/store/hooks';
import type { Thunk } from '@/store/phone-store';

import type { GoalProps } from './goal-route';

const PAGE = 10;
const ICONS: Partial<Record<GoalMove['origin'], Glyph>> = {
  allowance: 'repeat',
  bonus: 'bonus',
  clearing: 'card',
};

function loadMoves(goalId: string, before?: number): Thunk<Promise<GoalMovePage>> {
  return (_dispatch, _getState, { api }) => api.goalMoves(goalId, { before, limit: PAGE });
}

function titleOf({ origin, amountCents, guardianId }: GoalMove, child: Child, t: Texts): string {
  const { origins } = t.goals.moves;
  if (origin === 'guardian')
    return origins[amountCents > 0 ? 'guardianIn' : 'guardianOut'](nicknameOf(child, t, guardianId));
  if (origin === 'request') return amountCents > 0 ? origins.requestIn(child.firstName) : origins.requestOut;
  return origins[origin];
}

function MoveRow({ move, child }: { move: GoalMove; child: Child }): ReactNode {
  const t = useTexts();
  const day = t.format.day(move.createdAt, useNow());
  const title = titleOf(move, child, t);
  const saved = move.amountCents > 0;
  return (
    <Sayable says={[day, `${title}: ${t.format.money(Math.abs(move.amountCents))}`]}>
      <Row spread>
        <Column style={styles.words}>
          <ListItem
            emblem={{
              icon: ICONS[move.origin] ?? (saved ? 'piggy' : 'moneyOut'),
              ink: saved ? 'moneyIn' : 'waiting',
            }}
            title={title}
            detail={day}
          />
        </Column>
        <Amount ink={saved ? 'moneyIn' : 'text'} style={styles.amount}>
          {t.format.signedMoney(move.amountCents)}
        </Amount>
      </Row>
    </Sayable>
  );
}

/** One page, and on request the next. A new move shifts where each later page starts, so they are read again. */
function MovesFrom({ goal, child, before }: GoalProps & { before?: number }): ReactNode {
  const words = useTexts().goals.moves;
  const reachable = usePhoneState(selectReachable);
  const [showsMore, setShowsMore] = useState(false);
  const { data, problem, retry } = useFetched(loadMoves(goal.id, before), goal.id, before ?? child.revision);
  if (!data && reachable) return <Awaiting heights={[48]} problem={problem} onRetry={retry} />;
  if (!data?.moves.length) return <AppText ink="quiet">{data ? words.none : words.offline}</AppText>;

  return (
    <>
      {data.moves.map((move) => (
        <MoveRow key={move.id} move={move} child={child} />
      ))}
      {data.nextBefore !== null &&
        (showsMore ? (
          <MovesFrom goal={goal} child={child} before={data.nextBefore} />
        ) : (
          <Button look="plain" icon="down" label={words.more} onPress={() => setShowsMore(true)} />
        ))}
    </>
  );
}

export function GoalMoves(props: GoalProps): ReactNode {
  return (
    <Section title={useTexts().goals.moves.title}>
      <Panel>
        <MovesFrom {...props} />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: 156 }, amount: { marginLeft: 'auto' } });
