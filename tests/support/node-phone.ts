import { hash, randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { newPinRecord } from '@/features/lock/pin.service';
import { launch } from '@/features/session/launch';
import { beginSession } from '@/features/session/session.service';

/** What outlives the app on a phone. `structuredClone` of it is the phone at the moment the app is killed. */
const newDisk = () => ({ storage: new Map(), secrets: new Map(), files: new Map() });

function keyValueStore(map) {
  return {
    read: async (key) => map.get(key) ?? null,
    write: async (key, value) => void map.set(key, value),
    remove: async (key) => void map.delete(key),
  };
}

function mediaFiles(files, prefix = '') {
  const [kept, cache] = [`${prefix}kept/`, `${prefix}cache/`];
  const uriOf = (uri) => (files.has(uri) ? uri : null);
  const urisIn = (folder) => [...files.keys()].filter((uri) => uri.startsWith(folder));
  const clear = async (folder) => urisIn(folder).forEach((uri) => files.delete(uri));
  return {
    keep: async (name, uri) => void files.set(kept + name, files.get(uri)),
    keptNames: async () => urisIn(kept).map((uri) => uri.slice(kept.length)),
    keptUri: async (name) => uriOf(kept + name),
    keptAsFormPart: async (name) => uriOf(kept + name) && new Blob([files.get(kept + name)]),
    removeKept: async (name) => void files.delete(kept + name),
    saveDownload: async (name, bytes) => files.set(cache + name, bytes) && cache + name,
    downloadUri: async (name) => uriOf(cache + name),
    clearDownloads: () => clear(cache),
    clearLeftovers: () => clear('recorder/'),
    underPrefix: (other) => mediaFiles(files, other),
  };
}

/** The app's real store, API client and services, with no screens. */
export async function launchApp(apiUrl, disk = newDisk(), overrides = {}) {
  const signals = new EventEmitter();
  const watch = (event) => (listener) => signals.on(event, listener) && (() => signals.off(event, listener));
  const phone = {
    apiUrl,
    storage: keyValueStore(disk.storage),
    secrets: keyValueStore(disk.secrets),
    files: mediaFiles(disk.files),
    crypto: {
      newId: randomUUID,
      newSalt: () => randomBytes(32).toString('hex'),
      sha256: async (text) => hash('sha256', text),
    },
    signals: { onNetwork: watch('network'), onForeground: watch('foreground') },
    openSocket: (url) => new WebSocket(url).on('error', () => undefined),
    reportCrash(error) {
      throw error;
    },
    ...overrides,
  };
  const household = await launch(phone);
  const { store } = household.current;
  return {
    ...store,
    household,
    disk,
    phone,
    signals,
    keep(watcher) {
      const stop = store.dispatch(watcher);
      onTestFinished(() => stop());
    },
  };
}

export async function signedInApp(role, { url, token }, overrides) {
  const app = await launchApp(url, newDisk(), overrides);
  await app.dispatch(beginSession(role, token, await newPinRecord(app.phone.crypto, '1234')));
  return app;
}
