import { LANGUAGES } from '@pataca/domain';
import { expect, test } from 'vitest';

import { gistOf, namesOnlyMedia } from '@/features/explanations/gist';
import { CATALOGUES } from '@/i18n/use-texts';

test.for(LANGUAGES)('a wish made only by voice in %s is known to have no name', (language) => {
  const voice = { text: null, picture: null, audio: { uri: 'clip', seconds: 2 }, photo: null };

  expect(namesOnlyMedia(gistOf(voice, CATALOGUES[language]))).toBe(true);
  expect(namesOnlyMedia(gistOf({ ...voice, picture: 'bicycle' }, CATALOGUES[language]))).toBe(false);
});
