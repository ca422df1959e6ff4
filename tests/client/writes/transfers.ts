import { discardTransfer, keepSettlingTransfers, sendTransfer } from '@/features/transfers/transfer.service';
import { transferOrdered } from '@/store/transfers.slice';

import { newId } from '../../support/api';

const aboutOrder = {
  background: [keepSettlingTransfers],
  prepare: ({ child }) => ({
    order: { id: newId(), childId: child.id, amountCents: 5000, note: null, direction: 'to_child' },
  }),
  afterRestart: ({ app, order }) => app.dispatch(discardTransfer(order.id)),
};

function toldOfTransfer({ app }) {
  const [tracked] = app.getState().transfers;
  if (!tracked || tracked.refusal) return 'not done';
  return tracked.outcome ? 'done' : 'unsure';
}

export default [
  {
    ...aboutOrder,
    says: 'Send R$50.00 to Luna',
    call: 'sendTransfer',
    act: ({ app, order, guardian }) => app.dispatch(sendTransfer(order, guardian.pinHash)),
    told: toldOfTransfer,
    onServer: async ({ child }) => (await child.entries()).length,
  },
  {
    ...aboutOrder,
    says: 'Discard a transfer that never arrived',
    call: 'cancelTransfer',
    act: ({ app, order }) =>
      app.dispatch(async (dispatch, _getState, { save }) => {
        dispatch(transferOrdered(order));
        await save();
        return dispatch(discardTransfer(order.id));
      }),
    told(scene) {
      if (scene.outcome?.status === 'refused') return 'not done';
      return scene.app.getState().transfers.length === 0 ? 'done' : 'unsure';
    },
    onServer: async ({ guardian, order }) =>
      (await guardian.post('/transfers', order)).outcome === 'id_reused',
  },
];
