import { refusalCodeSchema } from '@/api/problem';
import type { Emblem } from '@/constants/icons';
import type { Texts } from '@/i18n/use-texts';
import type { TrackedTransfer } from '@/store/transfers.slice';

/** How a transfer stands, in the words that its own screen, Home and a toast all use. */
export function describeTransfer(
  { order, outcome, refusal, work }: TrackedTransfer,
  { transfers, common }: Texts,
): Emblem & { title: string; detail?: string } {
  if (outcome?.status === 'completed')
    return { icon: 'check', ink: 'accent', title: transfers.completed[order.direction] };
  // An id that only this phone knows is taken only by this phone's own discard.
  if (refusal === 'id_reused') return { icon: 'check', ink: 'accent', ...transfers.discarded };
  if (outcome || refusal) {
    const detail = common.problems[refusal ?? refusalCodeSchema.parse(outcome?.failureReason)];
    return { icon: 'alert', ink: 'danger', title: transfers.refused, detail };
  }
  return { icon: 'clock', ink: 'waiting', ...transfers.pending[work ?? 'unconfirmed'] };
}
