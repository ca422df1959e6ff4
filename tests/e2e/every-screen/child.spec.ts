import { busyFamily } from '../../support/busy-family';
import { inEachLook, inspector } from '../../support/looks';
import { test } from '../../support/phones';

inEachLook(({ options, narrow }) => {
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
});
