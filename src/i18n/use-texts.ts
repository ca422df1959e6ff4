import type { Language } from '@pataca/domain';
import { createContext, use } from 'react';

import { useAppStatus } from '@/hooks/use-app-status';

import { forChildren } from './child-texts';
import * as en from './locales/en';
import * as pt from './locales/pt';

export type Texts = typeof en;

export const CATALOGUES: Record<Language, Texts> = { en, pt };

const childCatalogues: Partial<typeof CATALOGUES> = {};
const childCatalogue = (language: Language): Texts =>
  (childCatalogues[language] ??= forChildren(CATALOGUES[language]));

export const SpokenLanguage = createContext<Language>('pt');

export function useTexts(): Texts {
  const language = use(SpokenLanguage);
  return useAppStatus().forChild ? childCatalogue(language) : CATALOGUES[language];
}
