import type { Allowance } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import type { Command } from '@/features/commands/command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useTexts } from '@/i18n/use-texts';

import { pauseAllowance, skipAllowance } from '../allowance-commands';

interface Props {
  allowance: Allowance;
  busy: boolean;
  act: (command: Command) => void;
}

/** Says that an allowance is paused or behind, with the way out of each. */
export function AllowanceStanding({ allowance, busy, act }: Props): ReactNode {
  const { allowances, format } = useTexts();
  const { paused, unpaidOn, unpaidCents, nextDueOn, skipOn } = allowance;
  if (paused) {
    return (
      <Notice icon="pause" ink="waiting" title={allowances.paused} text={allowances.whilePaused}>
        <OnlineButton
          icon="play"
          label={allowances.resume}
          busy={busy}
          onPress={() => act(pauseAllowance(allowance, false))}
        />
      </Notice>
    );
  }
  if (!unpaidOn) return null;

  return (
    <Notice
      icon="clock"
      ink="waiting"
      title={allowances.unpaid}
      text={allowances.whileUnpaid(format.money(unpaidCents), format.date(unpaidOn), format.date(nextDueOn))}
      detail={skipOn ? allowances.movesSkip(format.date(skipOn)) : undefined}
    >
      <OnlineButton
        look="plain"
        label={allowances.skipUnpaid}
        busy={busy}
        onPress={() => act(skipAllowance(allowance, unpaidOn))}
      />
    </Notice>
  );
}
