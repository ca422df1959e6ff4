import type * as en from '../en';

export const search: typeof en.search = {
  title: 'Buscar',
  titleOf: (name) => `Extrato de ${name}`,
  field: 'Loja, recado ou explicação',
  clear: 'Limpar busca',
  category: 'Categoria',
  anyCategory: 'Qualquer categoria',
  month: 'Mês',
  type: 'Tipo',
  anyMonth: 'Qualquer mês',
  clearFilters: 'Limpar filtros',
  nothing: 'Nada encontrado',
  nothingDetail: 'Tente menos palavras, ou só o começo de uma.',
  onlySince: (date) => `A busca foi até ${date}. Pode faltar o que é mais antigo.`,
};

export const documents: typeof en.documents = {
  title: 'Exportar extrato',
  titleOf: (name) => `Exportar o extrato de ${name}`,
  period: 'Período',
  lastMonths: (count) => `Últimos ${count} meses`,
  formats: { pdf: 'PDF', csv: 'Planilha' },
  uses: {
    pdf: 'Para ler ou imprimir, com os saldos inicial e final.',
    csv: 'Um arquivo CSV, para o Excel ou o Planilhas Google.',
  },
  hasExplanations: (name) => `Inclui o que ${name} escreveu sobre as compras.`,
  share: 'Compartilhar',
  shareReceipt: 'Compartilhar comprovante',
};
