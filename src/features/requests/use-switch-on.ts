import type { Category, Child, Picture } from '@pataca/domain';
import { useState } from 'react';

import type { SwitchProps } from '@/components/list-item';
import { PICTURE_CATEGORIES } from '@/constants/category-pictures';
import { useTexts } from '@/i18n/use-texts';

interface SwitchOn {
  /** These two are for `SpendableCheck`. */
  category: Category | undefined;
  switchOn: SwitchProps;
  /** For the approval, and for the question over the PIN pad. */
  allowCategory: Category | undefined;
  consequence: string | undefined;
}

/** The guardian's choice to switch on, with an approval, the category where the thing in a picture is sold. */
export function useSwitchOn(picture: Picture | null, child: Child | undefined): SwitchOn {
  const { answers, rescue, restrictions } = useTexts();
  const [on, onFlip] = useState(false);
  const category = picture ? PICTURE_CATEGORIES[picture] : undefined;
  const closed = category && !child?.categories[category] ? category : undefined;
  const tell = on ? answers.unspendable.alsoSwitchesOn : rescue.obstacles.switchedOff;
  return {
    category,
    switchOn: { on, onFlip },
    allowCategory: on ? closed : undefined,
    consequence: closed && tell(restrictions.categories[closed].name),
  };
}
