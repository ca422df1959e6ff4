import type { Entry } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { corners, gaps } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

import { useEntryWords } from '../use-entry-words';

interface Props {
  entry: Entry;
  /** In place of the time, where no heading names the day. */
  day?: string;
}

export function EntryRow({ entry, day }: Props): ReactNode {
  const t = useTexts();
  const { emblem, title, detail, status, statusInk, amount } = useEntryWords(entry);
  const details = [day ?? t.format.time(entry.occurredAt), detail].filter(Boolean);

  return (
    <Touchable
      testID="entry-row"
      aria-label={[title, amount.children, status, ...details].join(', ')}
      fill="card"
      onPress={() => router.navigate(`/entry/${entry.id}`)}
      style={styles.row}
    >
      <IconTile {...emblem} />
      <Column grow>
        <Row gap="sm" style={styles.line}>
          <AppText kind="strong" numberOfLines={2} style={styles.words}>
            {title}
          </AppText>
          <Amount {...amount} />
        </Row>
        <Row gap="sm" style={styles.line}>
          <AppText kind="detail" ink="quiet" numberOfLines={3} style={styles.words}>
            {details.join(' · ')}
          </AppText>
          {statusInk ? (
            <Pill ink={statusInk} label={status} />
          ) : (
            <AppText kind="detail" ink="quiet">
              {status}
            </AppText>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    padding: gaps.md,
    borderRadius: corners.row,
  },
  line: { flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexBasis: 88 },
});
