import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { useTexts } from '@/i18n/use-texts';

/** Tells a child one thing about a task, when there is nothing for them to do about it. */
export function TaskNewsPage({
  onClose,
  ...news
}: ComponentProps<typeof Spotlight> & { onClose: () => void }): ReactNode {
  const words = useTexts().tasks.mine;
  return (
    <Page
      title={words.one}
      exit="close"
      says={[news.title, news.detail]}
      footer={<Button icon="check" label={words.understood} onPress={onClose} />}
    >
      <Column middle>
        <Spotlight ink="blue" {...news} />
      </Column>
    </Page>
  );
}
