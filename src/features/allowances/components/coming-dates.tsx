import { dueDatesFrom, nextDueDate, type Allowance, type Schedule } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Column, Panel, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { Touchable } from '@/components/touchable';
import { gaps } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { dateName } from '../describe-allowance';
import { comingDate } from '../paydays';

const DATES_SHOWN = 3;

interface Props {
  schedule: Schedule;
  amountCents: number;
  /** The allowance as it is stored. Only a date of its own schedule can be skipped. */
  stored?: Allowance;
  /** Without it, skipping is shown as unavailable. */
  onSkip?: (date: string | null) => void;
}

export function ComingDates({ schedule, amountCents, stored, onSkip }: Props): ReactNode {
  const t = useTexts();
  const now = useNow();
  const first = nextDueDate(schedule, now, stored && { ...stored, nextDueOn: comingDate(stored, now) });
  const dates = dueDatesFrom(schedule, first, DATES_SHOWN);
  const oneIsSkipped = dates.some((date) => date === stored?.skipOn);
  const canSkip = stored?.every === schedule.every && stored.day === schedule.day;

  return (
    <Section title={t.allowances.coming}>
      <Panel gap="none" style={styles.panel}>
        {dates.map((date) => {
          const skipped = date === stored?.skipOn;
          const action = skipped ? t.allowances.unskip : t.allowances.skip;
          return (
            <Row key={date} gap="sm" style={styles.row}>
              <Column grow>
                <AppText ink={skipped ? 'quiet' : 'text'}>{dateName(date, now, t)}</AppText>
                {skipped && (
                  <AppText kind="detail" ink="waiting">
                    {t.allowances.skipped}
                  </AppText>
                )}
              </Column>
              {canSkip && (skipped || !oneIsSkipped) && (
                <Touchable
                  aria-label={`${action}: ${dateName(date, now, t)}`}
                  disabled={!onSkip}
                  onPress={() => onSkip?.(skipped ? null : date)}
                >
                  <AppText kind="smallStrong" ink={onSkip ? 'accent' : 'quiet'} centred>
                    {action}
                  </AppText>
                </Touchable>
              )}
              {amountCents > 0 && !skipped && <Amount>{t.format.roundMoney(amountCents)}</Amount>}
            </Row>
          );
        })}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: gaps.sm }, row: { minHeight: 48 } });
