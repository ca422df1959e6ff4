import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountInput } from '@/components/amount-input';
import { AmountKeypad } from '@/components/amount-keypad';
import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { QuickAmounts } from '@/components/quick-amounts';
import { TintedCard } from '@/components/tinted-card';
import { Touchable } from '@/components/touchable';
import { corners, gaps } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

import { CashBuilder } from './cash-builder';

const QUICK_CENTS = [500, 1000, 2000, 5000];

interface Props extends FieldBinding {
  question: string;
  quickCents?: number[];
}

export function AmountChooser({ question, quickCents = QUICK_CENTS, error, ...amount }: Props): ReactNode {
  const words = useTexts().requests;
  const { earlyReader } = useAppStatus();
  const [keypadOpen, setKeypadOpen] = useState(false);

  return (
    <TintedCard ink="waiting" style={styles.chooser}>
      <Column>
        <AppText role="heading" kind="heading" centred style={styles.question}>
          {question}
        </AppText>
        <AmountInput
          ownKeypad
          error={error}
          onFocus={() => setKeypadOpen(keypadOpen || !earlyReader)}
          {...amount}
        />
      </Column>
      <Row style={styles.corners}>
        <Touchable
          aria-label={words.otherAmount}
          aria-expanded={keypadOpen}
          fill={keypadOpen ? 'accent' : 'card'}
          onPress={() => setKeypadOpen(!keypadOpen)}
          style={styles.keypadSwitch}
        >
          <Drawing name="digits" size={30} />
        </Touchable>
        {amount.value !== '' && (
          <IconButton
            icon="backspace"
            ink="accent"
            fill="card"
            label={words.clearAmount}
            onPress={() => amount.onChangeText('')}
          />
        )}
      </Row>
      {!earlyReader && <QuickAmounts options={quickCents} {...amount} />}
      {keypadOpen ? <AmountKeypad {...amount} /> : earlyReader && <CashBuilder {...amount} />}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  chooser: { padding: gaps.sm },
  question: { marginTop: gaps.md },
  corners: {
    position: 'absolute',
    top: gaps.sm,
    left: gaps.sm,
    right: gaps.sm,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  keypadSwitch: { alignItems: 'center', borderRadius: corners.round },
});
