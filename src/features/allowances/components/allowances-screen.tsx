import { MAX_ALLOWANCES, type Allowance, type Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Panel, Row } from '@/components/layout';
import { ListAction, ListItem } from '@/components/list-item';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Pill } from '@/components/pill';
import { Spotlight } from '@/components/spotlight';
import { useHoldersOnly } from '@/features/children/holder';
import { nicknameOf } from '@/features/children/nickname-of';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useNow } from '@/hooks/use-now';
import { dotted } from '@/i18n/dotted';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { endAllowance } from '../allowance-commands';
import { allowanceRule, dateName } from '../describe-allowance';
import { openAllowance } from '../open-allowance';
import { nextPayday } from '../paydays';

/** Only its payer opens it. The holder can end another guardian's from here. */
function AllowanceCard({ allowance, child }: { allowance: Allowance; child: Child }): ReactNode {
  const t = useTexts();
  const now = useNow();
  const ending = useCommand();
  const holdersOnly = useHoldersOnly(child);
  const ownId = usePhoneState(selectGuardianId);
  const { id, guardianId, note, goalId, savePercent, skipOn, unpaidOn } = allowance;
  const isOwn = guardianId === ownId;
  const goal = child.goals.find((each) => each.id === goalId);
  const payday = nextPayday(allowance, now);
  const item = {
    emblem: { icon: 'repeat', ink: payday ? 'accent' : 'quiet' },
    title: allowanceRule(allowance, t),
    detail: dotted([note, goal && t.allowances.saving.gist(savePercent, goal.name)]) || undefined,
  } as const;

  const end = (): void => void ending.send(endAllowance(allowance), { confirm: { detail: item.title } });

  return (
    <Panel>
      {isOwn ? (
        <ListAction {...item} onPress={() => openAllowance(child.id, { id })} />
      ) : (
        <ListItem {...item} />
      )}
      <Row gap="sm" wrap>
        {unpaidOn && <Pill icon="alert" ink="danger" label={t.allowances.unpaid} />}
        {payday ? (
          <Pill icon="clock" ink="accent" label={t.allowances.next(dateName(payday, now, t))} />
        ) : (
          <Pill icon="pause" ink="waiting" label={t.allowances.paused} />
        )}
        {payday && skipOn && (
          <Pill
            icon="forbidden"
            ink="waiting"
            label={`${t.allowances.skipped}: ${dateName(skipOn, now, t)}`}
          />
        )}
      </Row>
      {!isOwn && (
        <AppText kind="detail" ink="quiet">
          {t.allowances.paidBy(nicknameOf(child, t, guardianId))}
        </AppText>
      )}
      {!isOwn && !holdersOnly && (
        <OnlineButton look="danger" icon="stop" label={t.allowances.end} {...ending.button} onPress={end} />
      )}
      {ending.sheet}
    </Panel>
  );
}

export function AllowancesScreen({ child }: { child: Child }): ReactNode {
  const { allowances } = useTexts();
  const isFull = child.allowances.length >= MAX_ALLOWANCES;
  return (
    <Page
      title={allowances.of(child.firstName)}
      exit="back"
      footer={
        <Button
          look={child.allowances.length > 0 ? 'tonal' : 'filled'}
          icon="plus"
          label={allowances.add}
          disabled={isFull}
          onPress={() => openAllowance(child.id)}
        />
      }
    >
      {child.allowances.length === 0 && (
        <Spotlight icon="repeat" ink="accent" title={allowances.none} detail={allowances.invitation} />
      )}
      {child.allowances.map((allowance) => (
        <AllowanceCard key={allowance.id} allowance={allowance} child={child} />
      ))}
      {isFull && <Notice text={allowances.full(MAX_ALLOWANCES)} />}
    </Page>
  );
}
