import { MAX_GUARDIANS, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { ListAction, ListItem } from '@/components/list-item';
import { Page } from '@/components/page';
import { useHoldersOnly } from '@/features/children/holder';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { OpenInvitation } from './open-invitation';

export function GuardiansScreen({ child }: { child: Child }): ReactNode {
  const words = useTexts().guardians;
  const ownId = usePhoneState(selectGuardianId);
  const holdersOnly = useHoldersOnly(child);
  const full = child.guardians.length >= MAX_GUARDIANS ? words.full(MAX_GUARDIANS) : undefined;
  const invite = child.status === 'active' && (
    <OnlineButton
      icon="plus"
      label={words.invite}
      barredBy={holdersOnly ?? full}
      onPress={() => router.navigate(`/child/${child.id}/invite`)}
    />
  );

  return (
    <Page title={words.title} exit="back" footer={invite}>
      <Panel>
        {child.guardians.map(({ id, nickname, holder }) => {
          const row = {
            emblem: { icon: holder ? 'key' : 'guardian', ink: holder ? 'accent' : 'blue' },
            title: id === ownId ? words.you(nickname) : nickname,
            detail: holder ? words.holder : words.invited,
          } as const;
          if (holder || (holdersOnly && id !== ownId)) return <ListItem key={id} {...row} />;
          const action = id === ownId ? words.leave : words.remove;
          return (
            <ListAction
              key={id}
              {...row}
              aria-label={`${action}: ${row.title}`}
              trailing={
                <AppText kind="smallStrong" ink="danger">
                  {action}
                </AppText>
              }
              onPress={() => router.navigate(`/child/${child.id}/guardian/${id}`)}
            />
          );
        })}
      </Panel>
      {!holdersOnly && <OpenInvitation child={child} />}
      <AppText kind="small" ink="quiet">
        {words.rights(child.firstName)}
      </AppText>
    </Page>
  );
}
