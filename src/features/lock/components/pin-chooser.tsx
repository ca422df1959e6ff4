import { PIN_DIGITS, type Role } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { IconTile } from '@/components/icon-tile';
import { Page } from '@/components/page';
import type { TitleBarProps } from '@/components/title-bar';
import { useTexts } from '@/i18n/use-texts';

import { isGuessablePin } from '../guessable-pin';

import { PinEntry } from './pin-entry';
import { PinHead } from './pin-head';

interface Props extends Pick<TitleBarProps, 'title' | 'onExit'> {
  owner: Role;
  /** In place of what a PIN is for. */
  detail?: string;
  onChosen: (pin: string) => Promise<void>;
  /** Under the keypad. */
  children?: ReactNode;
}

export function PinChooser({ owner, detail, onChosen, children, ...titleBar }: Props): ReactNode {
  const t = useTexts();
  const [first, setFirst] = useState<string | null>(null);
  const [fault, setFault] = useState<'mismatch' | 'guessable' | null>(null);

  async function take(pin: string): Promise<boolean> {
    if (pin === first) return onChosen(pin).then(() => true);
    const guessable = owner === 'guardian' && isGuessablePin(pin) ? 'guessable' : null;
    const found = first === null ? guessable : 'mismatch';
    setFault(found);
    setFirst(found ? null : pin);
    return !found;
  }

  const title = first === null ? t.lock.choose(PIN_DIGITS[owner]) : t.lock.repeat;
  const purpose = detail ?? t.lock.chooseDetail[owner];
  return (
    <Page {...titleBar} exit="back" says={[title, first === null && purpose]}>
      <PinHead
        picture={(size) => <IconTile icon={first === null ? 'key' : 'retry'} ink="accent" size={size} />}
        title={title}
        detail={purpose}
      />
      <PinEntry digits={PIN_DIGITS[owner]} onComplete={take} message={fault && t.lock[fault]} />
      {children}
    </Page>
  );
}
