import { expect } from '@playwright/test';

import { newFamily } from '../support/api';
import { heard, picture, tapPicture, WITHOUT_WORDS } from '../support/early-reader';
import { test } from '../support/phones';

test('by pictures and sound alone, an early reader asks, hears the answer and explains the purchase', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 100 });
  await guardian.patch(`/children/${child.id}`, { earlyReader: true, nickname: 'Mamãe' });
  const phone = await phones.child(child, {
    path: '/ask',
    ...WITHOUT_WORDS,
  });
  const [laidDown, tray] = [/tirar/, /somar/].map((name) => phone.page.getByRole('group', { name }));
  await phone.tap('Ouvir');
  await heard(phone).toMatch(/^Quanto você quer pedir\? Toque nas notas/);
  for (const face of ['10', '10', '5', '2']) await tray.getByText(face, { exact: true }).click();
  await laidDown.getByText('2', { exact: true }).click();
  await heard(phone).toBe('vinte e cinco reais');
  await tapPicture(phone, 'toy');
  await heard(phone).toBe('Brinquedo');
  await tapPicture(phone, 'send');
  await expect(picture(phone, 'waiting')).toBeVisible();
  await heard(phone).toBe('Pronto! Agora é esperar a resposta.');

  const [request] = (await guardian.get('/requests')).requests;
  expect(request).toMatchObject({ amountCents: 2500, picture: 'toy', reason: 'Brinquedo' });
  await guardian.post(`/requests/${request.id}/decision`, {
    decision: 'approve',
    amountCents: 2000,
    reply: 'Divirta-se!',
  });
  await expect(picture(phone, 'yes')).toBeVisible();
  await phone.tap('Ouvir');
  await heard(phone).toMatch(
    /Mamãe disse sim! Você pediu vinte e cinco reais e ganhou vinte reais\..*Divirta-se!$/,
  );

  await child.buy(1990, { merchant: 'Pião', mcc: '5945' });
  await phone.launch(`/explain/${(await child.entries())[0].id}`);
  await expect(picture(phone, 'toy')).toBeVisible();
  await phone.tap('Ouvir');
  await heard(phone).toMatch(/^Hoje, você gastou dezenove reais e noventa centavos em Pião\./);
  await tapPicture(phone, 'toy');
  await expect(picture(phone, 'thanks')).toBeVisible();
  await expect.poll(async () => (await child.entries())[0].justification?.picture).toBe('toy');
});
