import type { MoneyRequest } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column, Panel, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { Touchable } from '@/components/touchable';
import { gaps, tintOf } from '@/constants/tokens';
import { Avatar } from '@/features/children/components/avatar';
import { selectPendingRequests } from '@/features/requests/request.service';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';
import { selectChild } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

const MOST_ROWS = 3;

function Asked({ request }: { request: MoneyRequest }): ReactNode {
  const { home, format } = useTexts();
  const child = usePhoneState((state) => selectChild(state, request.childId));
  return (
    child && (
      <Touchable onPress={() => router.navigate(`/request/${request.id}`)} style={styles.row}>
        <Avatar child={child} />
        <Column grow>
          <Row spread>
            <AppText kind="strong">{home.asked(child.firstName)}</AppText>
            <Amount>{format.money(request.amountCents)}</Amount>
          </Row>
          <AppText kind="detail" ink="quiet" numberOfLines={2}>
            {request.reason}
          </AppText>
        </Column>
      </Touchable>
    )
  );
}

/** What waits for the guardian's answer. */
export function NeedsYou(): ReactNode {
  const { home } = useTexts();
  const backgroundColor = tintOf(usePalette().waiting);
  const pending = usePhoneState(selectPendingRequests);
  const [first, second] = pending;
  if (!first) return null;

  return (
    <Section title={home.needsYou}>
      <Panel style={{ backgroundColor }}>
        {pending.slice(0, MOST_ROWS).map((request) => (
          <Asked key={request.id} request={request} />
        ))}
        <Button
          label={home.answer(pending.length)}
          onPress={() => router.navigate(second ? '/requests' : `/request/${first.id}`)}
        />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: gaps.md } });
