import { enUS } from 'date-fns/locale/en-US';
import names from 'i18n-iso-countries/langs/en.json';

import { createFormats } from '../../formats';

export const format = createFormats({
  language: 'en',
  locale: enUS,
  today: 'Today',
  yesterday: 'Yesterday',
  patterns: { day: 'd MMMM', dayOfYear: 'd MMMM yyyy', monthOfYear: 'MMMM yyyy' },
  countries: names.countries,
});
