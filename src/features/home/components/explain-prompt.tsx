import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/icon-tile';
import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { ProblemNotice } from '@/components/notice';
import {
  selectEntriesBeingExplained,
  selectUnexplainedCount,
} from '@/features/explanations/explanation.selectors';
import { findUnexplained } from '@/features/statement/statement.service';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

export function ExplainPrompt({ child }: { child: Child }): ReactNode {
  const { home } = useTexts();
  const dispatch = usePhoneDispatch();
  const count = usePhoneState((state) => selectUnexplainedCount(state, child));
  const queued = usePhoneState(selectEntriesBeingExplained);
  const task = useTask();
  if (count <= 0) return null;

  async function explainNewest(): Promise<void> {
    const entry = await dispatch(findUnexplained(child.id, queued));
    if (entry) router.navigate(`/explain/${entry.id}`);
  }

  return (
    <Panel>
      <ListAction
        emblem={{ icon: 'cart', ink: 'waiting' }}
        title={home.whatDidYouBuy}
        detail={home.toExplain(count)}
        trailing={<IconTile icon="microphone" ink="accent" size={48} />}
        onPress={() => task.run(explainNewest)}
      />
      <ProblemNotice problem={task.problem} />
    </Panel>
  );
}
