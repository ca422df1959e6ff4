import { canBeExplained, isAdultOnly, type Child, type Entry } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Pill } from '@/components/pill';
import { Spotlight } from '@/components/spotlight';
import { ExplanationSection } from '@/features/explanations/components/explanation-section';
import { useTexts } from '@/i18n/use-texts';

import { useEntryWords } from '../use-entry-words';

import { DeclineRemedy } from './decline-remedy';
import { EntryFacts } from './entry-facts';

export function GuardianEntryScreen({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const { statement } = useTexts();
  const { emblem, title, status, statusInk, amount } = useEntryWords(entry);
  const { purchase } = entry;

  return (
    <Page title={statement.detail.title} exit="back">
      <Spotlight {...emblem} title={title}>
        <Amount size="hero" {...amount} />
        {status !== '' && (
          <Pill
            ink={statusInk ?? 'accent'}
            label={entry.kind === 'reversal' ? statement.kinds.reversal : status}
          />
        )}
      </Spotlight>
      {purchase?.declineReason && (
        <>
          <Notice
            ink="waiting"
            title={statement.declineReasons[purchase.declineReason]}
            text={
              isAdultOnly(purchase.mcc)
                ? statement.adultOnly
                : statement.declineForGuardian[purchase.declineReason]
            }
          />
          <DeclineRemedy purchase={purchase} child={child} />
        </>
      )}
      <EntryFacts entry={entry} child={child} />
      {canBeExplained(entry.kind) && <ExplanationSection entry={entry} childName={child.firstName} />}
    </Page>
  );
}
