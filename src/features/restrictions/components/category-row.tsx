import type { Category, Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { Switch, type SwitchProps } from '@/components/list-item';
import { Touchable } from '@/components/touchable';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { gaps } from '@/constants/tokens';
import { LimitBar } from '@/features/limits/components/limit-gauge';
import { limitLine, limitsOn } from '@/features/limits/describe-limit';
import { openLimits } from '@/features/limits/open-limits';
import { useTexts } from '@/i18n/use-texts';

/** A kind of shop with its switch. Its words show its limits, and open them. */
export function CategoryRow({
  child,
  category,
  ...state
}: SwitchProps & { child: Child; category: Category }): ReactNode {
  const t = useTexts();
  const { name, examples } = t.restrictions.categories[category];
  const limits = limitsOn(child, category);

  return (
    <Row>
      <Touchable
        aria-label={[t.limits.limitsOf(name), ...limits.map((limit) => limitLine(limit, t))].join('. ')}
        onPress={() => openLimits(child.id, category)}
        style={styles.words}
      >
        <IconTile {...CATEGORY_EMBLEMS[category]} />
        <Column grow>
          <AppText kind="strong">{name}</AppText>
          {limits.map((limit) => (
            <Column key={limit.period} gap="xs" style={styles.limit}>
              <AppText kind="detail" ink="quiet">
                {limitLine(limit, t)}
              </AppText>
              <LimitBar limit={limit} height={4} />
            </Column>
          ))}
          {limits.length === 0 && (
            <AppText kind="detail" ink={state.on ? 'accent' : 'quiet'}>
              {state.on ? t.limits.set : examples}
            </AppText>
          )}
        </Column>
      </Touchable>
      <Switch label={`${name}. ${examples}`} {...state} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: gaps.md },
  limit: { marginBottom: gaps.xs },
});
