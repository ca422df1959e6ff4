import { PASS_SCOPES, type PassScope } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Choice } from '@/components/choice';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Section } from '@/components/section';
import { corners, gaps } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

export function ScopeChoices({
  chosen,
  onChoose,
}: {
  chosen: PassScope;
  onChoose: (scope: PassScope) => void;
}): ReactNode {
  const { allow, scopes } = useTexts().rescue;
  return (
    <Section title={allow}>
      <Column role="radiogroup" aria-label={allow} gap="sm">
        {PASS_SCOPES.map((scope) => (
          <Choice
            key={scope}
            label={`${scopes[scope].title}. ${scopes[scope].detail}`}
            chosen={scope === chosen}
            onPress={() => onChoose(scope)}
            style={styles.choice}
          >
            <Column grow>
              <ListItem
                {...scopes[scope]}
                trailing={scope === chosen && <Icon name="check" ink="accent" />}
              />
            </Column>
          </Choice>
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { borderRadius: corners.row, paddingVertical: gaps.sm } });
