import { approveRequest, declineRequest } from '@/features/requests/answer-commands';

const prepare = async ({ child }) => ({ request: (await child.ask(3000)).request });

export default [
  {
    says: 'Approve R$20.00 for Luna',
    call: 'decide',
    prepare,
    command: ({ request }) => approveRequest(request, undefined, { kind: 'money', amountCents: 2000 }),
    onServer: async ({ child }) => (await child.entries()).length,
  },
  {
    says: "Decline Luna's request",
    call: 'decide',
    prepare,
    command: ({ request }) => declineRequest(request, undefined, 'Semana que vem'),
    onServer: async ({ child }) => (await child.state()).pendingRequestCount === 0,
  },
];
