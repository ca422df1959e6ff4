import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { useTexts } from '@/i18n/use-texts';

interface Props {
  onChoose: (action: 'block' | 'lost') => void;
  onClose: () => void;
}

/** Reporting a card lost is final, so a block is offered first. */
export function StillSearching({ onChoose, onClose }: Props): ReactNode {
  const t = useTexts();
  const words = t.purchases.search;
  const choose = (action: 'block' | 'lost') => (): void => {
    onClose();
    onChoose(action);
  };
  return (
    <Sheet title={words.title} detail={words.detail} dismissLabel={t.common.back} onDismiss={onClose}>
      <Button icon="lock" label={words.block} onPress={choose('block')} />
      <Button look="danger" icon="alert" label={words.gone} onPress={choose('lost')} />
    </Sheet>
  );
}
