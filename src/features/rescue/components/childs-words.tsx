import type { MoneyRequest } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { AttachedMedia } from '@/features/explanations/components/attached-media';
import { PicturedWords } from '@/features/explanations/components/pictured-words';
import { attachmentsOf } from '@/features/outbox/attachment';
import type { Decline } from '@/features/statement/retry-outlook';
import { shopTitle } from '@/features/statement/shop-title';
import { useTexts } from '@/i18n/use-texts';

/** What the child added to the request, if it says more than the shop's name. */
export function ChildsWords({
  request,
  decline: { purchase },
}: {
  request: MoneyRequest;
  decline: Decline;
}): ReactNode {
  const { reason, picture, justification } = request;
  const namesTheShop = [purchase.shopName, shopTitle(purchase, useTexts())].includes(reason);
  if (namesTheShop && !justification) return null;
  return (
    <Panel>
      {!namesTheShop && <PicturedWords text={reason} picture={picture} />}
      <AttachedMedia {...attachmentsOf(justification)} />
    </Panel>
  );
}
