import type { Denomination } from '@pataca/domain';

const SILVER = { fill: '#E2E6E8', edge: '#FFFFFF' };
const BRONZE = { fill: '#E9C45F', edge: '#FBE9B0' };
const COPPER = { fill: '#DD9A6F', edge: '#F6D2B8' };

/** The colours of the real notes and coins, which also grow with their worth. `width` is in points. */
export const CASH_LOOKS: Record<Denomination, { fill: string; edge: string; width: number }> = {
  20_000: { fill: '#C9C6BE', edge: '#EDEBE6', width: 70 },
  10_000: { fill: '#7FD6DE', edge: '#CDF2F5', width: 76 },
  5000: { fill: '#D9A86C', edge: '#F6E2C6', width: 73 },
  2000: { fill: '#FBE36B', edge: '#FFF6C2', width: 70 },
  1000: { fill: '#F58F85', edge: '#FDD3CE', width: 68 },
  500: { fill: '#C9A4E4', edge: '#EBDAF7', width: 66 },
  200: { fill: '#93BCF0', edge: '#D3E4FB', width: 64 },
  100: { fill: SILVER.fill, edge: '#E0AC2B', width: 44 },
  50: { ...SILVER, width: 38 },
  25: { ...BRONZE, width: 41 },
  10: { ...BRONZE, width: 34 },
  5: { ...COPPER, width: 36 },
  1: { ...COPPER, width: 30 },
};
