import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { paceCalls } from '@pataca/server/platform/http/pace-calls';
import { expect, onTestFinished, test } from 'vitest';

/** Sent in one piece, the calls all arrive in one turn. Only `/till` is urgent. */
async function callTogether(paths, work) {
  const server = createServer();
  const answer = ({ url }, response) => work(url).then(() => response.end());
  paceCalls(server, answer, ({ url }) => url === '/till');
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const socket = connect(server.address().port, '127.0.0.1').resume();
  onTestFinished(() => {
    socket.destroy();
    server.close();
  });
  socket.write(paths.map((path) => `GET ${path} HTTP/1.1\r\nHost: pataca\r\n\r\n`).join(''));
}

test('an urgent call behind a crowd ends before most of the crowd begins, and the crowd keeps its order', async () => {
  const crowd = Array.from({ length: 200 }, (_, index) => `/phone/${index}`);
  const answered = [];
  await callTogether([...crowd, '/till'], async (path) => {
    if (path === '/till') await nextTurn().then(nextTurn);
    answered.push(path);
  });

  await expect.poll(() => answered).toHaveLength(201);
  expect(answered.indexOf('/till')).toBeLessThan(100);
  expect(answered.filter((path) => path !== '/till')).toEqual(crowd);
});

test('calls that wait for nothing outside the process do not interleave', async () => {
  const steps = [];
  await callTogether(['/one', '/other'], async (path) => {
    await Promise.resolve(steps.push(`read ${path}`));
    steps.push(`write ${path}`);
  });

  await expect.poll(() => steps).toEqual(['read /one', 'write /one', 'read /other', 'write /other']);
});
