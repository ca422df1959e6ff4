import { newRuledChild } from './ruled-child';

export const TOY_SHOP = { merchant: 'PAG*BRINQUEDOS PIÃO', mcc: '5945' };

/** Luna has R$24.50 and no place switched on, and was just declined for a toy of R$29.90. */
export async function newDeclinedChild(server, options) {
  const family = await newRuledChild(server, { childCents: 2450, categories: [], ...options });
  return { ...family, decline: await family.visit(2990, TOY_SHOP) };
}
