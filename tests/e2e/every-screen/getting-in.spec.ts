import { expect } from '@playwright/test';

import { addChild, enrolGuardian } from '../../support/api';
import { busyFamily } from '../../support/busy-family';
import { inEachLook, inspector } from '../../support/looks';
import { blockSocket, test } from '../../support/phones';

inEachLook(({ options, narrow }) => {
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
