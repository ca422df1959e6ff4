import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CoinMark } from '@/components/coin-mark';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { NoChildren } from '@/features/children/components/no-children';
import { CommandNotices } from '@/features/commands/components/command-notices';
import { NeedsYou } from '@/features/needs/components/needs-you';
import { SwitchPersonButton } from '@/features/people/components/switch-person-button';
import { LatestEntries } from '@/features/statement/components/latest-entries';
import { useRefresher } from '@/features/sync/use-refresher';
import { TransferNotices } from '@/features/transfers/components/transfer-notices';
import { useScreenfulFirst } from '@/hooks/use-screenful-first';
import { useTexts } from '@/i18n/use-texts';
import { selectChildren, selectGuardian, selectOpenChildren } from '@/store/family.selectors';
import { lossTold } from '@/store/family.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { BankHero } from './bank-hero';
import { ChildTile } from './child-tile';

const FIRST_TILES = 5;
const LATEST_ENTRIES = 5;

export function GuardianHome(): ReactNode {
  const t = useTexts();
  const refresher = useRefresher();
  const guardian = usePhoneState(selectGuardian);
  const dispatch = usePhoneDispatch();
  const untoldLoss = usePhoneState(({ family }) => family.untoldLoss);
  const open = usePhoneState(selectOpenChildren);
  const children = [...open, ...usePhoneState(selectChildren).filter(({ status }) => status === 'closed')];
  const tiles = useScreenfulFirst(children, FIRST_TILES);
  const add = children.length > 0 && (
    <IconButton icon="plus" label={t.children.add} onPress={() => router.navigate('/add-child')} />
  );

  return (
    <Page
      title={t.common.appName}
      mark={<CoinMark />}
      action={
        <Row gap="xs">
          <SwitchPersonButton />
          {add}
        </Row>
      }
      refreshControl={refresher}
    >
      {untoldLoss && <Notice {...t.guardians.gone} onDismiss={() => dispatch(lossTold())} />}
      <TransferNotices />
      <CommandNotices />
      {guardian && <BankHero guardian={guardian} accounts={children} />}
      <NeedsYou />
      {children.length === 0 ? (
        <NoChildren />
      ) : (
        <Section title={t.home.children}>
          {tiles.map((child) => (
            <ChildTile key={child.id} child={child} />
          ))}
        </Section>
      )}
      {open.length > 0 && <LatestEntries accounts={open} count={LATEST_ENTRIES} />}
    </Page>
  );
}
