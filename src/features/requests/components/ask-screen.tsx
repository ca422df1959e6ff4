import {
  countCodePoints,
  MAX_AMOUNT_CENTS,
  MAX_PENDING_REQUESTS,
  PICTURES,
  TEXT_LIMITS,
  type Child,
} from '@pataca/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useAmountText } from '@/components/amount-input';
import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/discard-guard';
import { ErrorLine } from '@/components/error-line';
import { Field } from '@/components/field';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { AttachmentComposer } from '@/features/explanations/components/attachment-composer';
import { PictureChoices } from '@/features/explanations/components/picture-choices';
import type { Said } from '@/features/explanations/explanation.selectors';
import { gistOf } from '@/features/explanations/gist';
import { SAVED_UP_FOR } from '@/features/explanations/offered-pictures';
import { useMessageForm } from '@/features/explanations/use-message-form';
import { enqueue } from '@/features/outbox/outbox.service';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useSuggestedCents } from '@/hooks/use-suggested-cents';
import { useTexts, type Texts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { cancelRequest } from '../request.service';
import { selectShownRequest, selectWaitingCount, type ShownRequest } from '../shown-request';
import { useShowRequest } from '../use-show-request';

import { AmountChooser } from './amount-chooser';

const FORMS = {
  money: { textLimit: TEXT_LIMITS.reason, likely: undefined, quickCents: undefined },
  goal: { textLimit: TEXT_LIMITS.goalName, likely: SAVED_UP_FOR, quickCents: [2000, 5000, 10_000, 20_000] },
};

/** Leaves out a reason that the app filled in, which would not follow a change of picture, and one too long for this form. */
function saidIn({ reason, picture, audio, photo }: ShownRequest, t: Texts, textLimit: number): Said {
  const wordless = { text: null, picture, audio, photo };
  return gistOf(wordless, t) === reason || countCodePoints(reason) > textLimit
    ? wordless
    : { ...wordless, text: reason };
}

/**
 * The route may suggest `cents` and a `picture`, name a request to start from in `like`,
 * or name in `mend` an unsent one that this replaces.
 */
export function AskScreen({ child, kind = 'money' }: { child: Child; kind?: keyof typeof FORMS }): ReactNode {
  const t = useTexts();
  const words = { ...t.requests, ...(kind === 'goal' && t.piggy.wish) };
  const { textLimit, likely, quickCents } = FORMS[kind];
  const dispatch = usePhoneDispatch();
  const { picture, like, mend } = useLocalSearchParams<{ picture?: string; like?: string; mend?: string }>();
  const replaced = usePhoneState((state) => selectShownRequest(state, mend));
  const model = usePhoneState((state) => selectShownRequest(state, mend ?? like));
  const suggestedCents = useSuggestedCents();
  const waiting =
    usePhoneState((state) => selectWaitingCount(state, kind)) - Number(replaced?.standing === 'queued');
  const showRequest = useShowRequest();
  const amount = useAmountRule({
    missing: words.needsAmount,
    tooMuch: words.aboveCeiling(t.format.roundMoney(MAX_AMOUNT_CENTS)),
  });
  const form = useMessageForm({
    name: ['ask', kind, mend, like, suggestedCents, picture].join(' '),
    said: model ? saidIn(model, t, textLimit) : { picture: PICTURES.find((each) => each === picture) },
    queuedId: mend,
    textLimit,
    more: {
      schema: z.object({ amount }),
      values: { amount: useAmountText()(model?.amountCents ?? suggestedCents) },
    },
    async onSubmit(said, { amount: amountCents }) {
      const wish = { amountCents, reason: gistOf(said, t), picture: said.picture ?? 'other' };
      const id = await dispatch(enqueue(child.id, { kind: 'request', ...wish, about: { kind } }, said));
      if (replaced) await dispatch(cancelRequest(replaced.id));
      showRequest(id);
    },
  });
  const tooMany = waiting >= MAX_PENDING_REQUESTS && !form.button.busy;

  const myRequests = {
    icon: 'requests',
    label: words.mine,
    onPress: () => router.navigate('/my-requests'),
  } as const;
  const cents = t.format.centsOf(form.field('amount').value);
  const says = tooMany
    ? [t.common.problems.too_many_pending]
    : [
        cents > 0 ? words.says.asking(t.format.money(cents)) : words.says.howMuch,
        form.picture ? t.pictures.names[form.picture] : !form.saysMore && words.says.whatFor,
        t.explanations.says.send,
      ];
  const unsaid = form.picture || form.saysMore ? undefined : words.says.whatFor;
  const missing = cents > 0 ? unsaid : words.says.howMuch;
  const footer = (
    <>
      {tooMany && (
        <Notice icon="clock" ink="waiting" text={t.common.problems.too_many_pending}>
          <Button look="tonal" {...myRequests} />
        </Notice>
      )}
      <Button icon="send" label={words.send} says={missing} disabled={tooMany} {...form.button} />
    </>
  );
  return (
    <Page title={words.ask} exit="close" says={says} action={<IconButton {...myRequests} />} footer={footer}>
      <AmountChooser question={words.howMuch} quickCents={quickCents} {...form.field('amount')} />
      <Section title={words.whatFor}>
        <PictureChoices label={words.whatFor} likely={likely} chosen={form.picture} onChoose={form.choose} />
        {form.lacksContent && <ErrorLine>{words.needsReason}</ErrorLine>}
        <AttachmentComposer draft={form.media} trouble={form.fileTrouble} />
        <Field
          icon="edit"
          label={words.reason}
          placeholder={words.reasonHint}
          limit={textLimit}
          {...form.field('text')}
        />
      </Section>
      <DiscardGuard {...form.guard} />
    </Page>
  );
}

export const WishScreen = ({ child }: { child: Child }): ReactNode => <AskScreen child={child} kind="goal" />;
