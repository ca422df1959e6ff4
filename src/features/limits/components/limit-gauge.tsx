import type { Limit } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Touchable } from '@/components/touchable';
import { gaps } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

import { limitInk, limitRule, limitStanding } from '../describe-limit';

/** For a row whose label already says the amounts. */
export function LimitBar({ limit, height }: { limit: Limit; height: number }): ReactNode {
  const { named } = useTexts().limits;
  if (limit.period === 'purchase') return null;
  return (
    <View aria-hidden>
      <Meter
        label={named[limit.period]}
        share={limit.spentCents / limit.amountCents}
        ink={limitInk(limit)}
        height={height}
      />
    </View>
  );
}

/** A limit with what is spent, what is left and when it starts again. */
export function LimitGauge({ limit, onPress }: { limit: Limit; onPress: () => void }): ReactNode {
  const t = useTexts();
  const { period, spentCents, amountCents } = limit;
  const [title, renewal, standing] = [
    t.limits.named[period],
    t.limits.renews[period],
    limitStanding(limit, t),
  ];
  return (
    <Touchable
      aria-label={[title, limitRule(limit, t), standing, renewal].filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.gauge}
    >
      <Row spread>
        <AppText kind="strong">{title}</AppText>
        <Row gap="xs" wrap style={styles.amounts}>
          {standing && (
            <>
              <Amount>{t.format.roundMoney(spentCents)}</Amount>
              <AppText kind="small" ink="quiet">
                {t.limits.outOf}
              </AppText>
            </>
          )}
          <Amount>{t.format.roundMoney(amountCents)}</Amount>
        </Row>
      </Row>
      <LimitBar limit={limit} height={10} />
      <Row spread>
        <AppText kind="detail" ink="quiet">
          {renewal}
        </AppText>
        {standing && (
          <AppText kind="smallStrong" ink={limitInk(limit)}>
            {standing}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ gauge: { gap: gaps.sm }, amounts: { maxWidth: '100%' } });
