import { withAmountKey, withoutLastAmountKey } from '@pataca/domain';
import { use, useState, type ReactNode } from 'react';

import { SpokenLanguage, useTexts } from '@/i18n/use-texts';

import type { TypedAmount } from './amount-input';
import { Keypad } from './keypad';

export function AmountKeypad({ value, onChangeText }: TypedAmount): ReactNode {
  const { amounts, format } = useTexts();
  const language = use(SpokenLanguage);
  const [keyed, setKeyed] = useState('');
  const ownWriting = value === keyed;

  function write(text: string): void {
    setKeyed(text);
    onChangeText(text);
  }
  // The first key after a chosen or pasted amount starts a new one.
  const press = (key: string): void => write(withAmountKey(ownWriting ? value : '', key, language));
  const erase = (): void =>
    write(withoutLastAmountKey(ownWriting ? value : format.roundMoney(format.centsOf(value)), language));

  return (
    <Keypad
      onDigit={press}
      onErase={erase}
      extra={{ label: amounts.decimalKey, face: format.decimalKey, onPress: () => press(format.decimalKey) }}
    />
  );
}
