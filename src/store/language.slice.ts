import type { Language } from '@pataca/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LanguageChoice {
  /** Null follows the phone. */
  chosen: Language | null;
  ofPhone: Language;
}

const initialState: LanguageChoice = { chosen: null, ofPhone: 'pt' };

export const languageSlice = createSlice({
  name: 'language',
  initialState,
  reducers: {
    languageChanged: (state, { payload }: PayloadAction<Partial<LanguageChoice>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectLanguage: ({ chosen, ofPhone }) => chosen ?? ofPhone },
});

export const { languageChanged } = languageSlice.actions;
export const { selectLanguage } = languageSlice.selectors;
