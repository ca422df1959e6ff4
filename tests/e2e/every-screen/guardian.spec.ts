import { busyFamily } from '../../support/busy-family';
import { inEachLook, inspector } from '../../support/looks';
import { test } from '../../support/phones';
import { newTalkativeFamily } from '../../support/talkative-family';

inEachLook(({ options, narrow }) => {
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
});
