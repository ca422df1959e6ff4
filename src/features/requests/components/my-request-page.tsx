import type { Child } from '@pataca/domain';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { Cash } from '@/components/cash';
import { Column, Panel } from '@/components/layout';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { corners } from '@/constants/tokens';
import { AttachedMedia } from '@/features/explanations/components/attached-media';
import { QueueTrouble } from '@/features/outbox/components/queue-trouble';
import { useTrouble } from '@/features/outbox/use-trouble';
import { goBack } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';

import { STANDING_LOOKS, storyOf } from '../describe-request';
import { isWaiting, type ShownRequest } from '../shown-request';
import { useAnswerSeen } from '../use-answer-seen';

import { CancelButton } from './cancel-button';
import { GuardianReply } from './guardian-reply';
import { canWish, SaveUpButton } from './save-up-button';
import { WishLine } from './wish-line';

interface Props {
  request: ShownRequest;
  child: Child;
  /** The form that reopens it when it can't be sent, for a kind other than `money`. */
  mendAt?: Href;
  /** What the answer leads to, in place of Done. */
  next?: { says: string; button: ReactNode };
}

/** One of a child's own requests, from the moment it is sent to its answer. */
export function MyRequestPage({ request, child, mendAt, next }: Props): ReactNode {
  const t = useTexts();
  const words = t.requests;
  const { id, kind, standing, reason, amountCents, onServer } = request;
  const trouble = useTrouble(id);
  useAnswerSeen(onServer, true);
  const { sign, ink } = STANDING_LOOKS[standing];
  const { title, detail } = storyOf(request, child, t);
  const asked = t.requestKinds[kind].asked(t.format.money(amountCents), reason);
  const shownCents = onServer?.approvedAmountCents ?? amountCents;
  const arrived = standing === 'approved' && kind !== 'goal';
  const offersSaving = standing === 'declined' && (kind === 'money' || kind === 'purchase') && canWish(child);
  const unpaid = standing === 'declined' || standing === 'cancelled';
  const form: Href | undefined = kind === 'money' ? { pathname: '/ask', params: { mend: id } } : mendAt;

  const says = [
    asked,
    ...(trouble ? [trouble.title, trouble.reason, trouble.refused && t.outbox.says.mend] : [title, detail]),
    onServer?.guardianReply && words.says.reply(onServer.guardianReply),
    isWaiting(request) && words.says.cancel,
    offersSaving && t.piggy.says.saveUp,
    next?.says,
  ];
  const footer = standing !== 'unsent' && (
    <>
      {offersSaving && <SaveUpButton like={id} />}
      {next?.button ?? <Button icon="check" label={t.common.done} onPress={goBack} />}
    </>
  );

  return (
    <Page title={words.one} exit="close" says={says} footer={footer}>
      <Column role="group" aria-label={reason} gap="md" middle>
        <Spotlight icon={sign} ink={ink} title={title} detail={trouble ? undefined : detail} />
        <QueueTrouble
          itemId={id}
          onMend={form && standing !== 'cancelling' ? () => router.replace(form) : undefined}
        />
        <GuardianReply request={request} />
        <Panel style={styles.wish}>
          <WishLine request={request} says={asked}>
            <Amount size="card" ink={arrived ? 'moneyIn' : unpaid ? 'quiet' : 'text'} struck={unpaid}>
              {t.format[arrived ? 'signedMoney' : 'money'](shownCents)}
            </Amount>
          </WishLine>
          {!unpaid && <Cash cents={shownCents} centred />}
          <AttachedMedia {...request} />
        </Panel>
        <CancelButton request={request} />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  wish: { borderRadius: corners.hero },
});
