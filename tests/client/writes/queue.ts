import { explanationOf } from '@/features/explanations/explanation.selectors';
import { removeExplanation } from '@/features/explanations/remove-explanation';
import { enqueue } from '@/features/outbox/outbox.service';
import { keepSending } from '@/features/outbox/send-queue';
import { cancelRequest } from '@/features/requests/request.service';
import { selectShownRequests } from '@/features/requests/shown-request';
import { selectEntry } from '@/store/family.selectors';

import { PHOTO, queueOf } from '../../support/childs-phone';
import { smallJpeg } from '../../support/photos';

const QUEUED = { role: 'child', family: { childCents: 5000 }, background: [keepSending] };

const toldOfRequest =
  (meanings) =>
  ({ app }) =>
    meanings[selectShownRequests(app.getState())[0]?.standing] ?? 'unsure';
const heldEntry = ({ app, entryId }) => selectEntry(app.getState(), entryId);
const toldOfEntry = (meanings) => (scene) =>
  meanings[heldEntry(scene) && explanationOf(heldEntry(scene), queueOf(scene.app)).standing] ?? 'unsure';

async function purchase({ child }) {
  await child.buy(850);
  return { entryId: (await child.entries())[0].id };
}

const asking = (says, call) => ({
  ...QUEUED,
  says,
  call,
  async act({ app, child }) {
    app.disk.files.set(PHOTO.uri, await smallJpeg());
    const message = { kind: 'request', amountCents: 3000, reason: 'Book', picture: 'book' };
    await app.dispatch(enqueue(child.id, message, { audio: null, photo: PHOTO }));
  },
  told: toldOfRequest({ pending: 'done', unsent: 'not done' }),
  onServer: async ({ child }) => (await child.state()).pendingRequestCount,
});

export default [
  asking('Ask for money', 'ask'),
  asking("Upload a request's photo", 'upload'),
  {
    ...QUEUED,
    says: 'Cancel a request',
    call: 'cancelRequest',
    prepare: async ({ child }) => ({ request: (await child.ask(3000)).request }),
    act: ({ app, request }) => app.dispatch(cancelRequest(request.id)),
    told: toldOfRequest({ cancelled: 'done' }),
    onServer: async ({ child }) => (await child.state()).pendingRequestCount === 0,
  },
  {
    ...QUEUED,
    says: 'Explain a purchase',
    call: 'explain',
    prepare: purchase,
    act: ({ app, child, entryId }) =>
      app.dispatch(enqueue(child.id, { kind: 'explanation', entryId, text: null, picture: 'snack' })),
    told: toldOfEntry({ explained: 'done', unsent: 'not done' }),
    onServer: async ({ child }) => (await child.state()).unexplainedCount === 0,
  },
  {
    ...QUEUED,
    says: 'Remove an explanation',
    call: 'removeExplanation',
    async prepare(scene) {
      const { entryId } = await purchase(scene);
      await scene.child.explain(entryId, { text: 'Pão' });
      return { entryId };
    },
    act: (scene) => scene.app.dispatch(removeExplanation(heldEntry(scene))),
    told: toldOfEntry({ none: 'done' }),
    onServer: async ({ child }) => (await child.state()).unexplainedCount,
  },
];
