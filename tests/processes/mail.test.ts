import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { mailsTo, newFamily, times } from '../support/api';
import { clusterForFile } from '../support/servers';

const cluster = clusterForFile();
const waitingMails = () =>
  cluster.sql('SELECT *, "dueAt" < now() + interval \'2 minutes\' AS soon FROM mails');
const requestMailsTo = ({ email }) =>
  mailsTo(cluster, email).filter(({ subject }) => subject.includes('pedido'));

test('a pile of mail is shared between processes, and each mail is sent once', async () => {
  await cluster.sql(
    "INSERT INTO mails SELECT gen_random_uuid(), 'pile@example.com', n, 'Text', NULL, 0, now() FROM generate_series(1, 60) n",
  );
  // A sign-in writes a mail, which sets its process looking at once.
  await times(2, (index) => newFamily(cluster.at(index)));
  await expect.poll(waitingMails, { timeout: 30_000 }).toEqual([]);
  const subjects = mailsTo(cluster, 'pile@example.com').map(({ subject }) => subject);
  expect([subjects.length, new Set(subjects).size]).toEqual([60, 60]);
});

test('a mail whose process is killed while sending it is taken up by another within two minutes', async () => {
  const { guardian, child } = await newFamily(cluster.at(0));
  await expect.poll(waitingMails).toEqual([]);
  await Promise.all(cluster.nodes.map((node) => node.stop()));
  const silentMailServer = createServer((socket) => socket.on('error', () => undefined));
  await once(silentMailServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => silentMailServer.close());
  const doomed = await cluster.spawn({ SMTP_URL: `smtp://127.0.0.1:${silentMailServer.address().port}` });

  const asking = child
    .with({ url: doomed.url })
    .post('/requests', { id: child.id, amountCents: 1, reason: 'Pão' });
  await Promise.all([asking, once(silentMailServer, 'connection')]).finally(() => doomed.stop('SIGKILL'));
  expect(await waitingMails()).toMatchObject([{ address: guardian.email, soon: true }]);

  await cluster.sql('UPDATE mails SET "dueAt" = "dueAt" - interval \'2 minutes\'');
  cluster.nodes = [await cluster.spawn()];
  await expect.poll(() => requestMailsTo(guardian)).toHaveLength(1);
});
