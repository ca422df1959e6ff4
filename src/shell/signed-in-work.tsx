import { keepCommandsTrue } from '@/features/commands/keep-commands-true';
import { useNews } from '@/features/notifications/use-news';
import { keepSending } from '@/features/outbox/send-queue';
import { keepMailLanguage } from '@/features/settings/mail-language';
import { stayLive } from '@/features/sync/stay-live';
import { keepSettlingTransfers } from '@/features/transfers/transfer.service';

import { useWork } from './use-work';

const JOBS = [stayLive, keepSending, keepCommandsTrue, keepSettlingTransfers, keepMailLanguage];

/** Everything that runs for as long as someone is signed in, locked or not. */
export function SignedInWork(): null {
  useNews();
  useWork(JOBS);
  return null;
}
