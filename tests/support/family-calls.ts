/** The part of `validCalls` that is about guardians, their sign-ins and a child's data. */
export async function familyCalls(server, { id, holder }, guardianId) {
  const holdersOnly = { who: 'confirmed', owned: true, toSecond: 'forbidden', id };
  await server.signIn({ guardianId, childId: null });
  const { signIns } = await holder.get('/auth/sign-ins');
  return {
    'post /children/:id/invitation': { ...holdersOnly, body: { email: 'paulo@example.com' } },
    'delete /children/:id/invitation': holdersOnly,
    'post /invitations/accept': {
      who: 'confirmed',
      body: { code: '22222222', nickname: 'Vó' },
      async renew() {
        const { invitation } = await holder.post(`/children/${id}/invitation`, { email: holder.email });
        return { body: { code: invitation.code } };
      },
    },
    'delete /children/:id/guardians/:guardianId': holdersOnly,
    'get /children/:id/data/summary': { who: 'guardian', owned: true, id },
    'get /children/:id/data': holdersOnly,
    'post /children/:id/erase': { ...holdersOnly, body: { what: 'media' } },
    'get /auth/sign-ins': { who: 'guardian' },
    'delete /auth/sign-ins/:id': {
      ...holdersOnly,
      toSecond: 'not_found',
      id: signIns.find(({ current }) => !current).id,
    },
    'delete /auth/other-sign-ins': { who: 'confirmed' },
  };
}
