import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { gaps } from '@/constants/tokens';
import { Avatar } from '@/features/children/components/avatar';
import { useTexts } from '@/i18n/use-texts';

import type { NeedOrFold } from '../fold-news';

export function NeedRow({
  need: { about, title, detail, amountCents, sign, href },
  onUnfold,
}: {
  need: NeedOrFold;
  onUnfold?: () => void;
}): ReactNode {
  const { format } = useTexts();
  return (
    <Touchable onPress={href ? () => router.navigate(href) : onUnfold} style={styles.row}>
      {'icon' in about ? <IconTile {...about} /> : <Avatar child={about} />}
      <Column grow>
        <Row spread gap="sm">
          <AppText kind="strong" style={styles.title}>
            {title}
          </AppText>
          {amountCents !== undefined && <Amount>{format.money(amountCents)}</Amount>}
        </Row>
        {detail && (
          <AppText kind="detail" ink="quiet" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </Column>
      {amountCents === undefined && <Icon name={sign ?? 'next'} ink={sign ? 'accent' : 'quiet'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.md },
  title: { flexGrow: 1, flexBasis: 120 },
});
