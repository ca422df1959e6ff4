import type { ReactNode } from 'react';

import type { FieldBinding } from '@/hooks/use-checked-form';

import { AmountInput } from './amount-input';
import { AppText } from './app-text';
import { Panel } from './layout';
import { QuickAmounts } from './quick-amounts';

interface Props extends FieldBinding {
  label: string;
  /** Shown in place of the label. */
  heading?: string;
  hint?: string;
  quickCents?: number[];
}

/** A form's amount, under its label. */
export function AmountPanel({ label, heading = label, hint, quickCents, ...amount }: Props): ReactNode {
  return (
    <Panel gap="sm">
      <AppText kind="eyebrow" ink="quiet" centred>
        {heading}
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
