import type { MoneyRequest } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { IconTile } from '@/components/icon-tile';
import { Panel, Row } from '@/components/layout';
import { ChildLine } from '@/features/children/components/child-line';
import { AttachedMedia } from '@/features/explanations/components/attached-media';
import type { Attachments } from '@/features/outbox/attachment';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { selectChild } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { splitReason, WISH_EMBLEMS } from '../wishes';

interface Props {
  request: Pick<MoneyRequest, 'childId' | 'amountCents' | 'reason' | 'createdAt'>;
  attachments?: Attachments;
  children?: ReactNode;
}

/** What was asked for and why, over whatever can be said or done about it. */
export function RequestSummary({
  request: { childId, amountCents, reason, createdAt },
  attachments,
  children,
}: Props): ReactNode {
  const { format } = useTexts();
  const now = useNow();
  const asker = usePhoneState((state) => selectIsGuardian(state) && selectChild(state, childId));
  const { wish } = splitReason(reason);
  const when = format.dayAndTime(createdAt, now);

  return (
    <Panel role="group" aria-label={reason}>
      {asker ? (
        <ChildLine child={asker} detail={when} amount={format.money(amountCents)} />
      ) : (
        <Row spread>
          <Amount size="card">{format.money(amountCents)}</Amount>
          <AppText kind="detail" ink="quiet">
            {when}
          </AppText>
        </Row>
      )}
      <Row>
        {wish && <IconTile {...WISH_EMBLEMS[wish]} />}
        <AppText>{reason}</AppText>
      </Row>
      <AttachedMedia {...attachments} />
      {children}
    </Panel>
  );
}
