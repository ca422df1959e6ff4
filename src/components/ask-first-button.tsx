import { useState, type ReactNode } from 'react';

import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';

import { Button } from './button';
import { IconButton } from './icon-button';
import { Sheet } from './sheet';

interface Props {
  words: { label: string; question: string; detail?: string; yes: string };
  /** Work on the phone. If it fails, the sheet stays open and says why. */
  act: () => Promise<unknown>;
  iconOnly?: boolean;
  grow?: boolean;
}

/** Throws something away, after a question. */
export function AskFirstButton({ words, act, iconOnly, grow }: Props): ReactNode {
  const t = useTexts();
  const task = useTask();
  const [asking, setAsking] = useState(false);
  const opener = { icon: 'trash', label: words.label, onPress: () => setAsking(true) } as const;
  const close = (): void => setAsking(false);

  return (
    <>
      {iconOnly ? <IconButton ink="danger" {...opener} /> : <Button look="danger" grow={grow} {...opener} />}
      {asking && (
        <Sheet
          title={words.question}
          detail={words.detail}
          says={[words.question, words.detail, t.outbox.says.binOrKeep]}
          dismissLabel={t.outbox.keep}
          onDismiss={close}
        >
          <Button
            look="danger"
            icon="trash"
            label={words.yes}
            onPress={() => task.run(() => act().then(close))}
            problem={task.problem}
          />
        </Sheet>
      )}
    </>
  );
}
