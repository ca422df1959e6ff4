import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';
import { explanations } from '../explanations/explanations';

import { findPurchaseToExplain } from './purchase-explanations';
import { Purchases } from './purchase.model';
import { PurchaseService } from './purchase.service';

export function purchases(core: Core): PurchaseService {
  core.serviceOf(explanations).addTarget('entry', findPurchaseToExplain);
  core.childData.push(childData(Purchases, { copy: { pagedBy: 'createdAt' }, erasure: 'keep' }));
  return new PurchaseService(core);
}
