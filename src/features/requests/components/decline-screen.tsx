import { decisionInput, TEXT_LIMITS, type MoneyRequest } from '@pataca/domain';
import type { ReactNode } from 'react';

import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { useCommand } from '@/features/commands/use-command';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { declineRequest } from '../answer-commands';

import { AnswerPage } from './answer-page';

export function DeclineScreen({ request }: { request: MoneyRequest }): ReactNode {
  const words = useTexts().requests;
  const command = useCommand();
  const leave = useLeave();
  const ownId = usePhoneState(selectGuardianId);
  const form = useCheckedForm({
    initialValues: { decision: 'decline', reply: '' },
    schema: decisionInput,
    command,
    onSubmit: ({ reply }) => command.send(declineRequest(request, ownId, reply), { onDone: leave }),
  });

  return (
    <AnswerPage
      title={words.declineTitle}
      request={request}
      button={{ label: words.declineTitle, ...form.button }}
    >
      <Field label={words.optionalReply} multiline limit={TEXT_LIMITS.reply} {...form.field('reply')} />
      <DiscardGuard when={form.unsaved} />
    </AnswerPage>
  );
}
