import { optionalText, PICTURES, type Picture } from '@pataca/domain';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { useTrouble, type ToldTrouble } from '@/features/outbox/use-trouble';
import { useCheckedForm, type FieldBinding } from '@/hooks/use-checked-form';
import { draftDropped, draftKept, type Attachments } from '@/store/drafts.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import type { Said } from './explanation.selectors';
import { useAttachments, type AttachmentDraft } from './use-attachments';

interface Options<More extends z.ZodRawShape> {
  /** Of the draft. */
  name: string;
  said: Partial<Said> | null | undefined;
  /** The queued item that the form was reopened from. */
  queuedId: string | undefined;
  textLimit: number;
  /** The form's other fields. */
  more: { schema: z.ZodObject<More>; values: Record<keyof More, string> };
  onSubmit: (said: Said, more: z.output<z.ZodObject<More>>) => Promise<void>;
}

export interface MessageForm<Name extends PropertyKey = never> {
  field: (name: (Name & string) | 'text') => FieldBinding;
  picture: Picture | null;
  choose: (picture: Picture) => void;
  media: AttachmentDraft;
  /** There are words, a clip or a photo. */
  saysMore: boolean;
  /** Send was pressed with nothing said. */
  lacksContent: boolean;
  /** Why a file of the item that was reopened didn't go. Null once it is replaced or removed. */
  fileTrouble: ToldTrouble | null;
  button: ReturnType<typeof useCheckedForm>['button'];
  guard: { when: boolean; onDiscard: () => void };
}

/** A form in which a child says something by picture, voice, photo or words. Any one of them is enough. */
export function useMessageForm<More extends z.ZodRawShape>(options: Options<More>): MessageForm<keyof More> {
  const { name, said, textLimit, more, onSubmit } = options;
  const dispatch = usePhoneDispatch();
  const [kept] = useState(usePhoneState(({ drafts }) => drafts[name]));
  const [trouble] = useState(useTrouble(options.queuedId));
  const [opened] = useState<Attachments>({
    audio: said?.audio ?? null,
    photo: said?.photo ?? null,
    ...(trouble?.refused && trouble.file && { [trouble.file]: null }),
  });
  const [tried, setTried] = useState(false);
  const media = useAttachments(kept?.attachments ?? opened);
  // The form's own value changes only with the next render.
  const tapped = useRef<Picture | null>(null);
  const dropDraft = (): void => void dispatch(draftDropped(name));

  const ownFields = z.object({
    text: optionalText(textLimit),
    picture: z.enum(PICTURES).nullable().catch(null),
  });
  const form = useCheckedForm({
    initialValues: kept?.values ?? { text: said?.text ?? '', picture: said?.picture ?? '', ...more.values },
    schema: z.intersection(ownFields, more.schema),
    changedElsewhere: media.changed || kept !== undefined,
    async onSubmit(input) {
      const [text, picture] = [input.text, tapped.current ?? input.picture];
      const { audio, photo } = await media.finish();
      if (!text && !picture && !audio && !photo) return false;
      await onSubmit({ text, picture, audio, photo }, input);
      dropDraft();
    },
  });

  const { values, unsaved, busy } = form;
  const { audio, photo, recording } = media;
  useEffect(() => {
    if (!busy)
      dispatch(unsaved ? draftKept({ name, values, attachments: { audio, photo } }) : draftDropped(name));
  }, [dispatch, name, busy, unsaved, values, audio, photo]);

  const picture = ownFields.shape.picture.parse(values.picture);
  const hasWords = ownFields.shape.text.safeParse(values.text).data !== null;
  const saysMore = hasWords || (audio ?? photo ?? recording) !== null;
  return {
    field: form.field,
    picture,
    choose(chosen) {
      tapped.current = chosen;
      form.field('picture').onChangeText(chosen);
    },
    media,
    saysMore,
    lacksContent: tried && !saysMore && !picture,
    fileTrouble: trouble?.file && media[trouble.file] === opened[trouble.file] ? trouble : null,
    button: {
      ...form.button,
      onPress() {
        setTried(true);
        form.submit();
      },
    },
    guard: { when: unsaved, onDiscard: dropDraft },
  };
}
