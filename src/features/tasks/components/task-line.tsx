import type { Picture } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Column, Row } from '@/components/layout';
import { useTexts } from '@/i18n/use-texts';

interface Props {
  picture: Picture | null;
  title: string;
  detail: string;
  cents: number;
  /** Follows the detail. */
  children?: ReactNode;
}

/** A task or a claim in a guardian's list, with the picture that the child knows it by. */
export function TaskLine({ picture, title, detail, cents, children }: Props): ReactNode {
  const { format } = useTexts();
  return (
    <Row>
      <Drawing name={picture ?? 'task'} />
      <Column grow>
        <Row spread gap="sm">
          <AppText kind="strong" style={styles.title}>
            {title}
          </AppText>
          <Amount>{format.money(cents)}</Amount>
        </Row>
        <Row spread gap="sm">
          <AppText kind="detail" ink="quiet">
            {detail}
          </AppText>
          {children}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: 104 } });
