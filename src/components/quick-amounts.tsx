import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gaps, type Ink } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

import { Amount } from './amount';
import { useAmountText, type TypedAmount } from './amount-input';
import { Choice } from './choice';
import { Row } from './layout';

interface Props extends TypedAmount {
  options: number[];
  fill?: Ink;
}

export function QuickAmounts({ options, value, onChangeText, fill }: Props): ReactNode {
  const t = useTexts();
  const textOf = useAmountText();
  const chosenCents = t.format.centsOf(value);
  return (
    <Row role="radiogroup" aria-label={t.amounts.quick} gap="sm" wrap>
      {options.map((cents) => (
        <Choice
          key={cents}
          label={t.format.roundMoney(cents)}
          chosen={cents === chosenCents}
          onPress={() => onChangeText(textOf(cents))}
          fill={fill}
          style={styles.option}
        >
          <Amount ink={cents === chosenCents ? 'accent' : 'text'}>{t.format.roundMoney(cents)}</Amount>
        </Choice>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, paddingHorizontal: gaps.xs } });
