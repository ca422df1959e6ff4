import type { Core } from '../../core/core';
import { explanations } from '../explanations/explanations';

import { findPurchaseToExplain } from './purchase-explanations';
import { PurchaseService } from './purchase.service';

export function purchases(core: Core): PurchaseService {
  core.serviceOf(explanations).addTarget('entry', findPurchaseToExplain);
  return new PurchaseService(core);
}
