import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { WhatIsKept } from '@/features/children/components/what-is-kept';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useSeen } from '@/hooks/use-seen';
import { useTexts } from '@/i18n/use-texts';

import { giveConsent } from '../privacy-commands';

export function ConsentPanel({ child: { id, status, consentedAt } }: { child: Child }): ReactNode {
  const { privacy, format } = useTexts();
  const command = useCommand();
  const consent = giveConsent(id);
  useSeen(consentedAt ? undefined : consent.subject);

  return (
    <WhatIsKept>
      {consentedAt && (
        <AppText kind="smallStrong" ink="accent">
          {privacy.consent.given(format.date(consentedAt))}
        </AppText>
      )}
      {!consentedAt && status === 'active' && (
        <>
          <AppText kind="smallStrong">{privacy.consent.question}</AppText>
          <OnlineButton
            label={privacy.consent.agree}
            {...command.button}
            onPress={() => void command.send(consent)}
          />
        </>
      )}
    </WhatIsKept>
  );
}
