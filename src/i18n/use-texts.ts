import type { Language } from '@pataca/domain';
import { createContext, use } from 'react';

import * as en from './locales/en';
import * as pt from './locales/pt';

export type Texts = typeof en;

export const CATALOGUES: Record<Language, Texts> = { en, pt };

export const SpokenLanguage = createContext<Language>('pt');

export function useTexts(): Texts {
  return CATALOGUES[use(SpokenLanguage)];
}
