import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Column, Panel, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { corners, gaps, tintOf } from '@/constants/tokens';
import { useTrouble } from '@/features/outbox/use-trouble';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { STANDING_LOOKS, statusOf } from '../describe-request';
import type { ShownRequest } from '../shown-request';
import { useAnswerSeen } from '../use-answer-seen';

import { CancelButton } from './cancel-button';
import { GuardianReply } from './guardian-reply';
import { WishLine } from './wish-line';

interface Props {
  request: ShownRequest;
  /** The whole row is in view, so its answer counts as seen. */
  onScreen?: boolean;
}

/** One of a child's own requests in a list. */
export function RequestRow({ request, onScreen = false }: Props): ReactNode {
  const t = useTexts();
  const palette = usePalette();
  const trouble = useTrouble(request.id);
  const isNews = useAnswerSeen(request.onServer, onScreen);
  const { sign, ink } = STANDING_LOOKS[request.standing];
  const open = (): void => router.navigate(`/request/${request.id}`);

  return (
    <Panel
      role="group"
      aria-label={request.reason}
      gap="sm"
      style={[styles.card, { borderColor: palette[isNews ? 'accent' : 'card'] }]}
    >
      <WishLine request={request} numberOfLines={2} onPress={open}>
        <Amount size="card">{t.format.money(request.amountCents)}</Amount>
      </WishLine>
      <Row gap="xs" style={[styles.standing, { backgroundColor: tintOf(palette[ink]) }]}>
        <Touchable onPress={open} style={styles.status}>
          <Drawing name={sign} size={32} />
          <Column grow>
            <AppText kind="smallStrong">{trouble?.title ?? statusOf(request, t)}</AppText>
          </Column>
          {isNews && <Pill solid ink="accent" label={t.requests.isNew} />}
        </Touchable>
        <CancelButton iconOnly request={request} />
      </Row>
      <GuardianReply request={request} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: gaps.md - 2, borderWidth: 2, borderRadius: corners.hero },
  standing: { borderRadius: corners.row },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: gaps.md, paddingHorizontal: gaps.sm },
});
