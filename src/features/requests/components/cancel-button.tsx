import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { useTexts } from '@/i18n/use-texts';

export function CancelButton({ busy, onCancel }: { busy: boolean; onCancel: () => void }): ReactNode {
  const words = useTexts().requests;
  const [asking, setAsking] = useState(false);

  function cancel(): void {
    setAsking(false);
    onCancel();
  }

  return (
    <>
      <Button look="danger" icon="trash" label={words.cancel} busy={busy} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet title={words.cancelQuestion} dismissLabel={words.keep} onDismiss={() => setAsking(false)}>
          <Button look="danger" icon="trash" label={words.cancelYes} onPress={cancel} />
        </Sheet>
      )}
    </>
  );
}
