import { expect } from 'vitest';

import { enqueue } from '@/features/outbox/outbox.service';
import { keepSending } from '@/features/outbox/send-queue';

import { fixture, newFamily } from './api';
import { launchApp, signedInApp } from './node-phone';
import { smallJpeg } from './photos';
import { startRelay } from './relay';

const CLIP = { uri: 'cache/clip', seconds: 2 };
export const LONG_CLIP = { uri: 'cache/long', seconds: 62 };
export const PHOTO = { uri: 'cache/photo', seconds: null };

export const queueOf = (app) => app.getState().outbox.items;
export const keptFilesOf = (app) => app.phone.files.keptNames();
export const untilIdle = (app) => expect.poll(() => app.getState().outbox.sending).toEqual([]);

/** A child's app behind a relay. It tries each item once, until a test starts `keepSending`. */
export async function childsPhone(server, overrides) {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const relay = await startRelay(server.url);
  const app = await signedInApp('child', child.with({ url: relay.url }), overrides);
  app.disk.files
    .set(PHOTO.uri, await smallJpeg())
    .set(CLIP.uri, fixture('iphone.m4a'))
    .set(LONG_CLIP.uri, fixture('62-seconds.m4a'));
  const queue = (message, files) =>
    app.dispatch(enqueue(child.id, { picture: null, ...message }, { audio: null, photo: null, ...files }));
  return {
    guardian,
    child,
    relay,
    app,
    ask: (reason, files = { audio: CLIP, photo: PHOTO }) =>
      queue({ kind: 'request', amountCents: 3000, reason }, files),
    explain: (entryId, text, files) => queue({ kind: 'explanation', entryId, text }, files),
    requests: async () => (await guardian.get('/requests')).requests,
    async relaunch() {
      await app.phone.files.clearDownloads();
      const next = await launchApp(server.url, structuredClone(app.disk), overrides);
      next.keep(keepSending());
      return next;
    },
  };
}
