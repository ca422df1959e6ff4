import { DISPUTE_REASONS } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Section } from '@/components/section';
import { corners } from '@/constants/tokens';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

export function ReasonChoices({ value, onChangeText }: FieldBinding): ReactNode {
  const { why, reasons } = useTexts().disputes;
  return (
    <Section title={why}>
      <Column role="radiogroup" aria-label={why} gap="sm">
        {DISPUTE_REASONS.map((reason) => (
          <Choice
            key={reason}
            label={reasons[reason]}
            chosen={reason === value}
            onPress={() => onChangeText(reason)}
            style={{ borderRadius: corners.row }}
          >
            <Column grow>
              <AppText kind="strong">{reasons[reason]}</AppText>
            </Column>
            {reason === value && <Icon name="check" ink="accent" />}
          </Choice>
        ))}
      </Column>
    </Section>
  );
}
