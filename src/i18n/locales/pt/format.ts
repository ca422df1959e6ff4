import { ptBR } from 'date-fns/locale/pt-BR';
import names from 'i18n-iso-countries/langs/pt.json';

import { createFormats } from '../../formats';

export const format = createFormats({
  language: 'pt',
  // Only a month's first day is said as an ordinal.
  locale: { ...ptBR, localize: { ...ptBR.localize, ordinalNumber: (day) => (day === 1 ? '1º' : `${day}`) } },
  today: 'Hoje',
  yesterday: 'Ontem',
  patterns: { day: "do 'de' MMMM", dayOfYear: "do 'de' MMMM 'de' yyyy", monthOfYear: "MMMM 'de' yyyy" },
  countries: names.countries,
});
