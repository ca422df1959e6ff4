import { once } from 'node:events';
import { request } from 'node:http';

import { onTestFinished } from 'vitest';

import { fixture, newId } from './api';

/** A call that stays open until the test ends it. `reply` comes with the headers, and its body is left unread. */
export function openCall({ url, token }, method, path, headers) {
  const call = request(url + path, { method, headers: { authorization: `Bearer ${token}`, ...headers } });
  const reply = once(call, 'response').then(
    ([response]) => response.on('error', () => undefined),
    () => null,
  );
  onTestFinished(() => void call.on('error', () => undefined).destroy());
  return { call, reply };
}

/** Sends a whole clip, and holds back the end of the form. */
export function unfinishedUpload(child) {
  const { call, reply } = openCall(child, 'POST', '/uploads', {
    'content-type': 'multipart/form-data; boundary=part',
  });
  call.write(`--part\r\nContent-Disposition: form-data; name="id"\r\n\r\n${newId()}\r\n`);
  call.write('--part\r\nContent-Disposition: form-data; name="file"; filename="clip"\r\n\r\n');
  call.write(fixture('iphone.m4a'));
  const status = reply.then((response) => response?.resume().statusCode);
  return { call, status };
}
