import { daysAfter, saoPauloDate } from '@pataca/domain';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

import { newFamily, newId, times } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const day = (days = 0) => daysAfter(saoPauloDate(new Date()), days);

function exportOf(child, format, { language = 'pt-BR', ...period } = {}) {
  const query = new URLSearchParams({ childId: child.id, format, from: day(-1), to: day(1), ...period });
  return child.holder.with({ headers: { 'accept-language': language } }).get(`/statement/export?${query}`);
}

const bytesOf = async (reply) => new Uint8Array(await (await reply).response.arrayBuffer());
const csvOf = async (...asked) => Buffer.from(await bytesOf(exportOf(...asked))).toString();
const pagesOf = async (reply) =>
  (await extractText(await bytesOf(reply))).text.map((page) => page.replace(/\s+/g, ' '));

test('the CSV is written as a spreadsheet of that language reads it, and no text becomes a formula', async () => {
  const { child } = await newFamily(server, { bankCents: 500_000, childCents: 123_456 });
  await child.buy(750, { merchant: '=1+1' });
  await child.explain((await child.entries())[0].id, { text: '@Pão; "doce",=2\nquente' });
  await child.buy(900_000, { merchant: '-2' });
  const withoutTimesAndIds = (csv) =>
    csv.split('\r\n').map((line) => line.replace(/^[\d/-]{10}.\d\d:\d\d.|.[\da-f-]{36}$/g, ''));

  expect(withoutTimesAndIds(await csvOf(child, 'csv'))).toEqual([
    '\ufeffData;Hora;Tipo;Descrição;Categoria;Recado ou explicação;Valor (R$);Saldo (R$);Valor original;Identificador',
    'Transferência;Transferência;;;"1234,56";"1234,56";',
    `Compra no cartão;'=1+1;Lanchonetes;"'@Pão; ""doce"",=2 quente";"-7,50";"1227,06";`,
    `"Compra recusada (R$\u00a09.000,00)";'-2;Lanchonetes;;"0,00";"1227,06";`,
    '',
  ]);
  expect(withoutTimesAndIds(await csvOf(child, 'csv', { language: 'en-GB' }))[2]).toBe(
    `Card purchase,'=1+1,Snack bars,"'@Pão; ""doce"",=2 quente",-7.50,1227.06,`,
  );
});

test("the CSV's date is in the one form that every spreadsheet takes for a date, and a reference of digits stays text", async () => {
  const { child } = await newFamily(server, { childCents: 5000 });
  await child.buy(750, { id: '000123456789012345678' });
  expect((await csvOf(child, 'csv')).split('\r\n')[2]).toMatch(/^\d{4}-\d\d-\d\d;.*;'000123456789012345678$/);
});

test('the PDF spells in Latin letters what its fonts lack, and keeps what they have', async () => {
  const { child } = await newFamily(server);
  await child.receive(100, { note: '北京 𝓛𝓾𝓷𝓪 Ação 🎉' });
  expect((await pagesOf(exportOf(child, 'pdf')))[0]).toMatch(/BeiJing Luna Ação ?🎉/);
});

test("the PDF opens and closes on the period's balances, and lists only its entries", async () => {
  const { child } = await newFamily(server, { childCents: 5000, firstName: 'Zoë Conceição 🦄' });
  server.clock.set(new Date(`${day(2)}T23:58:00-03:00`));
  await child.buy(750, { merchant: 'Açaí da Praça' });
  server.clock.advanceMinutes(3);
  await child.buy(100, { merchant: 'Amanhã' });
  const [page] = await pagesOf(exportOf(child, 'pdf', { from: day(2), to: day(2) }));

  for (const text of [
    'Zoë Conceição',
    '🦄',
    'Saldo inicial R$ 50,00',
    '23:58 Açaí da Praça',
    'Saldo final R$ 42,50',
  ])
    expect(page).toContain(text);
  expect(page).not.toMatch(/Amanhã|Transferência/);
  expect(await pagesOf(exportOf(child, 'pdf', { from: day(9), to: day(9), language: 'en' }))).toEqual([
    expect.stringMatching(/Opening balance R\$41.50 No movements in this period.*Closing balance R\$41.50/),
  ]);
});

test('a long statement has every entry once and in order, in both files', async () => {
  const { child } = await newFamily(server);
  for (let round = 0; round < 20; round++) await times(26, () => child.receive(100));
  const balances = Array.from({ length: 520 }, (_, index) => `${index + 1},00`);

  const rows = (await csvOf(child, 'csv')).trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(';')[7].slice(1, -1))).toEqual(balances);
  const pages = await pagesOf(exportOf(child, 'pdf'));
  expect(pages.join().match(/(?<=\+R\$ 1,00 R\$ )\d+,00/g)).toEqual(balances);
  expect(pages.at(-1)).toMatch(new RegExp(`Página ${pages.length}.*Saldo final R\\$ 520,00`));
});

test.each([
  ['2028-01-01', '2028-12-31', 'ok'],
  ['2028-01-01', '2029-01-01', 'invalid_input'],
  ['2028-01-01T00:00:00Z', '2029-01-01T00:00:00Z', 'ok'],
  ['2028-01-01T00:00:00Z', '2029-01-01T00:00:01Z', 'invalid_input'],
  ['2028-01-02', '2028-01-01', 'invalid_input'],
  ['ontem', '2028-01-01', 'invalid_input'],
])('an export from %s to %s is %s', async (from, to, outcome) => {
  expect((await exportOf((await newFamily(server)).child, 'csv', { from, to })).outcome).toBe(outcome);
});

test('a receipt names both sides and tells no balance, and a failed transfer has none', async () => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const { transfer } = await child.receive(1250, { note: 'Parabéns' });
  const [page] = await pagesOf(guardian.get(`/transfers/${transfer.id}/receipt`));
  expect(page).toContain(
    `De Marina Azevedo Para Luna · conta Pataca Recado Parabéns Identificador ${transfer.id}`,
  );
  expect(page.match(/R\$ \S+/g)).toEqual(['R$ 12,50']);

  const id = newId();
  await child.receive(900_000, { id });
  expect((await guardian.get(`/transfers/${id}/receipt`)).outcome).toBe('not_found');
});
