import type { ReactNode } from 'react';

import { AskFirstButton } from '@/components/ask-first-button';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { mayBeOnServer, retryItem, withdrawItem } from '../outbox.service';
import { useTrouble } from '../use-trouble';

interface Props {
  itemId: string;
  /** Reopens the item's form. */
  onMend?: () => void;
}

/** Says what keeps a queued item from going, and offers the ways on. */
export function QueueTrouble({ itemId, onMend }: Props): ReactNode {
  const { outbox, common } = useTexts();
  const dispatch = usePhoneDispatch();
  const retrying = useTask();
  const trouble = useTrouble(itemId);
  const inDoubt = usePhoneState((state) => mayBeOnServer(state, itemId));
  if (!trouble) return null;

  return (
    <>
      <Notice
        icon="alert"
        ink={trouble.refused ? 'danger' : 'waiting'}
        title={trouble.title}
        text={trouble.reason}
      />
      {onMend && !inDoubt && <Button icon="edit" label={outbox.mend} onPress={onMend} />}
      <Row gap="sm" wrap>
        {trouble.refused && (
          <AskFirstButton grow words={outbox.discard} act={() => dispatch(withdrawItem(itemId))} />
        )}
        <Button
          grow
          look="tonal"
          icon="retry"
          label={common.retry}
          busy={retrying.busy}
          onPress={() => retrying.run(() => dispatch(retryItem(itemId)))}
        />
      </Row>
    </>
  );
}
