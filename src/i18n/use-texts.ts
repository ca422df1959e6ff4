import type { Language } from '@pataca/domain';
import { createContext, use } from 'react';

import { useAppStatus } from '@/hooks/use-app-status';

import { forChildren } from './child-texts';
import * as en from './locales/en';
import * as pt from './locales/pt';

export type Texts = typeof en;

export const CATALOGUES: Record<Language, Texts> = { en, pt };

const CHILD_CATALOGUES: typeof CATALOGUES = {
  en: forChildren(en),
  pt: forChildren(pt),
};

export const SpokenLanguage = createContext<Language>('pt');

export function useTexts(): Texts {
  return (useAppStatus().forChild ? CHILD_CATALOGUES : CATALOGUES)[use(SpokenLanguage)];
}
