import { ptBR } from 'date-fns/locale/pt-BR';
import names from 'i18n-iso-countries/langs/pt.json';

import { createFormats } from '../../formats';

export const format = createFormats({
  language: 'pt',
  locale: ptBR,
  today: 'Hoje',
  yesterday: 'Ontem',
  patterns: { day: "d 'de' MMMM", dayOfYear: "d 'de' MMMM 'de' yyyy", monthOfYear: "MMMM 'de' yyyy" },
  countries: names.countries,
});
