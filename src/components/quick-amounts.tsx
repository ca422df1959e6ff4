import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gaps, type Ink } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

import { Amount } from './amount';
import { Choice } from './choice';
import { Row } from './layout';

interface Props {
  options: number[];
  chosenCents: number;
  onChoose: (cents: number) => void;
  fill?: Ink;
}

export function QuickAmounts({ options, chosenCents, onChoose, fill }: Props): ReactNode {
  const t = useTexts();
  return (
    <Row role="radiogroup" aria-label={t.transfers.quickAmounts} gap="sm" wrap>
      {options.map((cents) => (
        <Choice
          key={cents}
          label={t.format.roundMoney(cents)}
          chosen={cents === chosenCents}
          onPress={() => onChoose(cents)}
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
