import { startDevServer } from '../../../dev/server/dev-server';
import { newFamily } from '../../support/api';

// A process of its own, since the server cannot load under a phone's preset. Each message asks for a new family.
const server = await startDevServer({});
process.on('disconnect', () => process.exit());
process.on('message', async (pinHash) => {
  const { guardian, child } = await newFamily(server, { childCents: 4_150 });
  await guardian.put('/auth/pin', { pinHash });
  process.send({
    url: server.url,
    childId: child.id,
    tokens: { guardian: guardian.token, child: child.token },
  });
});
process.send('ready');
