import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { useAmountStyle } from './amount';
import { ErrorLine } from './error-line';
import { Column } from './layout';

/** A pasted paragraph scrolls, and does not shrink to nothing. */
const LONGEST_FITTED = 20;

/** An amount in a form is the text that is shown. `useAmountRule` or `format.centsOf` reads it. */
export interface TypedAmount {
  value: string;
  onChangeText: (text: string) => void;
}

interface Props extends TypedAmount {
  label?: string;
  error?: string;
  /** The screen has an `AmountKeypad`, so the phone's keyboard stays shut. Pasting still works. */
  ownKeypad?: boolean;
  onFocus?: () => void;
  /** Shown under the amount while nothing is wrong with it. */
  children?: ReactNode;
}

/** How a finished amount is written into the input. */
export function useAmountText(): (cents: number) => string {
  const { format } = useTexts();
  return (cents) => (cents > 0 ? format.money(cents) : '');
}

export function AmountInput({ label, error, ownKeypad, children, ...input }: Props): ReactNode {
  const { amounts, format } = useTexts();
  const palette = usePalette();
  const textOf = useAmountText();
  const placeholder = format.roundMoney(0);
  const { cents, trouble } = format.readAmount(input.value);
  const problem = trouble ? amounts.troubles[trouble] : error;
  const style = useAmountStyle(
    input.value.slice(0, LONGEST_FITTED) || placeholder,
    'giant',
    problem ? 'danger' : 'text',
  );

  function showAsRead(): void {
    if (cents && input.value !== textOf(cents)) input.onChangeText(textOf(cents));
  }

  return (
    <Column>
      <TextInput
        aria-label={label ?? amounts.amount}
        inputMode={ownKeypad ? 'none' : 'decimal'}
        placeholder={placeholder}
        placeholderTextColor={palette.quiet}
        autoComplete="off"
        autoCorrect={false}
        allowFontScaling={false}
        selectTextOnFocus
        onBlur={ownKeypad ? undefined : showAsRead}
        style={[style, styles.input]}
        {...input}
      />
      {problem ? <ErrorLine centred>{problem}</ErrorLine> : children}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
