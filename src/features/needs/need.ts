import type { Child } from '@pataca/domain';
import type { Href } from 'expo-router';

import type { Emblem, Glyph } from '@/constants/icons';
import type { Texts } from '@/i18n/use-texts';
import type { PhoneState } from '@/store/root-reducer';

/** Something that waits for the guardian. */
export interface Need {
  key: string;
  /** Whose avatar leads the row, or an icon for what is about no child. */
  about: Child | Emblem;
  title: string;
  detail?: string;
  amountCents?: number;
  /** Ends the row when there is no amount. */
  sign?: Glyph;
  /** The thing itself. */
  href: Href;
  /** Someone is waiting right now, so it gets a card of its own with this button. */
  urgentAction?: string;
  /** It only has to be seen. It leaves once its screen calls `useSeen(key)`, or all news is marked as seen. */
  isNews?: boolean;
  /** A child's news on one topic shares a row, which names the shops. */
  topic?: keyof Texts['needs']['several'];
  shop?: string;
}

/** Works its items out from the state, so they are there after any absence and leave by themselves. */
export type NeedSource = (state: PhoneState, t: Texts, now: Date) => Need[];
