import { limitsPassedBy, type Category, type Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { ListSwitch, type SwitchProps } from '@/components/list-item';
import { Notice } from '@/components/notice';
import { limitedName, limitLine } from '@/features/limits/describe-limit';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

interface Props {
  child: Child;
  /** Where the money is meant to be spent, if the request's picture tells. */
  category: Category | undefined;
  amountCents: number;
  /** The choice to switch that category on with the approval. */
  switchOn: SwitchProps;
}

/** Says what would keep approved money from being spent on what it is for. */
export function SpendableCheck({ child, category, amountCents, switchOn }: Props): ReactNode {
  const t = useTexts();
  const words = t.answers.unspendable;
  const now = useNow();
  const { firstName, card, categories } = child;
  const place = category && t.restrictions.categories[category].name;
  const limits = child.limits.filter((limit) => category ?? limit.category === null);
  const [limit] = limitsPassedBy(limits, { category: category ?? 'other', amountCents }, now);

  return (
    <>
      {place && !categories[category] && (
        <Notice
          icon={switchOn.on ? 'check' : 'forbidden'}
          ink={switchOn.on ? 'accent' : 'waiting'}
          title={t.rescue.obstacles.switchedOff(place)}
          text={switchOn.on ? words.staysOn : words.category(firstName)}
        >
          <ListSwitch title={words.switchOn} {...switchOn} />
        </Notice>
      )}
      {limit && (
        <Notice
          icon="gauge"
          ink="waiting"
          title={t.rescue.obstacles.limit(limitedName(limit.category, t))}
          text={limitLine(limit, t)}
          detail={words.limit(firstName)}
        />
      )}
      {card?.state !== 'active' && <Notice icon="card" ink="quiet" text={words.card(firstName)} />}
    </>
  );
}
