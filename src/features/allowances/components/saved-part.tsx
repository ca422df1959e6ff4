import { percentOf, roomInGoal, type Goal } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { Panel, Row } from '@/components/layout';
import { ListSwitch } from '@/components/list-item';
import { PictureTile, TileGrid } from '@/components/picture-tile';
import { useTexts } from '@/i18n/use-texts';

import type { AllowanceTerms } from '../allowance-commands';

export type Saving = Pick<AllowanceTerms, 'goalId' | 'savePercent'>;
export const NO_SAVING: Saving = { goalId: null, savePercent: 0 };

const USUAL_PERCENT = 25;
const PERCENTS = [10, USUAL_PERCENT, 50, 100];

interface Props extends Saving {
  goals: Goal[];
  amountCents: number;
  onChange: (saving: Saving) => void;
}

/** Chooses how much of each payment goes to which goal. A child with no goal has nothing to choose. */
export function SavedPart({ goals, goalId, savePercent, amountCents, onChange }: Props): ReactNode {
  const {
    allowances: { saving },
    format,
  } = useTexts();
  const usual = goals.find((each) => roomInGoal(each) > 0) ?? goals[0];
  if (!usual) return null;
  const goal = goals.find(({ id }) => id === goalId);
  const savedCents = percentOf(amountCents, savePercent);

  return (
    <Panel>
      <ListSwitch
        emblem={{ icon: (goal ?? usual).picture ?? 'other', ink: 'waiting' }}
        title={saving.title}
        detail={goal?.name ?? saving.off}
        on={goal !== undefined}
        onFlip={(on) => onChange(on ? { goalId: usual.id, savePercent: USUAL_PERCENT } : NO_SAVING)}
      />
      {goal && goals.length > 1 && (
        <TileGrid role="radiogroup" aria-label={saving.goal}>
          {goals.map(({ id, name, picture }) => (
            <PictureTile
              key={id}
              name={picture ?? 'other'}
              label={name}
              fill="background"
              chosen={id === goalId}
              onPress={() => onChange({ goalId: id, savePercent })}
            />
          ))}
        </TileGrid>
      )}
      {goal && (
        <>
          <Row role="radiogroup" aria-label={saving.part} gap="sm" wrap>
            {[...new Set([...PERCENTS, savePercent])].map((percent) => (
              <Choice
                key={percent}
                label={`${percent}%`}
                fill="background"
                chosen={percent === savePercent}
                onPress={() => onChange({ goalId, savePercent: percent })}
                style={styles.percent}
              >
                <AppText kind="smallStrong" ink={percent === savePercent ? 'accent' : 'text'}>
                  {`${percent}%`}
                </AppText>
              </Choice>
            ))}
          </Row>
          {amountCents > 0 && (
            <AppText kind="small" ink="quiet">
              {roomInGoal(goal) > 0
                ? saving.split(format.money(savedCents), format.money(amountCents - savedCents))
                : saving.full}
            </AppText>
          )}
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ percent: { flexGrow: 1, paddingHorizontal: 0 } });
