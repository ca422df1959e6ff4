import { MAX_BONUS_PERCENT, percentOf } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Options } from '@/components/options';
import { Section } from '@/components/section';
import { useTexts } from '@/i18n/use-texts';

const USUAL_PERCENTS = [0, 1, 2, 5, MAX_BONUS_PERCENT];
const EXAMPLE_CENTS = 10_000;

interface Props {
  chosen: number;
  /** The goal's bonus as it stands. */
  current: number;
  /** The other guardian who pays it, and who alone may raise it. */
  otherPayer: string | null;
  onChoose: (percent: number) => void;
}

export function BonusChoices({ chosen, current, otherPayer, onChoose }: Props): ReactNode {
  const { goals, format } = useTexts();
  const offered = [...new Set([...USUAL_PERCENTS, current])]
    .filter((percent) => otherPayer === null || percent <= current)
    .sort((one, other) => one - other)
    .map((value) => ({ value, label: value > 0 ? `${value}%` : goals.bonus.none }));
  const example = goals.bonus.example(
    format.roundMoney(percentOf(EXAMPLE_CENTS, chosen)),
    format.roundMoney(EXAMPLE_CENTS),
  );

  return (
    <Section title={goals.bonus.title}>
      <Options stretched name={goals.bonus.title} options={offered} chosen={chosen} onChoose={onChoose} />
      <AppText kind="small" ink="quiet">
        {otherPayer ? goals.form.onlyPayer(otherPayer) : chosen > 0 ? example : goals.bonus.invitation}
      </AppText>
    </Section>
  );
}
