import type { Child, MoneyRequest, PassScope } from '@pataca/domain';
import { useState } from 'react';

import { usePhone } from '@/device/use-phone';
import { useCommand, type CommandSender } from '@/features/commands/use-command';
import { approveRequest } from '@/features/requests/answer-commands';
import type { Decline } from '@/features/statement/retry-outlook';
import { shopTitle } from '@/features/statement/shop-title';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { givePass } from './pass-commands';
import type { RescuePlan } from './rescue-plan';

interface Rescue extends Omit<CommandSender, 'send'> {
  allow: (plan: RescuePlan, scope: PassScope) => void;
}

/** Approves the request if there is one, and otherwise gives the same answer unasked. */
export function useRescue({ id: entryId, purchase }: Decline, child: Child, request?: MoneyRequest): Rescue {
  const t = useTexts();
  const { newId } = usePhone().crypto;
  const guardianId = usePhoneState(selectGuardianId);
  const { send, ...sender } = useCommand();
  // The id stays until it is known to be used, so that pressing again cannot send the money twice.
  const [id, setId] = useState(newId);

  function allow({ sendCents: amountCents, reachCents }: RescuePlan, scope: PassScope): void {
    const { question, consequence, sends } = t.rescue;
    const command = request
      ? approveRequest(request, guardianId, { kind: 'purchase', scope, amountCents })
      : givePass(child.id, { id, entryId, scope, amountCents });
    void send(command, {
      confirm: {
        title: question(t.format.money(reachCents), child.firstName),
        detail: [
          consequence[scope](shopTitle(purchase, t)),
          amountCents && sends(t.format.money(amountCents)),
        ]
          .filter(Boolean)
          .join(' '),
      },
      onDone: () => setId(newId()),
    });
  }
  return { ...sender, allow };
}
