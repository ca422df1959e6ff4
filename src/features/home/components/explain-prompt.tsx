import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { PromptTile } from '@/components/prompt-tile';
import { findUnexplained } from '@/features/statement/statement.service';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

export function ExplainPrompt({ child, count }: { child: Child; count: number }): ReactNode {
  const { home, common } = useTexts();
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const trouble = task.problem && common.problems[task.problem];
  useReadAloud(trouble);
  if (count <= 0) return null;

  async function explainNewest(): Promise<void> {
    const entry = await dispatch(findUnexplained(child.id));
    if (entry) router.navigate(`/explain/${entry.id}`);
  }

  return (
    <PromptTile
      picture="tell"
      ink="waiting"
      count={count}
      narrowest={144}
      says={trouble ?? [home.whatDidYouBuy, home.toExplain(count)]}
      onPress={() => task.run(explainNewest)}
    >
      <AppText kind="smallStrong">{home.whatDidYouBuy}</AppText>
      {trouble && (
        <AppText role="alert" kind="small" ink="danger">
          {trouble}
        </AppText>
      )}
    </PromptTile>
  );
}
