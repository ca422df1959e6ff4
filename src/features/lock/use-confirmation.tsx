import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Sheet } from '@/components/sheet';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { IdentityCheck } from './components/identity-check';
import { confirmationHash } from './pin.service';

export interface Question {
  title: string;
  detail?: string;
}

interface Confirmation {
  /** Gives the hash that the server wants, or null when the guardian backs out. */
  confirm: (question: Question) => Promise<string | null>;
  sheet: ReactNode;
}

export function useConfirmation(): Confirmation {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const [asking, setAsking] = useState<(Question & { answer: (proved: boolean) => void }) | null>(null);

  const { concealed } = useAppStatus();
  useEffect(() => {
    // Coming back straight after the lock's own keypad, it would invite typing the PIN again unread.
    if (concealed) asking?.answer(false);
    return () => asking?.answer(false);
  }, [asking, concealed]);

  async function confirm(question: Question): Promise<string | null> {
    Keyboard.dismiss();
    const proved = await new Promise<boolean>((answer) => setAsking({ ...question, answer }));
    setAsking(null);
    return proved ? dispatch(confirmationHash()) : null;
  }

  // Biometrics wait for a tap, since Face ID would otherwise say yes before the question is read.
  const sheet = asking && (
    <Sheet
      title={asking.title}
      detail={asking.detail ?? t.lock.enterToConfirm}
      onDismiss={() => asking.answer(false)}
    >
      <IdentityCheck prompt={asking.title} onProved={() => asking.answer(true)} />
    </Sheet>
  );
  return { confirm, sheet };
}
