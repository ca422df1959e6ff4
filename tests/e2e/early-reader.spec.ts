import { expect } from '@playwright/test';

import { bornYearsAgo, enrolGuardian, newFamily } from '../support/api';
import { allHeard, heard, picture, tapPicture, WITHOUT_WORDS } from '../support/early-reader';
import { test } from '../support/phones';

const cash = (phone) => phone.balance.getByRole('button', { name: /^(Nota de|Moeda de|E mais)/ });

test('with every word hidden, pictures and sound tell how much there is and what happened', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 2450, categories: ['snack_bars'] });
  await guardian.patch(`/children/${child.id}`, { birthDate: bornYearsAgo(6), nickname: 'Mamãe' });
  const phone = await phones.child(child, WITHOUT_WORDS);
  await expect(cash(phone)).toHaveText(['20', '2', '2', '50'], { useInnerText: true });
  expect(await phone.page.locator('body').innerText()).not.toMatch(/\p{L}/u);

  await child.receive(80_000);
  await child.buy(2990, { merchant: 'Pião', mcc: '5945' });
  await phone.tap('Fechar');
  await expect(cash(phone)).toHaveText(['200×4', '20', '2', '2', '50']);
  await expect(picture(phone, 'no')).toBeVisible();
  expect(await allHeard(phone)).toEqual([]);

  await phone.tap('Ouvir');
  await heard(phone).toMatch(
    /Você tem oitocentos e vinte e quatro reais e cinquenta centavos.*mão levantada/,
  );
  await cash(phone).nth(1).click();
  await heard(phone).toBe('Nota de vinte reais');

  await tapPicture(phone, 'card');
  await tapPicture(phone, 'toy');
  await heard(phone).toBe('Brinquedo. Aqui seu cartão não funciona.');

  await tapPicture(phone, 'statement');
  await phone.tap('Ouvir');
  await heard(phone).toMatch(/não passou\. Hoje, Mamãe mandou oitocentos reais\./);
  await tapPicture(phone, 'no');
  await phone.tap('Ouvir');
  await heard(phone).toMatch(/não funciona nesse tipo de loja\. Seu dinheiro continua aqui\.$/);

  await child.receive(16_435);
  await phone.tap('Voltar');
  await tapPicture(phone, 'home');
  await expect(cash(phone)).toHaveText(['200×4', '100', '50', '20', '+']);
  await cash(phone).last().click();
  await heard(phone).toBe('E mais dezoito reais e oitenta e cinco centavos');
});

test('a six-year-old starts as an early reader, and the guardian’s choices reach their phone', async ({
  server,
  phones,
}) => {
  const guardian = await enrolGuardian(server);
  const phone = await phones.guardian(guardian, { path: '/add-child' });
  await phone.field('First name').fill('Téo');
  await phone.field('Birth date').fill(bornYearsAgo(8));
  await expect(phone.toggle('Early reader')).not.toBeChecked();
  await phone.field('Birth date').fill(bornYearsAgo(6));
  await expect(phone.toggle('Early reader')).toBeChecked();
  await phone.choose('Grandma');
  await phone.choose('Dinosaur');
  await phone.tap('Save');
  await phone.button('Regenerate').waitFor();

  const [{ id, guardians }] = (await guardian.get('/children')).children;
  const token = await server.signIn({ guardianId: guardians[0].id, childId: id });
  const childs = await phones.child({ token });
  await expect(picture(childs, 'dinosaur')).toBeVisible();
  await childs.open('Card');
  await childs.sees('Grandma can get a card for you.');
  await expect(childs.button('Listen')).toBeVisible();

  await phone.launch(`/child/${id}/edit`);
  await phone.toggle('Early reader').click();
  await phone.field('What the child calls you').clear();
  await phone.tap('Save');
  await childs.sees('Marina can get a card for you.');
  await expect(childs.button('Listen')).toBeHidden();
});

test('money that arrives is celebrated, but not old money, and not under reduced motion', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server, { childCents: 100 });
  const before = (page) =>
    page.addInitScript(() => {
      globalThis.celebrations = new Set();
      new MutationObserver(() =>
        document
          .querySelectorAll('[data-testid=celebration]')
          .forEach((each) => globalThis.celebrations.add(each)),
      ).observe(document, { subtree: true, childList: true });
    });
  const both = [
    await phones.child(child, { before }),
    await phones.child(child, { before, reducedMotion: 'reduce' }),
  ];
  const counts = () => Promise.all(both.map(({ page }) => page.evaluate(() => globalThis.celebrations.size)));
  for (const phone of both) await phone.sees('+R$1');
  expect(await counts()).toEqual([0, 0]);

  await child.receive(500);
  for (const phone of both) await phone.sees('+R$5');
  await expect.poll(counts).toEqual([1, 0]);
  await expect(both[0].page.getByTestId('celebration')).toBeHidden();
  expect(await counts()).toEqual([1, 0]);
});
