import { newId } from '../../support/api';
import { familyWithCardTroubles } from '../../support/card-troubles';
import { newDeclinedChild } from '../../support/declined-child';
import { inEachLook, inspector } from '../../support/looks';
import { test } from '../../support/phones';

inEachLook(({ options }) => {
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
});
