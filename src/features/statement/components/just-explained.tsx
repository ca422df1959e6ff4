import type { Entry } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { ProblemNotice } from '@/components/notice';
import { ExplanationGist } from '@/features/explanations/components/explanation-gist';
import { removeExplanation } from '@/features/explanations/remove-explanation';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { useEntryWords } from '../use-entry-words';

/** One tap explained it, so one tap takes that back. */
export function JustExplained({ entry, onUndone }: { entry: Entry; onUndone: () => void }): ReactNode {
  const words = useTexts().explanations;
  const dispatch = usePhoneDispatch();
  const task = useTask();
  return (
    <>
      <ProblemNotice problem={task.problem} />
      <Row role="status" gap="sm">
        <IconTile icon="check" ink="moneyIn" size={36} />
        <Column grow>
          <AppText kind="smallStrong" numberOfLines={1}>
            {useEntryWords(entry).title}
          </AppText>
          <ExplanationGist entry={entry} />
        </Column>
        <Button
          look="tonal"
          icon="back"
          label={words.undo}
          says={words.says.undone}
          onPress={() => task.run(() => dispatch(removeExplanation(entry)).then(onUndone))}
        />
      </Row>
    </>
  );
}
