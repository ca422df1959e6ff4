import type { Child, ExportFormat } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Options } from '@/components/options';
import { Section } from '@/components/section';
import { Segments } from '@/components/segments';
import { Sheet } from '@/components/sheet';
import { ShareButton } from '@/features/sync/components/share-button';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { exportPeriods } from '../export-periods';

export function ExportSheet({ child, onDismiss }: { child: Child; onDismiss: () => void }): ReactNode {
  const t = useTexts();
  const words = t.documents;
  const now = useNow();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [chosen, setChosen] = useState(0);
  const periods = exportPeriods(new Date(child.createdAt ?? now), now, t);
  const { from, to } = periods[chosen] ?? {};

  return (
    <Sheet title={words.titleOf(child.firstName)} dismissLabel={t.common.close} onDismiss={onDismiss}>
      <Segments labels={words.formats} chosen={format} onChoose={setFormat} />
      <AppText kind="small" ink="quiet" centred>
        {`${words.uses[format]} ${words.hasExplanations(child.firstName)}`}
      </AppText>
      <Section title={words.period}>
        <Options
          name={words.period}
          options={periods.map(({ label }, value) => ({ label, value }))}
          chosen={chosen}
          onChoose={setChosen}
        />
      </Section>
      <ShareButton
        label={words.share}
        path={`/statement/export?childId=${child.id}&from=${from}&to=${to}&format=${format}`}
        name={`${child.firstName} ${from} ${to}`}
        format={format}
      />
    </Sheet>
  );
}
