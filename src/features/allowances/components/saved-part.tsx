import { percentOf, roomInGoal, type Goal } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { ListSwitch } from '@/components/list-item';
import { Options } from '@/components/options';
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
          <Options
            stretched
            fill="background"
            name={saving.part}
            options={[...new Set([...PERCENTS, savePercent])].map((value) => ({ value, label: `${value}%` }))}
            chosen={savePercent}
            onChoose={(percent) => onChange({ goalId, savePercent: percent })}
          />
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
