export const search = {
  title: 'Search',
  titleOf: (name: string): string => `${name}'s statement`,
  field: 'Shop, note or explanation',
  clear: 'Clear search',
  category: 'Category',
  anyCategory: 'Any category',
  month: 'Month',
  type: 'Type',
  anyMonth: 'Any month',
  clearFilters: 'Clear filters',
  nothing: 'Nothing found',
  nothingDetail: 'Try fewer words, or only the start of one.',
  onlySince: (date: string): string => `Searched back to ${date}. Older movements may be missing.`,
};

export const documents = {
  title: 'Export statement',
  titleOf: (name: string): string => `Export ${name}'s statement`,
  period: 'Period',
  lastMonths: (count: number): string => `Last ${count} months`,
  formats: { pdf: 'PDF', csv: 'Spreadsheet' },
  uses: {
    pdf: 'To read or print, with the opening and closing balances.',
    csv: 'A CSV file, for Excel or Google Sheets.',
  },
  hasExplanations: (name: string): string => `It includes what ${name} wrote about purchases.`,
  share: 'Share',
  shareReceipt: 'Share receipt',
};
