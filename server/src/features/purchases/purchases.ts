import type { Core } from '../../core/core';
import { explanations } from '../explanations/explanations';

import { revisePurchaseEntry } from './purchase-explanations';
import { PurchaseService } from './purchase.service';

export function purchases(core: Core): PurchaseService {
  core.serviceOf(explanations).addTarget('entry', revisePurchaseEntry);
  return new PurchaseService(core);
}
