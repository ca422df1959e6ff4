import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CountBadge } from '@/components/count-badge';
import { Drawing } from '@/components/drawing';
import { Column } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { ProblemNotice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { corners, gaps, tintOf } from '@/constants/tokens';
import {
  selectEntriesBeingExplained,
  selectUnexplainedCount,
} from '@/features/explanations/explanation.selectors';
import { findUnexplained } from '@/features/statement/statement.service';
import { usePalette } from '@/hooks/use-palette';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

export function ExplainPrompt({ child }: { child: Child }): ReactNode {
  const { home } = useTexts();
  const dispatch = usePhoneDispatch();
  const count = usePhoneState((state) => selectUnexplainedCount(state, child));
  const queued = usePhoneState(selectEntriesBeingExplained);
  const task = useTask();
  const backgroundColor = tintOf(usePalette().waiting);
  if (count <= 0) return null;

  async function explainNewest(): Promise<void> {
    const entry = await dispatch(findUnexplained(child.id, queued));
    if (entry) router.navigate(`/explain/${entry.id}`);
  }

  return (
    <>
      <Touchable
        says={home.whatDidYouBuy}
        onPress={() => task.run(explainNewest)}
        aria-label={`${home.whatDidYouBuy} ${home.toExplain(count)}`}
        style={[styles.prompt, { backgroundColor }]}
      >
        <Drawing name="tell" size={52} />
        <Column grow>
          <ListItem
            title={home.whatDidYouBuy}
            detail={home.toExplain(count)}
            trailing={<CountBadge count={count} size={32} />}
          />
        </Column>
      </Touchable>
      <ProblemNotice problem={task.problem} />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    padding: gaps.lg,
    borderRadius: corners.hero,
  },
});
