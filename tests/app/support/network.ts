import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

import axios from 'axios';
import { File } from 'expo-file-system';
import WebSocket from 'ws';

/** As React Native's native side does: a part that has a `uri` is read from that file. */
function multipart(form) {
  const parts = form
    .getParts()
    .flatMap(({ headers, string, uri }) => [
      '--boundary\r\n',
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      string ?? new File(uri).bytesSync(),
      '\r\n',
    ]);
  return Buffer.concat([...parts, '--boundary--\r\n'].map((part) => Buffer.from(part)));
}

export async function send(url, { method, headers, data }) {
  const isForm = data instanceof FormData;
  const options = {
    method,
    headers: { ...headers, ...(isForm && { 'Content-Type': 'multipart/form-data; boundary=boundary' }) },
    agent: false,
  };
  const reply = await new Promise((resolve, reject) =>
    httpRequest(url, options, resolve)
      .on('error', reject)
      .end(isForm ? multipart(data) : data),
  );
  return { status: reply.statusCode, headers: reply.headers, data: await buffer(reply) };
}

/** Takes the place of React Native's networking for one run of the app, and speaks to the real server. */
export function connectNetwork({ dead }) {
  const open = new Set();
  const never = new Promise(() => undefined);
  const network = {
    /** `{call, reachesServer}`: the next such call gets no reply, and `stalled` is then set. */
    stall: null,
    stalled: false,
    /** Nothing is sent, and no call ends. */
    dead,
    /** What suspending an app does to its connections. */
    cut: () => open.forEach((cut) => cut()),
  };

  async function call(config) {
    const stall = network.stall?.call === `${config.method} ${config.url}` && network.stall;
    const forward = () => send(axios.getUri(config), { ...config, headers: config.headers.toJSON() });
    if (!stall) return forward();
    network.stall = null;
    if (stall.reachesServer) await forward();
    network.stalled = true;
    return never;
  }

  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      if (network.dead) return;
      open.add(() => network.dead || reject(new Error('Network Error')));
      call(config).then(
        (reply) => network.dead || resolve({ ...reply, data: String(reply.data), config }),
        reject,
      );
    });
  globalThis.WebSocket = function (url) {
    if (network.dead) return { close: () => undefined };
    const socket = new WebSocket(url).on('error', () => undefined);
    open.add(() => socket.terminate());
    return socket;
  };
  return network;
}
