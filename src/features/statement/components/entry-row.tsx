import type { Child, Entry } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { corners, gaps } from '@/constants/tokens';
import { Avatar } from '@/features/children/components/avatar';
import { ExplanationGist } from '@/features/explanations/components/explanation-gist';
import { useAppStatus } from '@/hooks/use-app-status';
import { dotted } from '@/i18n/dotted';
import { useTexts } from '@/i18n/use-texts';

import { useEntryWords } from '../use-entry-words';

interface Props {
  entry: Entry;
  /** In place of the time, where no heading names the day. */
  day?: string;
  /** Among several children's entries, whose it is. */
  owner?: Child;
}

export function EntryRow({ entry, day, owner }: Props): ReactNode {
  const t = useTexts();
  const { emblem, title, detail, status, statusInk, statusSign, explained, amount } = useEntryWords(entry);
  const { forChild } = useAppStatus();
  const when = [owner?.firstName, day ?? t.format.time(entry.occurredAt)];
  const particulars = dotted([...when, !explained && detail]);
  const gist = explained && <ExplanationGist entry={entry} />;

  return (
    <Touchable
      testID="entry-row"
      aria-label={[title, amount.children, status, ...when, detail].filter(Boolean).join(', ')}
      says={title}
      fill="card"
      onPress={() => router.navigate(`/entry/${entry.id}`)}
      style={[styles.row, forChild && styles.round]}
    >
      <View>
        <IconTile {...emblem} size={forChild ? 54 : 42} />
        <View style={styles.owner}>{owner && <Avatar child={owner} size={24} />}</View>
      </View>
      <Column grow>
        <Row gap="sm" style={styles.line}>
          <AppText kind="strong" numberOfLines={2} style={styles.words}>
            {title}
          </AppText>
          <Amount {...amount} />
        </Row>
        {forChild ? (
          <Row gap="sm" wrap style={styles.remarks}>
            {statusInk && <Pill ink={statusInk} label={status} {...statusSign} />}
            {gist}
            <AppText kind="detail" ink="quiet" numberOfLines={3}>
              {particulars}
            </AppText>
          </Row>
        ) : (
          <>
            <Row gap="sm" style={styles.line}>
              <AppText kind="detail" ink="quiet" numberOfLines={3} style={styles.words}>
                {particulars}
              </AppText>
              {statusInk ? (
                <Pill ink={statusInk} label={status} />
              ) : (
                <AppText kind="detail" ink="quiet">
                  {status}
                </AppText>
              )}
            </Row>
            {gist}
          </>
        )}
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
  round: { borderRadius: corners.hero },
  owner: { position: 'absolute', right: -6, bottom: -6 },
  line: { flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'flex-end' },
  remarks: { marginTop: 2, rowGap: 2 },
  words: { flexGrow: 1, flexBasis: 88 },
});
