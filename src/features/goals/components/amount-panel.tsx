import type { ReactNode } from 'react';

import { AmountInput } from '@/components/amount-input';
import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { QuickAmounts } from '@/components/quick-amounts';
import type { FieldBinding } from '@/hooks/use-checked-form';

interface Props extends FieldBinding {
  label: string;
  hint?: string;
  quickCents?: number[];
}

export function AmountPanel({ label, hint, quickCents, ...amount }: Props): ReactNode {
  return (
    <Panel gap="sm">
      <AppText kind="eyebrow" ink="quiet" centred>
        {label}
      </AppText>
      <AmountInput label={label} {...amount}>
        {hint && (
          <AppText kind="detail" ink="quiet" centred>
            {hint}
          </AppText>
        )}
      </AmountInput>
      {quickCents && <QuickAmounts options={quickCents} fill="background" {...amount} />}
    </Panel>
  );
}
