import type { MoneyRequest } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Panel, Row } from '@/components/layout';
import { ChildLine } from '@/features/children/components/child-line';
import { AttachedMedia } from '@/features/explanations/components/attached-media';
import { PicturedWords } from '@/features/explanations/components/pictured-words';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import type { Attachments } from '@/store/drafts.slice';
import { selectChild } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

interface Props {
  request: MoneyRequest;
  attachments?: Attachments;
  children?: ReactNode;
}

/** What was asked for and why, over whatever can be said or done about it. */
export function RequestSummary({
  request: { childId, amountCents, reason, picture, createdAt },
  attachments,
  children,
}: Props): ReactNode {
  const { format } = useTexts();
  const now = useNow();
  const asker = usePhoneState((state) => selectIsGuardian(state) && selectChild(state, childId));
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
      <PicturedWords text={reason} picture={picture} />
      <AttachedMedia {...attachments} />
      {children}
    </Panel>
  );
}
