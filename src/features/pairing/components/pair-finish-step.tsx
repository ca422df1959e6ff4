import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { isFinalRefusal } from '@/api/problem';
import { Button } from '@/components/button';
import { ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { usePhone } from '@/device/use-phone';
import type { PairingAttempt } from '@/features/session/credentials';
import { useTexts } from '@/i18n/use-texts';

import { pairThisPhone } from '../pairing-commands';
import type { CodeFault } from '../pairing.service';
import { useCommandOnOpening } from '../use-command-on-opening';

interface Props {
  attempt: PairingAttempt;
  resumed: boolean;
  onRefused: (fault: CodeFault) => void;
}

export function PairFinishStep({ attempt, resumed, onRefused }: Props): ReactNode {
  const t = useTexts();
  const deviceLabel = usePhone().modelName ?? t.pairing.unnamedPhone;
  const { busy, problem, sendAgain } = useCommandOnOpening(pairThisPhone(attempt, deviceLabel, resumed));

  const refused = problem !== null && isFinalRefusal(problem);
  const giveUp = useEffectEvent(() => onRefused(problem === 'too_many' ? 'tooManyDevices' : 'expired'));
  useEffect(() => {
    if (refused) giveUp();
  }, [refused]);

  return (
    <Page
      title={t.pairing.pairTitle}
      exit="back"
      says={t.pairing.finishing}
      footer={problem && <Button icon="retry" label={t.common.retry} busy={busy} onPress={sendAgain} />}
    >
      <Spotlight icon="clock" title={t.pairing.finishing} />
      <ProblemNotice problem={problem} />
    </Page>
  );
}
