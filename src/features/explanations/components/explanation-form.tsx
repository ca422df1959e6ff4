import { TEXT_LIMITS, type Entry, type Picture } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/discard-guard';
import { ErrorLine } from '@/components/error-line';
import { Field } from '@/components/field';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { enqueue } from '@/features/outbox/outbox.service';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectQueue } from '@/store/outbox.slice';

import { explanationOf } from '../explanation.selectors';
import { picturesSoldAt } from '../offered-pictures';
import { useMessageForm } from '../use-message-form';

import { AttachmentComposer } from './attachment-composer';
import { PictureChoices } from './picture-choices';

interface Props {
  entry: Entry;
  /** The form opens with what was said before. Otherwise a tap on a picture is the whole explanation. */
  changing: boolean;
  /** The purchase, as it is read aloud. */
  about: string;
  /** Stands at the foot until there is something to send. */
  lastStep: ReactNode;
  onQueued: () => Promise<void>;
  /** Shows what is being explained. */
  children: ReactNode;
}

export function ExplanationForm({ entry, changing, about, lastStep, onQueued, children }: Props): ReactNode {
  const words = useTexts().explanations;
  const dispatch = usePhoneDispatch();
  const [{ said, queuedId }] = useState(explanationOf(entry, usePhoneState(selectQueue)));
  const form = useMessageForm({
    name: `explain ${entry.id}`,
    said: changing ? said : null,
    queuedId,
    textLimit: TEXT_LIMITS.explanation,
    more: { schema: z.object({}), values: {} },
    async onSubmit({ text, picture, ...attachments }) {
      await dispatch(
        enqueue(entry.childId, { kind: 'explanation', entryId: entry.id, text, picture }, attachments),
      );
      await onQueued();
    },
  });
  const oneTap = !changing && !form.saysMore;

  function choose(picture: Picture): void {
    form.choose(picture);
    if (oneTap) form.button.onPress();
  }

  const onSend = form.picture || form.saysMore ? words.thanks : words.needsContent;
  const send = <Button icon="send" label={words.send} says={onSend} {...form.button} />;
  return (
    <Page
      title={words.explain}
      exit="close"
      says={[about, words.whatWasIt, words.says.ways, !oneTap && words.says.send]}
      footer={oneTap && !form.button.problem ? lastStep : send}
    >
      {children}
      <Section title={words.whatWasIt}>
        <PictureChoices
          label={words.whatWasIt}
          likely={picturesSoldAt(entry.purchase?.category ?? 'other')}
          chosen={form.picture}
          onChoose={choose}
        />
        {form.lacksContent && <ErrorLine>{words.needsContent}</ErrorLine>}
        <AttachmentComposer draft={form.media} trouble={form.fileTrouble} />
        <Field
          icon="edit"
          label={words.text}
          multiline
          limit={TEXT_LIMITS.explanation}
          {...form.field('text')}
        />
      </Section>
      <DiscardGuard {...form.guard} />
    </Page>
  );
}
