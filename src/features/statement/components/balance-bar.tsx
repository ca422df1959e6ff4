import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { shownCentsOf } from '@/features/children/money-facts';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTexts } from '@/i18n/use-texts';

import { ExportSheet } from './export-sheet';

/** The child's money, and the ways to search and export the statement. */
export function BalanceBar({ child }: { child: Child }): ReactNode {
  const { home, goals, search, documents, format } = useTexts();
  const { forChild, earlyReader } = useAppStatus();
  const [exporting, setExporting] = useState(false);
  const { id: childId, availableCents, savedCents } = child;
  return (
    <Row gap="sm">
      {forChild && <Drawing name="purse" size={44} />}
      <Column grow>
        <AppText kind="detail" ink="quiet">
          {savedCents > 0 ? goals.toSpend : home.balance}
        </AppText>
        <Row>
          <Amount size="card" ink={availableCents < 0 && !forChild ? 'danger' : 'text'}>
            {format.money(shownCentsOf(child, earlyReader))}
          </Amount>
        </Row>
        {savedCents > 0 && (
          <AppText kind="small" ink="quiet">
            {goals.alsoSaved(format.money(savedCents))}
          </AppText>
        )}
      </Column>
      {!earlyReader && (
        <IconButton
          icon="search"
          fill="card"
          label={search.title}
          onPress={() => router.navigate({ pathname: '/search', params: { childId } })}
        />
      )}
      {!forChild && (
        <IconButton icon="share" fill="card" label={documents.title} onPress={() => setExporting(true)} />
      )}
      {exporting && <ExportSheet child={child} onDismiss={() => setExporting(false)} />}
    </Row>
  );
}
