import { MAX_BONUS_PERCENT, percentOf } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { Row } from '@/components/layout';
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
    .sort((one, other) => one - other);
  const labelOf = (percent: number): string => (percent > 0 ? `${percent}%` : goals.bonus.none);
  const example = goals.bonus.example(
    format.roundMoney(percentOf(EXAMPLE_CENTS, chosen)),
    format.roundMoney(EXAMPLE_CENTS),
  );

  return (
    <Section title={goals.bonus.title}>
      <Row role="radiogroup" aria-label={goals.bonus.title} gap="xs" wrap>
        {offered.map((percent) => (
          <Choice
            key={percent}
            label={labelOf(percent)}
            chosen={percent === chosen}
            onPress={() => onChoose(percent)}
            style={{ flexGrow: 1 }}
          >
            <AppText kind="smallStrong" ink={percent === chosen ? 'accent' : 'text'}>
              {labelOf(percent)}
            </AppText>
          </Choice>
        ))}
      </Row>
      <AppText kind="small" ink="quiet">
        {otherPayer ? goals.form.onlyPayer(otherPayer) : chosen > 0 ? example : goals.bonus.invitation}
      </AppText>
    </Section>
  );
}
