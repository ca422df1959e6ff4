import { languageOfTag, LANGUAGES, type Language } from '@pataca/domain';
import type { Request } from 'express';

export function acceptedLanguage(request: Request): Language {
  return languageOfTag(request.acceptsLanguages(...LANGUAGES) || null);
}
