import { saoPauloDate, type MoneyRequest } from '@pataca/domain';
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

import { headlineOf } from '../request-kinds';

interface Props {
  request: MoneyRequest;
  attachments?: Attachments;
  children?: ReactNode;
}

/** What was asked for and why, over whatever can be said or done about it. */
export function RequestSummary({ request, attachments, children }: Props): ReactNode {
  const { childId, kind, amountCents, reason, picture, doneOn, createdAt } = request;
  const t = useTexts();
  const { format } = t;
  const now = useNow();
  const asker = usePhoneState((state) => selectIsGuardian(state) && selectChild(state, childId));
  const sentLater = doneOn !== null && doneOn !== saoPauloDate(new Date(createdAt));
  const when = sentLater ? t.tasks.doneOn(format.date(doneOn)) : format.dayAndTime(createdAt, now);

  return (
    <Panel role="group" aria-label={reason}>
      {asker ? (
        <ChildLine
          child={asker}
          detail={when}
          amount={amountCents > 0 ? format.money(amountCents) : undefined}
        />
      ) : (
        <Row spread>
          <Amount size="card">{format.money(amountCents)}</Amount>
          <AppText kind="detail" ink="quiet">
            {when}
          </AppText>
        </Row>
      )}
      {asker && kind !== 'money' && (
        <AppText kind="strong">{headlineOf(request, asker.firstName, t)}</AppText>
      )}
      {(kind !== 'lost_card' || reason !== t.lostCard.iLostIt) && (
        <PicturedWords text={reason} picture={picture} />
      )}
      <AttachedMedia {...attachments} />
      {children}
    </Panel>
  );
}
