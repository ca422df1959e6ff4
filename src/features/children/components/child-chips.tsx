import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { ClearOfToasts } from '@/components/clear-of-toasts';
import { Row } from '@/components/layout';
import { useTexts } from '@/i18n/use-texts';

import { Avatar } from './avatar';

export interface ChildChoice {
  options: Child[];
  chosen: Child;
  onChoose: (childId: string) => void;
}

export function ChildChips({ options, chosen, onChoose }: ChildChoice): ReactNode {
  const t = useTexts();
  return (
    <ClearOfToasts>
      <Row role="radiogroup" aria-label={t.children.choose} gap="sm" wrap style={styles.chips}>
        {options.map((child) => (
          <Choice
            key={child.id}
            label={child.firstName}
            chosen={child.id === chosen.id}
            onPress={() => onChoose(child.id)}
          >
            <Avatar child={child} size={30} />
            <AppText kind="smallStrong" ink={child.id === chosen.id ? 'accent' : 'text'} numberOfLines={1}>
              {child.firstName}
            </AppText>
          </Choice>
        ))}
      </Row>
    </ClearOfToasts>
  );
}

const styles = StyleSheet.create({ chips: { justifyContent: 'center' } });
