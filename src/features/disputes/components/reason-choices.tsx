import { DISPUTE_REASONS } from '@pataca/domain';
import type { ReactNode } from 'react';

import { OptionList } from '@/components/options';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

export function ReasonChoices({ value, onChangeText }: FieldBinding): ReactNode {
  const { why, reasons } = useTexts().disputes;
  const options = DISPUTE_REASONS.map((reason) => ({ value: reason, label: reasons[reason] }));
  return <OptionList name={why} options={options} chosen={value} onChoose={onChangeText} />;
}
