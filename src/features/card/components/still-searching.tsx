import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useTexts } from '@/i18n/use-texts';

interface Props {
  onChoose: (action: 'block' | 'lost') => void;
  onClose: () => void;
}

/**
 * Reporting a card lost is final, so a block is offered first. It is no sheet, because the PIN pad follows
 * at once, and iOS may refuse to present one modal while it dismisses another.
 */
export function StillSearching({ onChoose, onClose }: Props): ReactNode {
  const words = useTexts().purchases.search;
  useReadAloud(words.title);
  const choose = (action: 'block' | 'lost') => (): void => {
    onClose();
    onChoose(action);
  };
  return (
    <>
      <Notice icon="search" ink="waiting" title={words.title} text={words.detail} onDismiss={onClose} />
      <Button icon="lock" label={words.block} onPress={choose('block')} />
      <Button look="danger" icon="alert" label={words.gone} onPress={choose('lost')} />
    </>
  );
}
