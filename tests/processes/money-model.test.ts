import { once } from 'node:events';
import { createServer, request } from 'node:http';

import { onTestFinished, test } from 'vitest';

import { simulatePartners } from '../../dev/server/partners';
import { checkAgainstMoneyModel } from '../support/money-model';
import { clusterForFile } from '../support/servers';

const cluster = clusterForFile();

/** Hands each call to the next process, so that the two copies of a call race in different ones. */
async function startBalancer() {
  let turn = 0;
  const balancer = createServer((call, reply) => {
    const { method, url, headers } = call;
    const forwarded = request(cluster.at(turn++).url + url, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    call.pipe(forwarded);
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => balancer.close().closeAllConnections());
  const url = `http://127.0.0.1:${balancer.address().port}`;
  const { BANK_SECRET: bank, ISSUER_SECRET: issuer } = cluster.settings;
  return { url, inbox: cluster.inbox, partners: simulatePartners(url, { bank, issuer }) };
}

test('the money model holds when the two copies of each call go to different processes', async () =>
  checkAgainstMoneyModel(await startBalancer(), { seed: 2028, numRuns: 8 }));
