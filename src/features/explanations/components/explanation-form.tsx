import { optionalText, TEXT_LIMITS, type Entry } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Notice, ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { NO_ATTACHMENTS } from '@/features/outbox/attachment';
import { enqueue } from '@/features/outbox/outbox.service';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectQueue } from '@/store/outbox.slice';

import { explanationOf } from '../explanation.selectors';
import { useAttachments } from '../use-attachments';

import { AttachmentComposer } from './attachment-composer';

const schema = z.object({ text: optionalText(TEXT_LIMITS.explanation) });

/** `children` shows what is being explained. */
export function ExplanationForm({ entry, children }: { entry: Entry; children: ReactNode }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const leave = useLeave();
  const earlier = explanationOf(entry, usePhoneState(selectQueue));
  const draft = useAttachments(earlier ?? NO_ATTACHMENTS);
  const [triedEmpty, setTriedEmpty] = useState(false);
  const form = useCheckedForm({
    initialValues: { text: earlier?.text ?? '' },
    schema,
    changedElsewhere: draft.changed,
    async onSubmit({ text }) {
      const attachments = await draft.finish();
      if (!text && !attachments.audio && !attachments.photo) {
        setTriedEmpty(true);
        return false;
      }
      await dispatch(enqueue(entry.childId, { kind: 'explanation', entryId: entry.id, text }, attachments));
      leave();
    },
  });
  const stillEmpty =
    triedEmpty && !draft.audio && !draft.photo && !draft.recording && !form.values.text.trim();

  const footer = (
    <>
      {stillEmpty && <Notice icon="microphone" ink="danger" text={t.explanations.needsContent} />}
      <ProblemNotice problem={form.problem} />
      <Button icon="send" label={t.explanations.send} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Page title={t.explanations.explain} exit="close" footer={footer}>
      {children}
      <AttachmentComposer draft={draft} />
      <Field
        icon="note"
        label={t.explanations.text}
        multiline
        limit={TEXT_LIMITS.explanation}
        {...form.field('text')}
      />
      <DiscardGuard when={form.unsaved} />
    </Page>
  );
}
