import { RESCUE_HOURS } from './bounds';
import { isAdultOnly } from './categories';

export const REQUEST_KINDS = ['money', 'purchase', 'lost_card', 'goal', 'save', 'withdraw', 'task'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

/** `always` also allows the shop. */
export const PASS_SCOPES = ['once', 'always'] as const;
export type PassScope = (typeof PASS_SCOPES)[number];

const HOUR_MS = 3_600_000;

/** Why a purchase can be neither asked for nor given a pass, or null if it can. */
export function whyNoPass(
  { mcc, obstacles }: { mcc: string; obstacles: readonly string[] },
  declinedAt: Date,
  now: Date,
): 'not_declined' | 'adult_only' | 'inactive_card' | 'too_old' | null {
  if (obstacles.length === 0) return 'not_declined';
  if (isAdultOnly(mcc)) return 'adult_only';
  if (obstacles.includes('blocked')) return 'inactive_card';
  return now.getTime() - declinedAt.getTime() > RESCUE_HOURS * HOUR_MS ? 'too_old' : null;
}
