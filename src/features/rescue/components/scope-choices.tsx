import { PASS_SCOPES, type PassScope } from '@pataca/domain';
import type { ReactNode } from 'react';

import { OptionList } from '@/components/options';
import { useTexts } from '@/i18n/use-texts';

export function ScopeChoices({
  chosen,
  onChoose,
}: {
  chosen: PassScope;
  onChoose: (scope: PassScope) => void;
}): ReactNode {
  const { allow, scopes } = useTexts().rescue;
  const options = PASS_SCOPES.map((value) => ({
    value,
    label: scopes[value].title,
    detail: scopes[value].detail,
  }));
  return <OptionList name={allow} options={options} chosen={chosen} onChoose={onChoose} />;
}
