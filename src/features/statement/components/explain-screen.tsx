import { priceOf, type Child, type Entry } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { ExplanationForm } from '@/features/explanations/components/explanation-form';
import { explanationOf, selectUnexplainedCount } from '@/features/explanations/explanation.selectors';
import { goBack, useLeave } from '@/hooks/go-back';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { selectChild, selectEntry } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectQueue } from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';

import { findUnexplained } from '../statement.service';
import { useEntryWords } from '../use-entry-words';

import { JustExplained } from './just-explained';
import { PurchaseInQuestion } from './purchase-in-question';

/** One that can't be loaded now waits for another time. */
function findNext(childId: string): Thunk<Promise<Entry | undefined>> {
  return async (dispatch, getState) => {
    if (selectUnexplainedCount(getState(), selectChild(getState(), childId)) === 0) return undefined;
    return dispatch(findUnexplained(childId)).catch(() => undefined);
  };
}

/** Goes from one unexplained purchase to the next, and ends with thanks. Changing an explanation just goes back. */
export function ExplainScreen({ entry: first, child }: { entry: Entry; child: Child }): ReactNode {
  const { explanations: words, common, spoken, format } = useTexts();
  const dispatch = usePhoneDispatch();
  const leave = useLeave();
  const now = useNow();
  const [changing] = useState(explanationOf(first, usePhoneState(selectQueue)).said !== null);
  const [{ currentId, previousId }, setStep] = useState<{ currentId?: string; previousId?: string }>({
    currentId: first.id,
  });
  const entry = usePhoneState((state) => selectEntry(state, currentId ?? ''));
  const previous = usePhoneState((state) => selectEntry(state, previousId ?? ''));
  const left = usePhoneState((state) => selectUnexplainedCount(state, child));
  const shop = useEntryWords(entry ?? first).title;
  const lastStep = previous && (
    <JustExplained entry={previous} onUndone={() => setStep({ currentId: previous.id })} />
  );

  async function moveOn(): Promise<void> {
    if (changing) return leave();
    setStep({ currentId: (await dispatch(findNext(child.id)))?.id, previousId: currentId });
  }

  if (!entry)
    return (
      <Page
        title={words.explain}
        exit="close"
        says={[words.thanks, left === 0 && words.allTold, words.says.thanks]}
        footer={
          <>
            {lastStep}
            <Button icon="check" label={common.done} onPress={goBack} />
          </>
        }
      >
        <Column middle>
          <Spotlight
            icon="thanks"
            ink="waiting"
            title={words.thanks}
            detail={left === 0 ? words.allTold : undefined}
          />
        </Column>
      </Page>
    );

  const tell = entry.kind === 'card_decline' ? words.says.tried : spoken.spent;
  const about = tell(
    format.day(entry.occurredAt, now),
    format.money(entry.purchase ? priceOf(entry.purchase) : 0),
    shop,
  );
  return (
    <ExplanationForm
      key={entry.id}
      entry={entry}
      changing={changing}
      about={about}
      lastStep={lastStep}
      onQueued={moveOn}
    >
      <PurchaseInQuestion entry={entry} says={about} left={changing ? 0 : left} />
    </ExplanationForm>
  );
}
