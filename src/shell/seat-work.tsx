import { keepCommandsTrue } from '@/features/commands/keep-commands-true';
import { lockAfterAbsence } from '@/features/lock/auto-lock';
import { keepSending } from '@/features/outbox/send-queue';
import { keepPushOffSharedDevice } from '@/features/people/withdraw-push';
import { keepEndingRetired } from '@/features/session/retired-tokens';
import { keepSignInsListed } from '@/features/session/sign-ins';
import { keepMailLanguage } from '@/features/settings/mail-language';
import { stayLive } from '@/features/sync/stay-live';
import { keepSettlingTransfers } from '@/features/transfers/transfer.service';
import { usePhoneState } from '@/store/hooks';

import { useWork } from './use-work';

const AT_ALL_TIMES = [lockAfterAbsence, keepEndingRetired];
const WHILE_SIGNED_IN = [
  stayLive,
  keepSending,
  keepCommandsTrue,
  keepSettlingTransfers,
  keepMailLanguage,
  keepSignInsListed,
  keepPushOffSharedDevice,
];

/** Runs for every seat, whoever is in, so none of these jobs may draw, speak or notify. */
export function SeatWork(): null {
  const signedIn = usePhoneState(({ session }) => session.hasPin);
  useWork(AT_ALL_TIMES);
  useWork(WHILE_SIGNED_IN, signedIn);
  return null;
}
