import { countOut, type Goal } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { CashFace } from '@/components/cash';
import { Choice } from '@/components/choice';
import { Drawing } from '@/components/drawing';
import { Row } from '@/components/layout';
import { corners, gaps } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { enqueueForGoal, selectLackingCents, selectSavableCents } from '../saving.service';

const USUAL_CENTS = [100, 200, 500, 1000];

/** The last is all that can be saved, when that finishes the goal or leaves a place free. */
function offeredCents(mostCents: number, finishes: boolean): number[] {
  const smaller = USUAL_CENTS.filter((cents) => cents < mostCents);
  const places = USUAL_CENTS.length;
  return finishes || smaller.length < places ? [...smaller.slice(0, places - 1), mostCents] : smaller;
}

/** One note or coin. An odd sum is drawn as what it means: the goal reached, or the whole purse. */
function PicturedAmount({ cents, finishes }: { cents: number; finishes: boolean }): ReactNode {
  const [largest] = countOut(cents);
  if (largest?.cents === cents) return <CashFace cents={largest.cents} scale={0.85} />;
  return <Drawing name={finishes ? 'thanks' : 'purse'} size={36} />;
}

/** Saving in two taps. The choice is cleared each time, so a double tap saves once. */
export function SaveControls({ goal }: { goal: Goal }): ReactNode {
  const { piggy, format } = useTexts();
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const { earlyReader } = useAppStatus();
  const mostCents = usePhoneState((state) => selectSavableCents(state, goal));
  const finishes = usePhoneState((state) => selectLackingCents(state, goal)) === mostCents;
  const [tapped, setTapped] = useState<number>();
  const offered = offeredCents(mostCents, finishes);
  const chosen = offered.find((cents) => cents === tapped);

  function save(): void {
    if (chosen)
      task.run(() => dispatch(enqueueForGoal('save', goal, chosen)).then(() => setTapped(undefined)));
  }

  return (
    <>
      <Row role="radiogroup" aria-label={piggy.howMuch} gap="xs" wrap>
        {offered.map((cents) => (
          <Choice
            key={cents}
            label={format.money(cents)}
            chosen={cents === chosen}
            fill="background"
            onPress={() => setTapped(cents)}
            style={styles.choice}
          >
            {earlyReader ? (
              <PicturedAmount cents={cents} finishes={finishes} />
            ) : (
              <Amount ink={cents === chosen ? 'accent' : 'text'}>{format.money(cents)}</Amount>
            )}
          </Choice>
        ))}
      </Row>
      <Button
        look="coin"
        icon="piggy"
        label={chosen ? piggy.save(format.money(chosen)) : piggy.chooseAmount}
        says={chosen ? piggy.says.saving(format.money(chosen)) : piggy.says.chooseFirst}
        onPress={save}
        problem={task.problem}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, minHeight: 54, paddingHorizontal: gaps.xs, borderRadius: corners.card },
});
