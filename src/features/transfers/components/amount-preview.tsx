import { MAX_AMOUNT_CENTS, type Child, type TransferDirection } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AmountInput, type TypedAmount } from '@/components/amount-input';
import { AppText } from '@/components/app-text';
import { Column } from '@/components/layout';
import type { Ink } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { useBankMoney } from '../use-bank-money';

interface Props extends TypedAmount {
  child: Child;
  direction: TransferDirection;
}

/** The amount being typed, over what it would do or why it can't be sent. */
export function AmountPreview({ child, direction, ...amount }: Props): ReactNode {
  const { transfers, goals, format } = useTexts();
  const bankCents = usePhoneState(({ family }) => family.guardian?.balanceCents ?? 0);
  const amountCents = format.centsOf(amount.value);
  const toChild = direction === 'to_child';
  const availableCents = toChild ? bankCents : child.availableCents;
  const bankMoney = useBankMoney();
  const available = (toChild ? bankMoney : format.money)(availableCents);

  function remark(): [text: string, ink: Ink] {
    if (amountCents === 0) return [transfers.needsAmount(available), 'quiet'];
    if (amountCents > MAX_AMOUNT_CENTS)
      return [transfers.aboveCeiling(format.money(MAX_AMOUNT_CENTS)), 'danger'];
    if (amountCents > availableCents)
      return [
        toChild ? transfers.bankIsShort(available) : transfers.childIsShort(child.firstName, available),
        'waiting',
      ];
    return [
      transfers.afterwards(
        child.firstName,
        format.money(child.availableCents + (toChild ? amountCents : -amountCents)),
      ),
      'quiet',
    ];
  }
  const [text, ink] = remark();
  const tellsChildsMoney =
    !toChild || (amountCents > 0 && amountCents <= Math.min(bankCents, MAX_AMOUNT_CENTS));

  return (
    <Column middle>
      <AmountInput ownKeypad {...amount}>
        <AppText aria-live="polite" kind="detail" ink={ink} centred>
          {text}
        </AppText>
        {child.savedCents > 0 && tellsChildsMoney && (
          <AppText kind="detail" ink="quiet" centred>
            {goals.alsoSaved(format.money(child.savedCents))}
          </AppText>
        )}
      </AmountInput>
    </Column>
  );
}
