import { expect } from '@playwright/test';

import { addChild, enrolGuardian, fixture, newFamily, newId } from '../support/api';
import { familyWithCardTroubles } from '../support/card-troubles';
import { newDeclinedChild } from '../support/declined-child';
import { inspectScreen } from '../support/inspect-screen';
import { blockSocket, test } from '../support/phones';
import { smallJpeg } from '../support/photos';
import { instantOf, newSaver } from '../support/saver';
import { familyThatSaves } from '../support/saving-family';
import { newTalkativeFamily } from '../support/talkative-family';
import { familyWithTasks } from '../support/task-family';

/** Two opposite looks by default. With EVERY_LOOK set, all eight. Pictures of each screen land in test-results. */
const LOOKS = ['pt-BR', 'en-GB']
  .flatMap((locale) =>
    ['dark', 'light'].flatMap((colorScheme) =>
      [320, 390].map((width) => ({
        locale,
        colorScheme,
        viewport: { width, height: width === 320 ? 568 : 844 },
      })),
    ),
  )
  .filter((_look, index, all) => process.env.EVERY_LOOK || index === 0 || index === all.length - 1);

/** The narrow phone gets the longest name and amounts. */
async function busyFamily(server, narrow) {
  const firstName = narrow ? 'Maria Eduarda Conceição de Albuquerque S' : 'Luna';
  const categories = ['snack_bars', 'stationery_books', 'toys_games', 'transport'];
  const { guardian, child } = await newFamily(server, {
    firstName,
    categories,
    bankCents: narrow ? 246_913_578 : 495_075,
    childCents: 6000,
  });
  for (let sent = 0; narrow && sent < 123; sent++) await child.receive(1_000_000);
  await (await child.buy(1990, { merchant: 'Papelaria Arco-Íris', mcc: '5943' })).reverse(500);
  await child.receive(narrow ? 456_789 : 5000, { note: 'Lanche da semana' });
  await child.buy(850);
  await child.buy(2000, {
    merchant: narrow ? 'Restaurante e Churrascaria Recanto dos Pampas' : 'Cantina Bella',
    mcc: '5812',
  });
  const [declined, explained] = await child.entries();
  const files = {
    audioPath: (await child.upload(fixture('iphone.m4a'))).path,
    photoPath: (await child.upload(await smallJpeg())).path,
  };
  await child.explain(explained.id, { text: 'Pão de queijo para mim e para a Bia', ...files });
  await guardian.post(`/requests/${(await child.ask(8000, { reason: 'Patins' })).request.id}/decision`, {
    decision: 'decline',
    reply: 'Vamos juntar aos poucos?',
  });
  const { request } = await child.ask(narrow ? 1_000_000 : 3000, {
    reason: 'Livro de dinossauros na feira da escola',
    ...files,
  });
  const limits = [
    { category: null, period: 'week', amountCents: narrow ? 999_999 : 6000 },
    { category: 'snack_bars', period: 'day', amountCents: narrow ? 800 : 1200 },
    { category: 'stationery_books', period: 'purchase', amountCents: narrow ? 999_999 : 3000 },
  ];
  await guardian.put('/restrictions', {
    childId: child.id,
    limits,
    allowAbroad: true,
    abroadUntil: '2099-01-24',
  });
  await guardian.put('/shops', { childId: child.id, entryId: explained.id, rule: 'block' });
  const sibling = await addChild(server, guardian, { firstName: 'Téo', avatarColor: 'sun' });
  await guardian.post('/card/request', { id: newId(), childId: sibling.id });
  const sharedPaths = [
    '/',
    '/statement',
    '/requests',
    `/request/${request.id}`,
    `/month?childId=${child.id}`,
    `/search?childId=${child.id}&category=stationery_books&month=${Date.now()}`,
    `/entry/${declined.id}`,
    `/entry/${explained.id}`,
  ];
  return { guardian, child, sibling, request, explained, sharedPaths };
}

function inspector(testInfo) {
  let count = 0;
  async function inspect({ page }, name, { loading = false } = {}) {
    if (!loading)
      await expect(
        page.getByRole('progressbar', { name: /Loading|Carregando/ }).first(),
      ).not.toBeInViewport();
    await page.screenshot({
      path: testInfo.outputPath(
        `${String(++count).padStart(2, '0')}-${name.replace(/[\da-f-]{36}|\W/g, '')}.png`,
      ),
    });
    expect.soft(await inspectScreen(page), name).toEqual([]);
  }
  async function visit(phone, paths) {
    for (const path of paths) {
      await phone.launch(path);
      await expect(phone.button(/Forgot PIN|Esqueci o PIN/)).toBeHidden();
      await inspect(phone, path);
    }
  }
  return { inspect, visit };
}

for (const look of LOOKS) {
  const options = { ...look, reducedMotion: 'reduce' };
  const narrow = look.viewport.width === 320;
  test.describe(`in ${look.locale}, ${look.colorScheme}, ${look.viewport.width} wide, nothing is cut off or inaccessible`, () => {
    test.slow();

    test("on the guardian's screens", async ({ server, phones }, testInfo) => {
      const { inspect, visit } = inspector(testInfo);
      const { guardian, child, sibling, request, sharedPaths } = await busyFamily(server, narrow);
      const phone = await phones.guardian(guardian, options);
      await visit(phone, [
        ...sharedPaths,
        ...['', '/card', '/restrictions', '/devices', '/pairing-code', '/edit'].map(
          (page) => `/child/${child.id}${page}`,
        ),
        ...['/limits', '/trip', `/shop/${(await child.state()).shops[0].id}`].map(
          (page) => `/child/${child.id}${page}`,
        ),
        `/child/${sibling.id}/suggestion`,
        ...[`/child/${sibling.id}/card`, `/request/${request.id}/approve`, `/request/${request.id}/decline`],
        ...['/settings', '/password', '/change-pin', '/add-child', '/nowhere', '/send?cents=5000'],
      ]);
      await phone.tap(/^Confirm/);
      await inspect(phone, 'confirmation');
      await phone.confirm();
      await phone.sees(/^(Your bank balance|Seu saldo no banco)$/);
      await inspect(phone, 'receipt');
      await phone.launch(`/child/${child.id}`);
      await phone.setOffline(true);
      await inspect(phone, 'offline');
    });

    test("on the child's screens", async ({ server, phones }, testInfo) => {
      const { inspect, visit } = inspector(testInfo);
      const { guardian, child, sibling, explained, sharedPaths } = await busyFamily(server, narrow);
      await guardian.patch(`/children/${child.id}`, { earlyReader: narrow });
      const phone = await phones.child(child, options);
      await phone.button(/^(Ask to allow|Pedir para liberar)/).hover();
      await inspect(phone, 'declined');
      await visit(phone, [...sharedPaths, '/my-card', '/my-settings', `/explain/${explained.id}`, '/ask']);
      await phone.tap(/Another amount|Outro valor/);
      await phone.tap(/Send request|Enviar pedido/);
      await inspect(phone, 'keypad and errors');
      await phone.tap(/Speak|Falar/);
      await phone.button(/Stop recording|Parar de gravar/).hover();
      await inspect(phone, 'recording');
      await phone.tap(/Take photo|Tirar foto/);
      await phone.seesViewfinder();
      await phone.tap(/Capture|Fotografar/);
      await phone.button(/Use photo|Usar foto/).hover();
      await inspect(phone, 'camera');
      await visit(await phones.child(sibling, options), ['/', '/statement', '/requests']);
    });

    test('at the till, and with a lost card', async ({ server, phones }, testInfo) => {
      const { visit } = inspector(testInfo);
      const { guardian, child, decline, askFor, approve, limit } = await newDeclinedChild(server);
      await limit(null, 'week', 2000);
      const { request } = await askFor(decline);
      const lost = await child.post('/requests', { id: newId(), kind: 'lost_card' });
      const toy = await child.ask(5000, { picture: 'toy' });
      const paths = [request, lost.request].map(({ id }) => `/request/${id}`);
      const [guardians, childs] = [
        await phones.guardian(guardian, options),
        await phones.child(child, options),
      ];
      await visit(guardians, ['/', ...paths, `/request/${toy.request.id}/approve`]);
      await visit(childs, paths);
      await approve(request, { amountCents: 540 });
      for (const phone of [guardians, childs]) await visit(phone, [`/till/${decline.id}`]);
    });

    test('after the till', async ({ server, phones }, testInfo) => {
      const { visit } = inspector(testInfo);
      const { guardian, child, sharedPaths, disputePath } = await familyWithCardTroubles(server);
      await visit(await phones.guardian(guardian, options), [...sharedPaths, disputePath]);
      await visit(await phones.child(child, options), sharedPaths);
    });

    test('about the piggy bank', async ({ server, phones }, testInfo) => {
      const { visit } = inspector(testInfo);
      const { guardian, child, guardianPaths, childPaths } = await familyThatSaves(server, narrow);
      await visit(await phones.guardian(guardian, options), guardianPaths);
      await visit(await phones.child(child, options), childPaths);
    });

    test('about allowances', async ({ server, phones }, testInfo) => {
      const { visit } = inspector(testInfo);
      const { guardian, child, addAllowance, addGoal, goTo } = await newSaver(server, { bankCents: 6000 });
      const { id: goalId } = await addGoal({ picture: 'bicycle' });
      await addGoal({ name: 'Videogame', picture: 'game' });
      const weekly = await addAllowance({ day: 5, goalId, savePercent: 50, note: 'Lanche da semana' });
      await weekly.edit({ skipOn: '2027-01-08' });
      const unpaid = await addAllowance({ every: 'month', day: 3, amountCents: narrow ? 999_999 : 5000 });
      await (await addAllowance()).edit({ paused: true });
      await goTo('2027-01-05');
      const then = { ...options, before: (page) => page.clock.setSystemTime(instantOf('2027-01-05')) };
      const pages = ['s', '', `?id=${weekly.id}`, `?id=${unpaid.id}`].map(
        (end) => `/child/${child.id}/allowance${end}`,
      );
      await visit(await phones.guardian(guardian, then), ['/', ...pages]);
      await visit(await phones.child(child, then), ['/']);
    });

    test('about tasks', async ({ server, phones }, testInfo) => {
      const { visit } = inspector(testInfo);
      const { guardian, child, claimAll } = await familyWithTasks(server);
      const [, paid, , declined] = await claimAll();
      await guardian.post(`/requests/${paid.id}/decision`, { decision: 'approve', kind: 'task' });
      await guardian.post(`/requests/${declined.id}/decision`, {
        decision: 'decline',
        reply: 'Faltou secar',
      });
      await guardian.patch(`/tasks/${declined.taskId}`, { rewardCents: 999_999 });
      const pages = ['tasks', `task?taskId=${declined.taskId}`].map((page) => `/child/${child.id}/${page}`);
      await visit(await phones.guardian(guardian, options), [...pages, '/tasks-done']);
      await visit(await phones.child(child, options), ['/', `/task/${declined.taskId}`]);
    });

    test("on the screens of guardians, a child's data and help", async ({ server, phones }, testInfo) => {
      const { inspect, visit } = inspector(testInfo);
      const { guardian, child, second } = await newTalkativeFamily(server);
      const pages = (...names) => names.map((name) => `/child/${child.id}/${name}`);
      await visit(await phones.guardian(second, options), pages('guardians'));
      const phone = await phones.guardian(guardian, options);
      await visit(phone, ['/my-phones', '/help', '/join']);
      await visit(phone, pages('guardians', `guardian/${second.id}`, 'data', 'close', 'invite'));
      await phone.field(/mail/).fill('vovo@example.com');
      await phone.tap(/Make a code|Gerar código/);
      await phone.confirm();
      await phone.sees(/^\w{4}-\w{4}$/);
      await inspect(phone, 'invitation');
    });

    test('on a shared device', async ({ server, phones }, testInfo) => {
      const { inspect } = inspector(testInfo);
      const { guardian, child, sibling } = await busyFamily(server, narrow);
      await guardian.patch(`/children/${sibling.id}`, { earlyReader: true });
      const tablet = await phones.shared([child, sibling, { ...guardian, role: 'guardian' }], options);
      await expect(tablet.page.getByRole('button', { name: /^(Luna|Maria|Téo|Marina)/ })).toHaveCount(3);
      await inspect(tablet, 'who is there');
      await tablet.tap(/Add someone|Adicionar alguém/);
      await inspect(tablet, 'add someone');
      await tablet.tap(/Back|Voltar/);
      await tablet.tap('Téo');
      await inspect(tablet, 'lock');
      await tablet.keys('0000'.repeat(5));
      await inspect(tablet, 'wait');
      await tablet.tap(/Forgot PIN|Esqueci o PIN/);
      await tablet.tap(/^(Use a new code|Usar um código novo)/);
      await inspect(tablet, 'forgot PIN');
    });

    test('before signing in, and while empty, loading or failing', async ({ server, phones }, testInfo) => {
      const { inspect } = inspector(testInfo);
      const guardian = await enrolGuardian(server);
      const { pairingCode } = await addChild(server, await enrolGuardian(server), { paired: false });
      const visitor = await phones.fresh({ ...options, permissions: undefined });
      await visitor.button(/^(I'm a guardian|Sou responsável)/).hover();
      await inspect(visitor, 'welcome');
      await visitor.tap(/^(I'm a guardian|Sou responsável)/);
      await visitor.field('E-mail').fill(guardian.email);
      await inspect(visitor, 'sign-in');
      await visitor.tap(/Send code|Enviar código/);
      await visitor.sees(/10 minut/);
      await inspect(visitor, 'code');
      await visitor.page.goto('/pair');
      await visitor.field(/8/).fill(pairingCode);
      await inspect(visitor, 'pair');
      await visitor.tap(/Continu/);
      await visitor.keys('13');
      await inspect(visitor, 'first PIN');

      const phone = await phones.guardian(guardian, {
        ...options,
        before: (page) => Promise.all([blockSocket(page), page.route(`${server.url}/**`, () => undefined)]),
      });
      await inspect(phone, 'loading', { loading: true });
      await phone.setOffline(true);
      await inspect(phone, 'error');
      await phone.setOffline(false);
      await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
      await phone.page.reload();
      await phone.keys('24681');
      await inspect(phone, 'lock');
      await phone.keys('0');
      await phone.button(/Add child|Adicionar criança/).hover();
      await inspect(phone, 'empty');
    });
  });
}
